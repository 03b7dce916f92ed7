import { describe, expect, it } from 'vitest';
import { listArticleImages, replaceArticleImages } from './articleImages.js';
import { parseArticleHtml } from './parseArticleHtml.js';
import { renderArticleHtml } from './renderArticleHtml.js';

describe('listArticleImages', () => {
    it('includes the images of lists and tables, in order', () => {
        const tree = parseArticleHtml(
            '<img src="cid:a"><ul><li><img src="cid:b"></ul><table><tr><td><img src="cid:c"></table>',
        );

        expect(listArticleImages(tree).map(({ src }) => src)).toEqual(['cid:a', 'cid:b', 'cid:c']);
    });
});

describe('replaceArticleImages', () => {
    it('writes a stored image that parseArticleHtml reads back', () => {
        const storedImage = { src: '/images/4f2a-9c_7d.jpg', alt: 'Pier', width: 800, height: 600 };

        const tree = replaceArticleImages(parseArticleHtml('<img src="cid:a">'), () => storedImage);

        expect(listArticleImages(parseArticleHtml(renderArticleHtml(tree)))).toEqual([storedImage]);
    });

    it.each([
        [
            'its caption',
            '<figure><img src="cid:a" alt="Pier"><figcaption>Dawn</figure>',
            '<p>Dawn</p>',
        ],
        ['its alt text if it has no caption', '<img src="cid:a" alt="Pier">', '<p>Pier</p>'],
        ['nothing if it has no description', '<img src="cid:a">', ''],
    ])('replaces a rejected image with %s', (_title, html, expectedHtml) => {
        const tree = replaceArticleImages(parseArticleHtml(html), () => null);

        expect(renderArticleHtml(tree)).toBe(expectedHtml);
    });
});
