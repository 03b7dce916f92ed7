#import "blocks.typ": render-blocks
#import "runningHead.typ": render-running-head
#import "theme.typ": *

#let render-opener(article, section) = {
  let title-size = if article.title.clusters().len() > 70 { 18pt } else { 23pt }
  set par(justify: false)
  show heading: set par(leading: 0.5 * title-size)
  show heading: set block(above: 14pt, below: 15pt)
  v(22pt)
  block(render-label(section.title))
  [#heading(level: 2, text(size: title-size, article.title)) #label(article.id)]
  block(render-detail(article.byline))
  block(above: 16pt, below: 20pt, line(length: 100%, stroke: rule))
}

#let render-endnotes(endnotes) = {
  set text(size: 8.5pt)
  block(above: 22pt, below: 10pt, sticky: true, render-label("Notes"))
  for note in endnotes {
    let marker = [#str(note.number).#metadata(none)#label(note.id)]
    block(spacing: 9pt, grid(columns: (2.2em, 1fr), marker, render-blocks(note.blocks)))
  }
}

#let render-address(address) = block(above: 18pt, breakable: false, {
  set par(justify: false, leading: 0.5em)
  set text(lang: "en", dir: ltr, features: (calt: 0))
  let body = render-detail(address.text)
  block(below: 9pt, line(length: 28pt, stroke: 1.5pt + accent))
  block(if address.href == none { body } else { link(address.href, body) })
})

#let render-original-preview(original) = block(height: 1fr, layout(size => box(
  stroke: hairline,
  image(original.path, page: 1, width: size.width, height: size.height, fit: "contain"),
)))

#let render-original-pages(original, running-title) = {
  let header = pad(x: side-margin, render-running-head(running-title))
  set page(margin: (top: 24pt, rest: 0pt), header: header, header-ascent: 5pt)
  for page-number in range(1, original.pageCount + 1) {
    page(image(original.path, page: page-number, width: 100%, height: 100%, fit: "contain"))
  }
}

#let render-article(article, section) = {
  let header = context {
    let is-opener = here().page() == locate(label(article.id)).page()
    let title = if not is-opener { article.runningTitle }
    render-running-head(title, overhang: handwriting-margin - side-margin)
  }
  set text(
    lang: article.language,
    region: article.region,
    dir: if article.direction == "rtl" { rtl } else { ltr },
  )
  set par(justify: true, leading: 0.8em, spacing: 0.8em, first-line-indent: 1.4em)
  set footnote.entry(separator: line(length: 48pt, stroke: hairline), clearance: 16pt, gap: 7pt, indent: 0pt)
  show footnote.entry: set text(size: 8pt, weight: 400, style: "normal")
  show footnote.entry: set par(justify: false, leading: 0.65em)
  show math.equation: set text(font: math-fonts, size: 1.1em)
  set page(margin: (left: side-margin, right: handwriting-margin), header: header)

  render-opener(article, section)
  if article.originalPdf != none { render-original-preview(article.originalPdf) }
  render-blocks(article.blocks)
  if article.endnotes.len() > 0 { render-endnotes(article.endnotes) }
  if article.address != none { render-address(article.address) }
  if article.originalPdf != none { render-original-pages(article.originalPdf, article.runningTitle) }
}
