import { describe, expect, it } from 'vitest';
import { DOWNSCALED_SHARE, findMaxImageBytes } from './imageBudget.js';

describe('findMaxImageBytes', () => {
    it('sets no limit when the sum is within maxTotalBytes', () => {
        expect(findMaxImageBytes([10, 90], 100)).toBe(Infinity);
    });

    it('divides what the small images leave among the large ones', () => {
        expect(findMaxImageBytes([500, 10, 300], 110) * DOWNSCALED_SHARE).toBe(50);
    });

    it('downscales only the largest image when that saves enough', () => {
        expect(findMaxImageBytes([100, 110, 120], 280)).toBe(119);
    });
});
