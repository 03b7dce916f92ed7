// Maps a MathML tree to Typst's math functions.

#let variant-functions = (
  normal: math.upright,
  bold: body => math.bold(math.upright(body)),
  bold-italic: math.bold,
  double-struck: math.bb,
  fraktur: math.frak,
  script: math.cal,
  sans-serif: math.sans,
  monospace: math.mono,
)

#let combining-accents = (
  "^": "\u{302}", "ˆ": "\u{302}", "~": "\u{303}", "˜": "\u{303}", "ˉ": "\u{304}",
  "˘": "\u{306}", "˙": "\u{307}", "¨": "\u{308}", "ˇ": "\u{30C}", "´": "\u{301}",
  "`": "\u{300}", "→": "\u{20D7}", "\u{20D7}": "\u{20D7}",
)
#let bars = ("‾", "¯", "―", "_")
#let prime-counts = ("′": 1, "'": 1, "″": 2, "′′": 2, "‴": 3, "′′′": 3)
#let fences = "()[]{}|‖∣∥⟨⟩⌊⌋⌈⌉".clusters()
#let relations = regex("[=<>≤≥≈≡≠⇒]")
#let invisible-operators = regex("[\u{2061}-\u{2064}]")

#let get-text(node) = {
  if type(node) == str { node } else { node.children.map(get-text).sum(default: "") }
}

#let is-stretchy-fence(node) = (
  type(node) != str
    and node.tag == "mo"
    and node.attributes.at("stretchy", default: "true") == "true"
    and get-text(node) in fences
)

// Typst gives a symbol its italic form and operator spacing, and prints a string as it is.
#let render-token(node) = {
  let value = get-text(node).replace(invisible-operators, "").trim().replace("-", "−")
  let variant-name = node.attributes.at("mathvariant", default: "")
  let variant = variant-functions.at(variant-name, default: body => body)
  if value == "" { [] }
  else if value.codepoints().len() == 1 { variant([#symbol(value)]) }
  else { math.op(variant(value)) }
}

#let render-space(width) = {
  h(if width.ends-with("em") { calc.min(float(width.slice(0, -2)), 4) * 1em } else { 0.25em })
}

#let render-over(base, mark, mark-text) = {
  if mark-text in combining-accents { math.accent(base, combining-accents.at(mark-text)) }
  else if mark-text in bars { math.overline(base) }
  else if mark-text == "⏞" { math.overbrace(base) }
  else { math.attach(math.limits(base), t: mark) }
}

#let render-under(base, mark, mark-text) = {
  if mark-text in bars { math.underline(base) }
  else if mark-text == "⏟" { math.underbrace(base) }
  else { math.attach(math.limits(base), b: mark) }
}

// Aligned equations also arrive as a table, with the relation at the start of the second column.
#let render-matrix(rows, render-node) = {
  let cell-rows = rows.map(row => row.children).filter(cells => cells.len() > 0)
  // Numbered equations start with an empty column that balances the column of numbers.
  if cell-rows.all(cells => cells.len() > 1 and get-text(cells.first()) == "") {
    cell-rows = cell-rows.map(cells => cells.slice(1))
  }
  let is-aligned = cell-rows.any(cells => get-text(cells.at(1, default: "")).starts-with(relations))
  let rendered-rows = cell-rows.map(cells => {
    let parts = cells.map(render-node)
    if is-aligned { (math.display(parts.join($&$.body)),) } else { parts }
  })
  math.mat(delim: none, row-gap: 0.45em, column-gap: 0.8em, ..rendered-rows)
}

#let render-node(node) = {
  if type(node) == str { return [#node.trim()] }
  let (tag, attributes, children) = node
  if tag in ("mi", "mo") { return render-token(node) }
  if tag in ("mn", "mtext", "ms") { return [#get-text(node)] }
  if tag == "mspace" { return render-space(attributes.at("width", default: "0em")) }
  if tag == "mtable" { return render-matrix(children, render-node) }

  let parts = children.map(render-node)
  let (first, second, third, ..) = parts + ([], [], [])
  let second-text = get-text(children.at(1, default: ""))
  let row = parts.sum(default: [])
  let has-no-bar = attributes.at("linethickness", default: "").contains(regex("^0[a-z]*$"))
  let is-fenced = children.len() > 1 and (children.first(), children.last()).any(is-stretchy-fence)
  let prime-count = prime-counts.at(second-text, default: 0)

  if tag == "mfrac" and has-no-bar { math.vec(delim: none, first, second) }
  else if tag == "mfrac" { math.frac(first, second) }
  else if tag == "msqrt" { math.sqrt(row) }
  else if tag == "mroot" { math.root(second, first) }
  else if tag == "msub" { math.attach(math.scripts(first), b: second) }
  else if tag == "msup" and prime-count > 0 { math.attach(first, tr: math.primes(prime-count)) }
  else if tag == "msup" { math.attach(math.scripts(first), t: second) }
  else if tag == "msubsup" { math.attach(math.scripts(first), b: second, t: third) }
  else if tag == "mover" { render-over(first, second, second-text) }
  else if tag == "munder" { render-under(first, second, second-text) }
  else if tag == "munderover" {
    math.attach(math.limits(first, inline: false), b: second, t: third)
  }
  else if tag == "mphantom" { hide(row) }
  else if is-fenced { math.lr(row) }
  else { row }
}
