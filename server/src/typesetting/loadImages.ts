import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { listArticleImages } from '../articles/articleImages.js';
import type { ArticleTree } from '../articles/articleTree.js';
import { DOWNSCALED_SHARE } from './imageBudget.js';

const MIN_DOWNSCALED_WIDTH_PIXELS = 100;
const REDUCTION_FACTOR = 0.75;
const DOWNSCALED_JPEG_QUALITY = 70;

// Each image is read once, so the cache would only retain memory.
sharp.cache(false);
// Several images are downscaled at once, so more threads per image would only add overhead.
sharp.concurrency(1);

export interface LoadedImage {
    src: string;
    bytes: Buffer;
    /** Taken from the bytes, never from the file name. */
    extension: 'jpg' | 'png';
    /** In pixels, before any downscaling, which does not change the printed size. */
    width: number;
    height: number;
}

/** Returns the distinct `src` values of the images in `tree`. */
export function listImageSources(tree: ArticleTree): string[] {
    return [...new Set(listArticleImages(tree).map(({ src }) => src))];
}

/** Downscales an image over `maxImageBytes`, and omits one whose file is missing or damaged. */
export async function loadImages(
    sources: string[],
    imagePathsBySrc: Record<string, string>,
    maxImageBytes: number,
): Promise<LoadedImage[]> {
    const images = await Promise.all(
        sources.map((src) => loadImage(src, imagePathsBySrc[src], maxImageBytes).catch(() => null)),
    );
    return images.filter((image) => image !== null);
}

async function loadImage(
    src: string,
    path: string | undefined,
    maxBytes: number,
): Promise<LoadedImage | null> {
    if (!path) return null;
    const bytes = await readFile(path);
    const { format, width, height } = await sharp(bytes).metadata();
    if (format !== 'jpeg' && format !== 'png') return null;
    const image: LoadedImage = {
        src,
        bytes,
        extension: format === 'png' ? 'png' : 'jpg',
        width,
        height,
    };
    return bytes.length <= maxBytes ? image : downscaleImage(image, maxBytes * DOWNSCALED_SHARE);
}

async function downscaleImage(image: LoadedImage, maxBytes: number): Promise<LoadedImage | null> {
    let width = Math.floor(image.width * Math.sqrt(maxBytes / image.bytes.length));
    while (width >= MIN_DOWNSCALED_WIDTH_PIXELS) {
        const bytes = await sharp(image.bytes)
            .resize({ width, kernel: 'linear' })
            .flatten({ background: 'white' })
            // Optimised Huffman tables take half as long again, and save only 4% of the size.
            .jpeg({ quality: DOWNSCALED_JPEG_QUALITY, optimiseCoding: false })
            .toBuffer();
        if (bytes.length <= maxBytes) return { ...image, bytes, extension: 'jpg' };
        width = Math.floor(width * REDUCTION_FACTOR);
    }
    return null;
}
