import sharp, { type Metadata, type ResizeOptions } from 'sharp';
import type { ConvertedImage, ImageSize } from './extractionTasks.js';

const MAX_INPUT_PIXELS = 100_000_000;
/** Tracking pixels and spacers are narrower or lower than this. */
const MIN_SIDE_PIXELS = 4;
const JPEG_QUALITY = 78;
/** Twice the CSS resolution, so that the labels of a diagram stay sharp. */
const SVG_DENSITY_DPI = 144;

const LOSSLESS_FORMATS = ['png', 'gif', 'svg'];
const MAX_LINE_ART_PIXELS = 500_000;
const MAX_LINE_ART_BYTES_PER_PIXEL = 0.25;

const RESIZE_OPTIONS_BY_SIZE: Record<ImageSize, ResizeOptions> = {
    // The text width of a 3x phone, a Kindle and a reMarkable page is about 1,200 pixels.
    article: { width: 1200, height: 2400, fit: 'inside', withoutEnlargement: true },
    thumbnail: { width: 240, height: 240, fit: 'cover', withoutEnlargement: true },
};

// No image is converted twice, so the operation cache would only hold memory.
sharp.cache(false);

/** Returns an upright, opaque JPEG or PNG, or null if `bytes` is not a usable image. */
export async function convertImage(image: {
    bytes: Uint8Array;
    size: ImageSize;
}): Promise<ConvertedImage | null> {
    // sharp reports every undecodable or oversized input with an untyped error.
    return encodeImage(image.bytes, image.size).catch(() => null);
}

async function encodeImage(bytes: Uint8Array, size: ImageSize): Promise<ConvertedImage | null> {
    const source = sharp(bytes, {
        autoOrient: true,
        density: SVG_DENSITY_DPI,
        failOn: 'error',
        limitInputPixels: MAX_INPUT_PIXELS,
    });
    const metadata = await source.metadata();
    if (Math.min(metadata.width, metadata.height) < MIN_SIDE_PIXELS) return null;

    // Typst embeds a JPEG as it is but re-encodes a PNG, so PNG is for small line art only.
    const extension = isSmallLineArt(metadata, bytes.length) ? 'png' : 'jpg';
    const resized = source.flatten({ background: 'white' }).resize(RESIZE_OPTIONS_BY_SIZE[size]);
    const encoded = extension === 'png' ? resized.png() : resized.jpeg({ quality: JPEG_QUALITY });
    const { data, info } = await encoded.toBuffer({ resolveWithObject: true });
    return { bytes: data, extension, width: info.width, height: info.height };
}

/** Line art is what a lossless format compresses well. */
function isSmallLineArt({ format, width, height }: Metadata, byteCount: number): boolean {
    const pixelCount = width * height;
    return (
        LOSSLESS_FORMATS.includes(format) &&
        pixelCount <= MAX_LINE_ART_PIXELS &&
        byteCount / pixelCount <= MAX_LINE_ART_BYTES_PER_PIXEL
    );
}
