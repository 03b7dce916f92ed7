// Fits formulas to the line.
#import "mathml.typ": get-text, relations, render-node
#import "theme.typ": block-spacing

#let min-legible-scale = 0.75

#let shrink-to-width(body, max-width) = {
  let width = measure(body).width
  if width <= max-width or max-width <= 0pt { return body }
  box(scale(max-width / width * 100%, reflow: true, box(width: width, body)))
}

#let render-row(nodes) = render-node((tag: "mrow", attributes: (:), children: nodes))

// Splits a row after each of its top-level operators.
#let split-terms(nodes) = {
  while nodes.len() == 1 and type(nodes.at(0)) != str and nodes.at(0).tag in ("mrow", "mstyle") {
    nodes = nodes.first().children
  }
  let terms = ((),)
  for node in nodes {
    terms.last().push(node)
    let value = get-text(node)
    if value in ("+", "−", ",") or value.starts-with(relations) { terms.push(()) }
  }
  terms
}

// A formula that is slightly too wide is reduced. A wider one continues on the next line.
#let fit-formula(nodes, max-width, is-display: false) = {
  let formula = math.equation(block: is-display, render-row(nodes))
  if measure(formula).width * min-legible-scale <= max-width {
    return shrink-to-width(formula, max-width)
  }
  let terms = split-terms(nodes).map(term => math.equation(render-row(term)))
  terms.map(term => shrink-to-width(term, max-width)).join(" ")
}

#let render-inline-math(nodes, max-width) = context fit-formula(nodes, max-width.to-absolute())

#let render-display-math(nodes) = block(width: 100%, spacing: block-spacing, layout(size => {
  set par(justify: false)
  align(center, fit-formula(nodes, size.width, is-display: true))
}))
