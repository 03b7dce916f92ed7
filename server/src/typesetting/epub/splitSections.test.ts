import { describe, expect, it } from 'vitest';
import { createIssueArticle, createIssueContent } from '../../../test/sampleIssue.js';
import { buildEpub, listAttributes, writePhoto } from '../../../test/typesetIssue.js';
import type { IssueContent } from '../issueContent.js';

/** Holds two articles with one photo each. */
const MAX_PART_BYTES = 600_000;

/** Returns an issue with one article for each of `photoCounts`. */
async function createIllustratedIssue(photoCounts: number[]): Promise<IssueContent> {
    const path = await writePhoto();
    const sources = Array.from(
        { length: Math.max(...photoCounts) },
        (_, index) => `/images/${index}`,
    );
    const images = sources.map((src) => `<img src="${src}">`);
    return createIssueContent(
        photoCounts.map((count) => createIssueArticle({ html: images.slice(0, count).join('') })),
        { imagePathsBySrc: Object.fromEntries(sources.map((src) => [src, path])) },
    );
}

describe('EPUB parts', () => {
    it('mails the complete file when it is within maxPartBytes', async () => {
        const epub = await buildEpub(await createIllustratedIssue([1, 1]), MAX_PART_BYTES);

        expect(epub.partFileNames).toEqual([epub.fileName]);
    });

    it('numbers the parts in their file names', async () => {
        const epub = await buildEpub(await createIllustratedIssue([1, 1, 1]), MAX_PART_BYTES);

        expect(epub.partFileNames).toEqual([
            'Inkfold 12 - 9 Jan 2027 - Part 1 of 2.epub',
            'Inkfold 12 - 9 Jan 2027 - Part 2 of 2.epub',
        ]);
    });

    it('splits between articles into parts with their own cover, contents and divider', async () => {
        const frontPages = ['cover.xhtml', 'contents.xhtml', 'section-1.xhtml'];

        const epub = await buildEpub(await createIllustratedIssue([1, 1, 1]), MAX_PART_BYTES);

        const spines = epub.parts.map((part) =>
            listAttributes(part.readXml('package.opf'), 'itemref', 'idref'),
        );
        expect(spines).toEqual([
            [...frontPages, 'section-1-article-1.xhtml', 'section-1-article-2.xhtml'],
            [...frontPages, 'section-1-article-3.xhtml'],
        ]);
    });

    it('keeps every part within maxPartBytes', async () => {
        const epub = await buildEpub(await createIllustratedIssue([1, 6, 2, 1]), MAX_PART_BYTES);

        const partSizes = epub.parts.map(({ bytes }) => bytes.length);
        expect(Math.max(...partSizes)).toBeLessThanOrEqual(MAX_PART_BYTES);
    });

    it('keeps every image of an article that alone exceeds maxPartBytes', async () => {
        const epub = await buildEpub(await createIllustratedIssue([6]), MAX_PART_BYTES);

        expect(epub.readXml('section-1-article-1.xhtml').querySelectorAll('img')).toHaveLength(6);
    });
});
