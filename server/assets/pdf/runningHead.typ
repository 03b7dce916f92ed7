#import "theme.typ": *

// The whole line links to the contents. `overhang` extends it over the handwriting margin.
// The caller provides the context: a nested one would cost Typst another layout pass.
#let render-running-head(title, overhang: 0pt) = {
  set text(font: sans-fonts, size: 7pt, fill: muted, lang: "en", dir: ltr)
  set par(justify: false)
  let page-number = text(weight: 600, fill: ink, str(here().page()))
  let head = title + h(1fr) + "Contents" + h(14pt) + page-number
  // The inset and the negative padding enlarge the link to the size of a fingertip.
  pad(right: -overhang, y: -12pt, link(<contents>, box(width: 100%, inset: (y: 12pt), head)))
}
