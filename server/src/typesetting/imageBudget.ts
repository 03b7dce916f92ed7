import { stat } from 'node:fs/promises';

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
 * Returns the greatest size limit per image that keeps the sum of `imageSizes` within
 * `maxTotalBytes`, so that only the largest images lose detail.
 */
export function findMaxImageBytes(imageSizes: number[], maxTotalBytes: number): number {
    let remainingBytes = Math.max(maxTotalBytes, 0);
    for (const [index, size] of imageSizes.toSorted((left, right) => left - right).entries()) {
        const equalShareBytes = remainingBytes / (imageSizes.length - index);
        if (size > equalShareBytes) return equalShareBytes;
        remainingBytes -= size;
    }
    return Infinity;
}
