import { describe, expect, it } from 'vitest';
import { buildArticlePdf } from '../../../test/typesetIssue.js';

describe('PDF page breaks', () => {
    it('keeps a lead-in on the page of the table that it announces', async () => {
        const table = `<table>${'<tr><td>Brest</td><td>6 m</td></tr>'.repeat(9)}</table>`;

        const pdf = await buildArticlePdf({ html: `<p>Ranges:</p>${table}`.repeat(4) });

        expect(pdf.articlePages.filter(({ text }) => text.trim().endsWith('Ranges:'))).toEqual([]);
    });
});
