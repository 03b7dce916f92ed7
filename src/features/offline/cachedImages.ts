import { getApi, unwrapResponse } from '@/api/client';
import { createCacheWriter } from '@/features/offline/cachedFiles';
import type { FileCache } from '@/services/fileCache/fileCache';

const IMAGE_PATH_PREFIX = '/images/';
const IMAGE_SOURCE_PATTERN = /<img src="\/images\/([^"]+)"/g;

export function listImageIds(articleHtml: string): string[] {
    return [...articleHtml.matchAll(IMAGE_SOURCE_PATTERN)].flatMap(([, imageId]) => imageId ?? []);
}

/** An image id is a file name with a content hash, so it is also a cache key that never expires. */
async function loadImage(
    fileCache: FileCache,
    imageId: string,
    readFile: () => Promise<string | null>,
): Promise<string> {
    const writeFile = createCacheWriter(fileCache);
    const cachedImage = await readFile();
    if (cachedImage) return cachedImage;

    const params = { path: { id: imageId } };
    const bytes = await unwrapResponse(
        getApi().GET('/images/{id}', { params, parseAs: 'arrayBuffer' }),
    );
    await writeFile(imageId, new Uint8Array(bytes));

    const image = await readFile();
    if (!image) throw new Error(`Could not cache imageId=${imageId}`);
    return image;
}

/** Returns a local URI for an image component, downloading the image unless it is cached. */
export function loadImageUri(fileCache: FileCache, imageId: string): Promise<string> {
    return loadImage(fileCache, imageId, () => fileCache.getUri(imageId));
}

/** Takes an image id, or the `/images/{id}` that an article has as `src`. */
export async function loadImageDataUri(fileCache: FileCache, idOrSrc: string): Promise<string> {
    const imageId = idOrSrc.replace(IMAGE_PATH_PREFIX, '');
    const base64 = await loadImage(fileCache, imageId, () => fileCache.readBase64(imageId));
    return `data:${imageId.endsWith('.png') ? 'image/png' : 'image/jpeg'};base64,${base64}`;
}
