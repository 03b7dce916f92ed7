#import "inlines.typ": render-inlines
#import "theme.typ": *

#let points-per-pixel = 0.6pt
#let max-photo-height = 0.6 * text-height
// An infographic or a phone screenshot is illegible unless it takes most of a page.
#let max-tall-image-height = 0.85 * text-height
#let min-tall-aspect-ratio = 1.6

#let render-caption(caption) = {
  set text(font: sans-fonts, size: 7.8pt, fill: muted)
  par(justify: false, leading: 0.7em, render-inlines(caption))
}

// Typst decodes a raster image and holds its pixels until the build ends. Inside an SVG, a JPEG is
// copied to the PDF undecoded, which takes a fraction of the time and memory.
#let wrap-in-svg(path) = bytes(
  "<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 1 1'>"
    + "<image href='" + path + "' width='1' height='1' preserveAspectRatio='none'/></svg>",
)

#let render-figure(node) = {
  let (path, width, height) = node.image
  let is-tall = height / width >= min-tall-aspect-ratio
  let max-image-height = if is-tall { max-tall-image-height } else { max-photo-height }
  let printed-width = calc.min(
    width * points-per-pixel,
    node.maxWidthEm * body-size,
    max-image-height * width / height,
  )
  let body = block(width: 100%, spacing: block-spacing, {
    let has-caption = node.caption.len() > 0
    let size = (width: printed-width, height: printed-width * height / width)
    let picture = image(wrap-in-svg(path), format: "svg", fit: "stretch", ..size)
    block(width: 100%, below: 8pt, sticky: has-caption, align(center, picture))
    if has-caption { align(start, render-caption(node.caption)) }
  })
  if node.isFloating { place(auto, float: true, clearance: 18pt, body) } else { body }
}
