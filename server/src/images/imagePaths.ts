import path from 'node:path';
import type { ServerConfig } from '../config/serverConfig.js';
import type { ConvertedImage } from '../extraction/extractionTasks.js';
import { computeSha256 } from '../security/secrets.js';
import { getItemDirectory } from '../storage/dataFiles.js';

/** An image id is `{itemId}_{contentHash}.{extension}`, and is also the image's file name. */
export const IMAGE_ID_PATTERN = /^[0-9a-f-]{36}_[0-9a-f]{16}\.(jpg|png)$/;

export function createImageId(itemId: string, image: ConvertedImage): string {
    return `${itemId}_${computeSha256(image.bytes).slice(0, 16)}.${image.extension}`;
}

/** Takes an image id, or the `/images/{id}` that a stored article has as `src`. */
export function getImagePath(config: ServerConfig, userId: string, idOrSrc: string): string {
    const imageId = path.posix.basename(idOrSrc);
    const itemId = imageId.slice(0, imageId.indexOf('_'));
    return path.join(getItemDirectory(config, { id: itemId, userId }), imageId);
}
