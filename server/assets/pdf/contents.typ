#import "cover.typ": render-art
#import "runningHead.typ": render-running-head
#import "theme.typ": *

#let max-divider-entry-count = 4

// Typst omits a link to a label from its first layout pass. The contents would then grow in the
// second pass and move every later page, which costs a third.
#let render-link(target, body) = context if query(target) == () { body } else { link(target, body) }

#let render-entry(article) = {
  let target = label(article.id)
  let title = text(size: 11pt, weight: 600, lang: article.language, article.title)
  let page-number = context text(font: sans-fonts, size: 9pt, weight: 600)[#locate(target).page()]
  set par(leading: 0.65em)
  let entry = grid(
    columns: (1fr, 36pt),
    align: (left, right),
    row-gutter: 7pt,
    title, pad(top: 1.7pt, page-number),
    render-detail(article.byline),
  )
  block(breakable: false, spacing: 0pt, render-link(target, box(inset: (y: 8pt), entry)))
}

#let contents-header = context {
  if here().page() > locate(<contents>).page() { render-running-head(none) }
}

#let render-contents(issue) = page(header: contents-header, {
  [#heading(level: 1, text(size: 30pt, "Contents")) <contents>]
  block(above: 14pt, below: 28pt, render-detail(issue.summary))
  for section in issue.sections {
    block(
      width: 100%,
      above: 5pt,
      below: 3pt,
      inset: (top: 10pt),
      stroke: (top: hairline),
      sticky: true,
      breakable: false,
      render-link(label(section.id), render-label(section.title)),
    )
    section.articles.map(render-entry).join()
  }
})

#let render-divider(section) = page(header: context render-running-head(none), {
  v(1fr)
  block(below: 30pt, render-art(section.artSvg, 128pt))
  show heading: set par(leading: 15pt * section.titleScale)
  [#heading(level: 1, text(size: 30pt * section.titleScale, section.title)) #label(section.id)]
  block(above: 16pt, below: 24pt, render-label(section.summary))
  block(below: 8pt, line(length: 100%, stroke: rule))
  let listed-count = calc.min(section.articles.len(), max-divider-entry-count)
  section.articles.slice(0, listed-count).map(render-entry).join()
  if listed-count < section.articles.len() {
    let remaining-count = section.articles.len() - listed-count
    block(above: 10pt, link(<contents>, render-detail[and #remaining-count more in the contents]))
  }
  v(2fr)
})
