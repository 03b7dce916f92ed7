// The reMarkable's screen: 1404 x 1872 pixels at 226 per inch.
#let page-width = 1404 / 226 * 1in
#let page-height = 1872 / 226 * 1in

#let body-size = 9.6pt
// Equals LINE_WIDTH_EM in src/typesetting/pdf/lineBreaks.ts.
#let line-width = 33 * body-size
// The left margin clears the tablet's toolbar. The wide right margin is for handwriting.
#let side-margin = 44pt
#let handwriting-margin = page-width - side-margin - line-width
#let top-margin = 58pt
#let bottom-margin = 44pt
#let text-height = page-height - top-margin - bottom-margin
#let block-spacing = 15pt
#let paragraph-indent = 1.4em

#let ink = rgb("#1C1917")
#let muted = rgb("#57514B")
#let accent = rgb("#9A3412")
#let paper = rgb("#FCF9F3")
#let hairline = 0.4pt + rgb("#A8A29E")
#let rule = 0.8pt + ink

// Typst reads a font file only when every earlier font lacks a glyph, so the largest come last.
#let script-fonts = (
  "Noto Serif Hebrew",
  "Noto Naskh Arabic",
  "Noto Serif Devanagari",
  "Noto Serif Bengali",
  "Noto Serif Telugu",
  "Noto Sans Tamil",
  "Noto Sans Thai",
  "Noto Sans Armenian",
  "Noto Sans Georgian",
  "Noto Sans Ethiopic",
  "Noto Emoji",
  "Libertinus Serif",
  "New Computer Modern Math",
  "DejaVu Sans Mono",
  "Noto Sans SC",
  "Noto Serif KR",
)
#let serif-fonts = ("Literata", "Inter", ..script-fonts)
#let sans-fonts = ("Inter", ..script-fonts)
#let monospace-fonts = ("JetBrains Mono", ..sans-fonts)
#let math-fonts = ("New Computer Modern Math", ..serif-fonts)

#let render-label(body, fill: accent) = text(
  font: sans-fonts,
  size: 7.5pt,
  weight: 600,
  tracking: 0.08em,
  fill: fill,
  upper(body),
)

#let render-detail(body) = text(font: sans-fonts, size: 8pt, fill: muted, body)

#let apply-theme(body) = {
  set page(
    width: page-width,
    height: page-height,
    margin: (x: side-margin, top: top-margin, bottom: bottom-margin),
    header-ascent: 22pt,
  )
  // `fallback: false` excludes system fonts, so every server produces the same pages.
  set text(font: serif-fonts, fallback: false, size: body-size, top-edge: 0.7em)
  show heading: set text(size: body-size)
  body
}
