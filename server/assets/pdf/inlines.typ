#import "math.typ": render-inline-math
#import "theme.typ": *

#let render-code(body) = text(
  font: monospace-fonts,
  size: 0.86em,
  hyphenate: false,
  // JetBrains Mono would otherwise join `!=` and `->` into single signs.
  features: (calt: 0),
  body,
)

#let style-functions = (
  strong: text.with(weight: 700),
  em: emph,
  code: render-code,
  sub: sub.with(typographic: false),
  sup: super.with(typographic: false),
  s: strike,
)

// Besides the types of PdfInline, the templates add "listMarker" and "endMark".
#let render-inlines(inlines) = for inline in inlines {
  if type(inline) == str {
    [#inline]
  } else if inline.type == "styled" {
    style-functions.at(inline.style)([#render-inlines(inline.children)])
  } else if inline.type == "link" {
    let body = [#render-inlines(inline.children)]
    link(inline.href, underline(stroke: hairline, offset: 2pt, evade: false, body))
  } else if inline.type == "footnote" {
    let body = h(0.25em) + render-inlines(inline.children)
    [#footnote(numbering: _ => str(inline.number), body)#label(inline.id)]
  } else if inline.type == "noteReference" {
    link(label(inline.id), super(str(inline.number)))
  } else if inline.type == "inlineMath" {
    render-inline-math(inline.nodes, inline.maxWidthEm * 1em)
  } else if inline.type == "lineBreak" {
    linebreak()
  } else if inline.type == "listMarker" {
    let marker = text(font: sans-fonts, size: 0.9em, style: "normal", fill: accent, inline.value)
    h(-inline.width) + box(width: inline.width, marker)
  } else if inline.type == "endMark" {
    sym.space.nobreak + box(inset: (x: 0.15em), square(size: 0.5em, fill: accent))
  }
}
