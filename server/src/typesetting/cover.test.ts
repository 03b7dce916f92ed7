import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createCover, renderCoverImage } from './cover.js';

const REQUEST = { number: 12, date: '2027-01-09', itemCount: 4 };

describe('cover', () => {
    it('renders a JPEG in the proportions of the page', async () => {
        const image = await renderCoverImage(REQUEST);

        expect(await sharp(image).metadata()).toMatchObject({
            format: 'jpeg',
            width: 1200,
            height: 1600,
        });
    });

    it('gives consecutive issues different art', () => {
        const nextCover = createCover({ ...REQUEST, number: 13 });

        expect(nextCover.artSvg).not.toBe(createCover(REQUEST).artSvg);
    });

    it('names the part of a split issue', () => {
        expect(createCover({ ...REQUEST, partNumber: 2 }).numberLabel).toBe('No. 12, part 2');
    });
});
