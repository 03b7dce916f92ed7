#import "blocks.typ": render-blocks
#import "runningHead.typ": render-running-head
#import "theme.typ": *

#let head-overhang = handwriting-margin - side-margin

#let render-opener(article, section-title) = {
  let title-size = 23pt * article.titleScale
  set par(justify: false)
  show heading: set par(leading: 0.5 * title-size)
  show heading: set block(above: 14pt, below: 15pt)
  v(22pt)
  block(render-label(section-title))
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

// The address is the footer of the last page, so it never gets a page to itself.
#let render-address(address) = {
  set par(justify: false, leading: 0.55em)
  set text(font: sans-fonts, size: 7pt, fill: muted, lang: "en", dir: ltr, features: (calt: 0))
  pad(right: -head-overhang, link(address.href, address.text))
}

#let append-end-mark(blocks) = {
  if blocks.len() > 0 and blocks.last().type in ("paragraph", "lineGroup", "stanza") {
    blocks.last().children.push((type: "endMark"))
  }
  blocks
}

#let render-original-preview(original) = block(height: 1fr, layout(size => {
  let first-page = image.with(original.path, page: 1)
  let natural-size = measure(first-page())
  let ratio = calc.min(size.width / natural-size.width, size.height / natural-size.height)
  block(stroke: hairline, outset: 0.5pt, first-page(width: natural-size.width * ratio))
}))

#let render-original-pages(original, running-title) = {
  let header = context pad(x: side-margin, render-running-head(running-title))
  set page(margin: (top: 24pt, rest: 0pt), header: header, header-ascent: 5pt)
  for page-number in range(1, original.pageCount + 1) {
    page(image(original.path, page: page-number, width: 100%, height: 100%, fit: "contain"))
  }
}

// Typst hashes every argument of a call and every value that a `context` captures, so neither
// receives more of the issue than it needs.
#let render-article(article, section-title) = {
  let (id, address, runningTitle: running-title) = article
  let header = context {
    let is-opener = here().page() == locate(label(id)).page()
    let title = if not is-opener { running-title }
    render-running-head(title, overhang: head-overhang)
  }
  let end-label = label(id + "-end")
  let footer = if address != none {
    context if here().page() == locate(end-label).page() { render-address(address) }
  }
  set text(
    lang: article.language,
    region: article.region,
    dir: if article.direction == "rtl" { rtl } else { ltr },
  )
  set par(justify: true, leading: 0.8em, spacing: 0.8em, first-line-indent: paragraph-indent)
  // Literata's word space is narrow, so it shrinks little and the letter spacing adapts instead.
  set par(justification-limits: (
    spacing: (min: 90%, max: 170%),
    tracking: (min: -0.008em, max: 0.012em),
  ))
  set footnote.entry(
    separator: line(length: 48pt, stroke: hairline),
    clearance: 16pt,
    gap: 7pt,
    indent: 0pt,
  )
  show footnote.entry: set text(size: 8pt, weight: 400, style: "normal")
  show footnote.entry: set par(justify: false, leading: 0.65em)
  show math.equation: set text(font: math-fonts, size: 1.1em)
  set page(margin: (left: side-margin, right: handwriting-margin), header: header, footer: footer)

  render-opener(article, section-title)
  if article.originalPdf != none { render-original-preview(article.originalPdf) }
  render-blocks(append-end-mark(article.blocks))
  if article.endnotes.len() > 0 { render-endnotes(article.endnotes) }
  [#metadata(none)#end-label]
  if article.originalPdf != none {
    render-original-pages(article.originalPdf, running-title)
  }
}
