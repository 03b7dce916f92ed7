#import "theme.typ": *

#let render-art(svg, width) = image(bytes(svg), format: "svg", width: width)

#let render-cover(cover) = page(margin: (x: 36pt, top: 44pt, bottom: 0pt), fill: paper, {
  set text(fill: ink)
  set block(spacing: 0pt)
  block(text(size: 84pt, weight: 700, tracking: -0.015em, "Inkfold"))
  v(32pt)
  render-art(cover.artSvg, 100%)
  v(30pt)
  set text(font: sans-fonts, size: 19pt, weight: 600)
  block(cover.numberLabel + h(1fr) + cover.summary)
})
