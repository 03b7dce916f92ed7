import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { listArticleImages } from '../articles/articleImages.js';
import type { ArticleTree } from '../articles/articleTree.js';

const REDUCED_WIDTHS_PIXELS = [1200, 900, 640, 400, 240];
const REDUCED_JPEG_QUALITY = 65;

export interface LoadedImage {
    src: string;
    bytes: Buffer;
    /** Taken from the bytes, never from the file name. */
    extension: 'jpg' | 'png';
    width: number;
    height: number;
}

/**
 * Returns the distinct images of `tree`, downscaled if together they exceed `maxTotalBytes`.
 * An image whose file is missing or damaged is omitted.
 */
export async function loadImages(
    tree: ArticleTree,
    imagePathsBySrc: Record<string, string>,
    maxTotalBytes: number,
): Promise<LoadedImage[]> {
    const sources = [...new Set(listArticleImages(tree).map(({ src }) => src))];
    const images = await collectImages(sources.map((src) => readImage(src, imagePathsBySrc[src])));
    const totalBytes = sumBytes(images);
    if (totalBytes <= maxTotalBytes) return images;
    const ratio = maxTotalBytes / totalBytes;
    return collectImages(images.map((image) => reduceImage(image, image.bytes.length * ratio)));
}

export function sumBytes(files: { bytes: Uint8Array }[]): number {
    return files.reduce((sum, { bytes }) => sum + bytes.length, 0);
}

async function collectImages(promises: Promise<LoadedImage | null>[]): Promise<LoadedImage[]> {
    const images = await Promise.all(promises.map((promise) => promise.catch(() => null)));
    return images.filter((image) => image !== null);
}

async function readImage(src: string, path: string | undefined): Promise<LoadedImage | null> {
    if (!path) return null;
    const bytes = await readFile(path);
    const { format, width, height } = await sharp(bytes).metadata();
    if (format !== 'jpeg' && format !== 'png') return null;
    return { src, bytes, extension: format === 'png' ? 'png' : 'jpg', width, height };
}

async function reduceImage(image: LoadedImage, maxBytes: number): Promise<LoadedImage | null> {
    for (const width of REDUCED_WIDTHS_PIXELS) {
        const { data: bytes, info } = await sharp(image.bytes)
            .resize({ width, withoutEnlargement: true })
            .flatten({ background: 'white' })
            .jpeg({ quality: REDUCED_JPEG_QUALITY })
            .toBuffer({ resolveWithObject: true });
        if (bytes.length <= maxBytes) {
            return { ...image, bytes, extension: 'jpg', width: info.width, height: info.height };
        }
    }
    return null;
}
