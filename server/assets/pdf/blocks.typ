#import "figure.typ": render-caption, render-figure
#import "inlines.typ": render-code, render-inlines
#import "math.typ": render-display-math
#import "theme.typ": *

#let max-unbroken-stanza-line-count = 8
#let heading-styles = (
  "2": (size: 1.35em, weight: 700),
  "3": (size: 1.13em, weight: 700),
  "4": (size: 1em, weight: 700),
)

#let render-heading(node, previous-type) = {
  let above = if previous-type == "heading" { 1em } else { 2.1em }
  block(above: above, below: 1em, sticky: true, {
    set text(..heading-styles.at(str(node.level)))
    par(justify: false, leading: 0.6em, render-inlines(node.children))
  })
}

// Each line is a paragraph, so that its continuation is indented under it.
#let render-code-block(node) = block(
  width: 100%,
  spacing: block-spacing,
  inset: 0.8em,
  radius: 2pt,
  fill: luma(242),
  text(size: 0.86em, dir: ltr, render-code({
    set par(justify: false, first-line-indent: 0pt, leading: 0.75em, spacing: 0.75em)
    for line in node.lines {
      let indent = line.indent * 0.6em
      par(hanging-indent: indent + 1.2em, box(width: indent, height: 0.7em) + line.text)
    }
  })),
)

#let get-cell-alignment(cell) = {
  if cell.isHeader and cell.columnSpan > 1 { center } else if cell.isNumeric { end } else { start }
}

#let render-table(node, render-blocks) = {
  if node.caption.len() > 0 { block(below: 8pt, sticky: true, render-caption(node.caption)) }
  set text(font: sans-fonts, size: node.fontScale * body-size, hyphenate: false)
  set par(justify: false, first-line-indent: 0pt, leading: 0.65em, spacing: 1em)
  let render-cell(cell) = table.cell(
    x: cell.columnIndex,
    y: cell.rowIndex,
    colspan: cell.columnSpan,
    rowspan: cell.rowSpan,
    align: get-cell-alignment(cell),
    text(weight: if cell.isHeader { 600 } else { 400 })[#render-blocks(cell.blocks)],
  )
  let header-cells = node.cells.filter(cell => cell.rowIndex < node.headerRowCount)
  let body-cells = node.cells.filter(cell => cell.rowIndex >= node.headerRowCount)
  table(
    columns: node.columnWidthsEm.map(width => width * 1fr),
    inset: (x: 0.5em, y: 0.75em),
    stroke: (_, y) => (top: if y in (0, node.headerRowCount) { rule } else { hairline }),
    ..if header-cells.len() > 0 { (table.header(..header-cells.map(render-cell)),) },
    ..body-cells.map(render-cell),
    table.hline(y: calc.max(..node.cells.map(cell => cell.rowIndex + cell.rowSpan)), stroke: rule),
  )
}

#let get-start-side() = if text.dir == rtl { "right" } else { "left" }

// An item that starts with a figure, a table or code has its number above it, and no bullet.
#let add-marker(blocks, marker, is-ordered) = {
  if "children" in blocks.at(0, default: (:)) {
    blocks.first().children.insert(0, marker)
  } else if is-ordered {
    blocks.insert(0, (type: "heading", level: 4, children: (marker,)))
  }
  blocks
}

// Typst's own lists are grids, which lay out their text several times. These markers are inline.
#let render-list(node, render-blocks) = context {
  let last-number = node.start + node.items.len() - 1
  let indent = if node.ordered { 1em + str(last-number).len() * 0.6em } else { 1.4em }
  set par(first-line-indent: 0pt, spacing: 1.1em)
  let items = for (index, item) in node.items.enumerate() {
    let value = if node.ordered { str(node.start + index) + "." } else { "•" }
    render-blocks(add-marker(item, (type: "listMarker", value: value, width: indent), node.ordered))
  }
  block(width: 100%, spacing: 1.4em, inset: ((get-start-side()): indent), items)
}

#let render-quote(body) = context {
  let side = get-start-side()
  set text(style: "italic")
  let bar = ((side): 1.2pt + accent)
  block(spacing: block-spacing, stroke: bar, inset: ((side): 1.4em, y: 0.3em), body)
}

// Typst indents neither the first paragraph of a block nor the one after a block by itself.
#let render-paragraph(node, previous-type) = {
  let is-indented = previous-type in ("paragraph", "stickyParagraph")
  let indent = (amount: paragraph-indent, all: is-indented)
  par(first-line-indent: indent)[#render-inlines(node.children)]
}

// Each line is a paragraph, so that its continuation is indented under it.
#let render-stanza(node) = {
  let lines = node.children.split((type: "lineBreak"))
  block(spacing: 1.7em, breakable: lines.len() > max-unbroken-stanza-line-count, {
    set par(justify: false, first-line-indent: 0pt, spacing: 0.8em)
    for line in lines { par(hanging-indent: paragraph-indent)[#render-inlines(line)] }
  })
}

#let render-blocks(blocks) = for (index, node) in blocks.enumerate() {
  let previous-type = if index > 0 { blocks.at(index - 1).type }
  if node.type == "paragraph" and previous-type == "stickyParagraph" {
    render-paragraph(node, previous-type)
  } else if node.type == "paragraph" {
    par[#render-inlines(node.children)]
  } else if node.type == "stickyParagraph" {
    block(width: 100%, sticky: true, render-paragraph(node, previous-type))
  } else if node.type == "stanza" {
    render-stanza(node)
  } else if node.type == "lineGroup" {
    block(spacing: 1.3em, par[#render-inlines(node.children)])
  } else if node.type == "heading" {
    render-heading(node, previous-type)
  } else if node.type == "quote" {
    render-quote(render-blocks(node.blocks))
  } else if node.type == "list" {
    render-list(node, render-blocks)
  } else if node.type == "codeBlock" {
    render-code-block(node)
  } else if node.type == "figure" {
    render-figure(node)
  } else if node.type == "table" {
    block(spacing: block-spacing, breakable: node.isBreakable, render-table(node, render-blocks))
  } else if node.type == "mathBlock" {
    render-display-math(node.nodes)
  } else if node.type == "thematicBreak" {
    let dots = stack(dir: ltr, spacing: 9pt, ..(circle(radius: 1.2pt, fill: accent),) * 3)
    block(width: 100%, spacing: 18pt, sticky: true, align(center, dots))
  }
}
