import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import {
    createIssueArticle,
    createIssueContent,
    createSampleIssue,
} from '../../../test/sampleIssue.js';
import { buildArticlePdf, buildPdf, createTemporaryDirectory } from '../../../test/typesetIssue.js';

const LONG_HTML = '<p>The surveyors walk the valley again each summer.</p>'.repeat(40);

describe('typesetPdf', () => {
    it('typesets every block type without fallback', async () => {
        const content = await createSampleIssue(await createTemporaryDirectory());

        const pdf = await buildPdf(content);

        expect(pdf.fallbackErrors).toEqual([]);
    });

    it('uses the page size of the reMarkable, 1404 x 1872 pixels at 226 per inch', async () => {
        const pdf = await buildArticlePdf({});

        expect(pdf.articlePages[0]).toMatchObject({
            width: expect.closeTo(447.29),
            height: expect.closeTo(596.39),
        });
    });

    it('prints the number, date and item count on the cover', async () => {
        const pdf = await buildArticlePdf({});

        expect(pdf.pages[0]?.text).toBe('Inkfold No. 12 9 Jan · 1 article');
    });

    it('lists each article with its page number and minutes in the contents', async () => {
        const articles = [
            createIssueArticle({ html: LONG_HTML }),
            createIssueArticle({ title: 'Tides', author: null, minutes: 7 }),
        ];

        const pdf = await buildPdf(createIssueContent(articles));

        expect(pdf.pages[1]?.text).toContain('Tides 6 7 min');
    });

    it('links the contents to the divider and the article', async () => {
        const pdf = await buildArticlePdf({});

        expect(new Set(pdf.pages[1]?.linkedPageNumbers)).toEqual(new Set([3, 4]));
    });

    it('keeps the divider of a long section to one page', async () => {
        const articles = Array.from({ length: 9 }, () => createIssueArticle());

        const pdf = await buildPdf(createIssueContent(articles));

        expect(pdf.articlePages).toHaveLength(articles.length);
    });

    it('bookmarks each article under its section', async () => {
        const pdf = await buildArticlePdf({ title: 'Tides' });

        expect(pdf.bookmarks).toEqual([
            { title: 'Contents', childTitles: [] },
            { title: 'Field Notes', childTitles: ['Tides'] },
        ]);
    });

    it('opens an article with its source, title, author and minutes', async () => {
        const pdf = await buildArticlePdf({ title: 'Tides', author: 'Ada Marsh', minutes: 75 });

        expect(pdf.articlePages[0]?.text.replaceAll(' ', '')).toContain(
            'FIELDNOTESTidesAdaMarsh·1h15min',
        );
    });

    it('links the running head to the contents', async () => {
        const pdf = await buildArticlePdf({ html: LONG_HTML });

        expect(new Set(pdf.articlePages[1]?.linkedPageNumbers)).toEqual(new Set([2]));
    });

    it('links the original address on the last page of an article only', async () => {
        const pdf = await buildArticlePdf({ html: LONG_HTML, url: 'https://example.org/a' });

        expect(pdf.articlePages.map(({ linkUrls }) => linkUrls)).toEqual([
            [],
            ['https://example.org/a'],
        ]);
    });

    it('omits an original address of 9,000 characters', async () => {
        const pdf = await buildArticlePdf({ url: `https://example.org/${'a'.repeat(9000)}` });

        expect(pdf.articlePages[0]?.linkUrls).toEqual([]);
    });

    it('prints the original pages of an uploaded PDF after its opener', async () => {
        const upload = await buildArticlePdf({ html: '<p>Text of the upload.</p>' });

        const pdf = await buildArticlePdf({ originalPdf: { path: upload.path, pageCount: 4 } });

        expect(pdf.articlePages[4]?.text).toContain('Text of the upload.');
    });
});

describe('PDF fallback', () => {
    it('prints the reflowed text of an uploaded PDF that Typst cannot load', async () => {
        const path = join(await createTemporaryDirectory(), 'damaged.pdf');
        await writeFile(path, '%PDF-1.7');

        const pdf = await buildArticlePdf({
            html: '<p>Reflowed text.</p>',
            originalPdf: { path, pageCount: 2 },
        });

        expect(pdf.articlePages[0]?.text).toContain('Reflowed text.');
    });

    it('prints an article that fails as plain paragraphs', async () => {
        const pdf = await buildArticlePdf({ html: `${'<blockquote>'.repeat(600)}Salt &amp; rope` });

        expect(pdf.articlePages[0]?.text).toContain('Salt & rope');
    });

    it('reports only the article that failed', async () => {
        const articles = [
            createIssueArticle(),
            createIssueArticle({ html: '<blockquote>'.repeat(600) }),
        ];

        const pdf = await buildPdf(createIssueContent(articles));

        expect(pdf.fallbackErrors).toEqual([expect.stringContaining('id=article-1')]);
    });
});
