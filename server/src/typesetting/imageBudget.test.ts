import { describe, expect, it } from 'vitest';
import { findMaxImageBytes } from './imageBudget.js';

describe('findMaxImageBytes', () => {
    it('sets no limit when the sum is within maxTotalBytes', () => {
        expect(findMaxImageBytes([10, 90], 100)).toBe(Infinity);
    });

    it('divides what the small images leave among the large ones', () => {
        expect(findMaxImageBytes([500, 10, 300], 110)).toBe(50);
    });
});
