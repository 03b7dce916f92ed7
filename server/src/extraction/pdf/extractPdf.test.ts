import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { describe, expect, it } from 'vitest';
import { getArticleText } from '../../articles/articleText.js';
import { renderArticleHtml } from '../../articles/renderArticleHtml.js';
import { extractors } from '../extractors.js';
import { extractPdf } from './extractPdf.js';

const SENTENCE =
    'International oceanographic observations demonstrate considerable variability between neighbouring harbours.';
const TEXT = Array.from(
    { length: 14 },
    (_, index) => `Station ${index} reports.${` ${SENTENCE}`.repeat(4 + (index % 3))}`,
).join('\n\n');

const compiler = NodeCompiler.create();

function compilePdf(typstSource: string): Buffer {
    return compiler.pdf({ mainFileContent: typstSource });
}

/** Returns a PDF whose encryption dictionary rejects the empty password. */
function createEncryptedPdf(): Buffer {
    const hash = `<${'ab'.repeat(32)}>`;
    const dictionary = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`;
    return Buffer.from(
        compilePdf(TEXT)
            .toString('latin1')
            .replace(/trailer\s*<</, `$& ${dictionary}`),
        'latin1',
    );
}

describe('reflow', () => {
    it.each([
        ['spaced paragraphs across pages', '#set page("a6")'],
        ['indented paragraphs', '#set par(first-line-indent: 1.5em, spacing: 0.65em)'],
        ['double-spaced lines', '#set par(first-line-indent: 3em, leading: 1.6em, spacing: 1.6em)'],
        ['hyphenated lines', '#set page(width: 7cm, height: auto)\n#set par(justify: true)'],
        ['two columns', '#set page(columns: 2)\n#set par(justify: true, first-line-indent: 1em)'],
        [
            'running heads and page numbers',
            '#set page("a6", header: [Harbour Review], numbering: "1")',
        ],
    ])('restores the paragraphs of %s', async (_title, settings) => {
        const { tree } = await extractPdf(compilePdf(`${settings}\n${TEXT}`));

        expect(getArticleText(tree)).toBe(TEXT);
    });

    it.each([
        [
            'headings by size',
            '= Ebb\nOne.\n== Range\nTwo.\n= Flood',
            '<h2>Ebb</h2><p>One.</p><h3>Range</h3><p>Two.</p><h2>Flood</h2>',
        ],
        ['a heading by font', '*Method*', '<h2>Method</h2>'],
        [
            'a list with drawn bullets',
            '#list(marker: circle(radius: 1pt))[ebb][flood]',
            '<p>ebb</p><p>flood</p>',
        ],
        ['a bold table row as a paragraph', '*Port #h(6em) Range*', '<p>Port Range</p>'],
        ['a bulleted list', '- Ebb\n- Flood', '<ul><li>Ebb</li><li>Flood</li></ul>'],
        [
            'the hyphen of a compound that occurs elsewhere',
            'A deep-water port, a deep-\\\nwater pier.',
            '<p>A deep-water port, a deep-water pier.</p>',
        ],
    ])('restores %s', async (_title, source, expectedHtml) => {
        const { tree } = await extractPdf(compilePdf(`${source}\n\n${TEXT}`));

        expect(renderArticleHtml(tree)).toContain(expectedHtml);
    });

    it('rejoins a sentence that a footnote interrupts', async () => {
        const words = 'water '.repeat(400);

        const { tree } = await extractPdf(
            compilePdf(`#set page("a6")\nLow#footnote[Measured.] ${words}ends.`),
        );

        expect(getArticleText(tree)).toContain(`${words}ends.`);
    });
});

describe('metadata', () => {
    it('reads the document information and the page count', async () => {
        const pdf = compilePdf(
            `#set document(title: "Tides", author: "Ana Ruiz")\n#lorem(200)\n#pagebreak()\nEnd.`,
        );

        expect(await extractPdf(pdf)).toMatchObject({
            title: 'Tides',
            author: 'Ana Ruiz',
            language: 'en',
            pdfPageCount: 2,
        });
    });

    it('takes the printed title when the declared one is a file name', async () => {
        const pdf = compilePdf(
            `#set document(title: "draft3.docx")\n#text(24pt)[Tides]\n\n${TEXT}`,
        );

        expect((await extractPdf(pdf)).title).toBe('Tides');
    });
});

describe('tasks', () => {
    it('reads a fetched PDF by its content, whatever its content type', async () => {
        const page = {
            bytes: compilePdf('#lorem(200)'),
            url: 'https://example.org/a',
            contentType: 'text/html',
        };

        expect(await extractors.extractPage(page)).toMatchObject({ value: { pdfPageCount: 1 } });
    });

    it.each([
        ['scanned', () => compilePdf('#set page(numbering: "1")\n#rect(width: 100%, height: 90%)')],
        ['no_article', () => compilePdf(SENTENCE)],
        ['damaged', () => compilePdf(TEXT).subarray(0, 300)],
        ['encrypted', createEncryptedPdf],
    ])('reports the cause %s', async (cause, createPdf) => {
        const result = await extractors.extractDocument({ bytes: createPdf(), format: 'pdf' });

        expect(result).toEqual({ ok: false, cause });
    });
});
