import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import { convertImage } from './convertImage.js';

function createImage(width: number, height: number): Sharp {
    return sharp({ create: { width, height, channels: 4, background: 'transparent' } });
}

function createSvg(sidePixels: number): Buffer {
    return Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePixels}" height="${sidePixels}"/>`,
    );
}

describe('convertImage', () => {
    it.each([
        ['jpeg', 'jpg'],
        ['webp', 'jpg'],
        ['avif', 'jpg'],
        ['gif', 'png'],
        ['png', 'png'],
    ] as const)('converts a small flat %s to %s', async (format, extension) => {
        const bytes = await createImage(80, 60).toFormat(format).toBuffer();

        expect(await convertImage({ bytes, size: 'article' })).toMatchObject({
            extension,
            width: 80,
            height: 60,
        });
    });

    it('renders an SVG at twice its size', async () => {
        expect(await convertImage({ bytes: createSvg(100), size: 'article' })).toMatchObject({
            extension: 'png',
            width: 200,
        });
    });

    it.each([
        ['article', 1200, 600],
        ['thumbnail', 240, 240],
    ] as const)('reduces a large PNG to a JPEG of %s size', async (size, width, height) => {
        const bytes = await createImage(2000, 1000).png().toBuffer();

        expect(await convertImage({ bytes, size })).toMatchObject({
            extension: 'jpg',
            width,
            height,
        });
    });

    it('flattens transparency on white', async () => {
        const image = await convertImage({
            bytes: await createImage(80, 60).png().toBuffer(),
            size: 'article',
        });

        expect(new Set(await sharp(image?.bytes).raw().toBuffer())).toEqual(new Set([255]));
    });

    it('applies the EXIF orientation', async () => {
        const bytes = await createImage(80, 60).withMetadata({ orientation: 6 }).jpeg().toBuffer();

        expect(await convertImage({ bytes, size: 'article' })).toMatchObject({
            width: 60,
            height: 80,
        });
    });

    it.each([
        ['a tracking pixel', createSvg(1)],
        ['an image of more than 100 megapixels', createSvg(10_001)],
        ['an HTML error page', Buffer.from('<html>Not found</html>')],
        ['an empty response', Buffer.alloc(0)],
    ])('returns null for %s', async (_title, bytes) => {
        expect(await convertImage({ bytes, size: 'article' })).toBeNull();
    });
});
