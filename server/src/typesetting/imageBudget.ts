import { stat } from 'node:fs/promises';

/** Downscaling takes the same time for any reduction, so few images are reduced, each by much. */
export const DOWNSCALED_SHARE = 0.4;

/** Returns the size in bytes of each file; 0 for a missing one. */
export function readFileSizes(paths: string[]): Promise<number[]> {
    return Promise.all(
        paths.map((path) =>
            stat(path).then(
                ({ size }) => size,
                () => 0,
            ),
        ),
    );
}

/**
 * Returns the greatest size limit that keeps the sum of `imageSizes` within `maxTotalBytes` once
 * each image over it is downscaled to `DOWNSCALED_SHARE` of it. Only the largest lose detail.
 */
export function findMaxImageBytes(imageSizes: number[], maxTotalBytes: number): number {
    let remainingBytes = Math.max(maxTotalBytes, 0);
    for (const [index, size] of imageSizes.toSorted((left, right) => left - right).entries()) {
        const remainingCount = imageSizes.length - index;
        if (size + (remainingCount - 1) * size * DOWNSCALED_SHARE > remainingBytes) {
            return Math.min(size - 1, remainingBytes / remainingCount / DOWNSCALED_SHARE);
        }
        remainingBytes -= size;
    }
    return Infinity;
}
