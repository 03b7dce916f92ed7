import { describe, expect, it } from 'vitest';
import { createIssueArticle, createIssueContent } from '../../../test/sampleIssue.js';
import { buildArticlePdf, buildPdf } from '../../../test/typesetIssue.js';

describe('PDF page breaks', () => {
    it('never ends a page with a heading', async () => {
        const sections = Array.from(
            { length: 40 },
            (_, index) => `<h2>Heading</h2>${'<p>Line.</p>'.repeat((index % 3) + 1)}`,
        );

        const pdf = await buildArticlePdf({ html: sections.join('') });

        expect(pdf.articlePages.filter(({ text }) => text.endsWith('Heading'))).toEqual([]);
    });

    it('repeats the header of a table on each of its pages', async () => {
        const html = `<table><tr><th>Harbour</th></tr>${'<tr><td>Brest</td></tr>'.repeat(30)}</table>`;

        const pdf = await buildArticlePdf({ html });

        expect(pdf.articlePages[1]?.text).toContain('Harbour Brest');
    });

    it('never prints a sign-off alone on the last page', async () => {
        const paragraph = `<p>${'The surveyors walk the valley again each summer. '.repeat(3)}</p>`;
        const articles = Array.from({ length: 30 }, (_, lineCount) =>
            createIssueArticle({
                html: `${'<p>Line.</p>'.repeat(lineCount)}${paragraph}<p>Yours,</p><p>Ana</p>`,
            }),
        );

        const pdf = await buildPdf(createIssueContent(articles));

        const lastPages = pdf.pages.filter(({ text }) => text.includes('summer. Yours, Ana'));
        expect(lastPages).toHaveLength(articles.length);
    });

    it('keeps a lead-in on the page of the table that it announces', async () => {
        const table = `<table>${'<tr><td>Brest</td><td>6 m</td></tr>'.repeat(9)}</table>`;

        const pdf = await buildArticlePdf({ html: `<p>Ranges:</p>${table}`.repeat(4) });

        expect(pdf.articlePages.filter(({ text }) => text.trim().endsWith('Ranges:'))).toEqual([]);
    });
});
