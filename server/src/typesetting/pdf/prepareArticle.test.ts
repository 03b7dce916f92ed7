import temml from 'temml';
import { describe, expect, it } from 'vitest';
import { createIssueArticle, createIssueContent } from '../../../test/sampleIssue.js';
import { buildArticlePdf, buildPdf, writePhoto } from '../../../test/typesetIssue.js';

const MULTILINGUAL_TEXT =
    'Привет Łódź 中文 한국어 مرحبا 🙂 שלום नमस्ते สวัสดี かな Ελλάδα ∑ ✓ বাংলা தமிழ் తెలుగు ქართული Հայերեն አማርኛ';
const BUNDLED_FONT_PATTERN =
    /\+(Literata|Inter|JetBrainsMono|LibertinusSerif|NewCMMath|DejaVuSansMono|Noto(Emoji|NaskhArabic|Sans(Armenian|Ethiopic|Georgian|SC|Tamil|Thai)|Serif(Bengali|Devanagari|Hebrew|KR|Telugu)))\b/;
/** The right edge of the running head, in points. */
const MAX_TEXT_X = 404;
const REFERENCE = '<a href="#note-1" role="doc-noteref">1</a>';

function renderNote(html: string): string {
    return `<section role="doc-endnotes"><ol><li id="note-1">${html}</li></ol></section>`;
}

describe('PDF text', () => {
    it('prints markup characters in a title unchanged', async () => {
        const pdf = await buildArticlePdf({ title: 'D&D <5e>' });

        expect(pdf.articlePages[0]?.text).toContain('D&D <5e>');
    });

    it('prints Typst syntax in the text unchanged', async () => {
        const pdf = await buildArticlePdf({ html: '<p>#set page() $x$ ]</p>' });

        expect(pdf.articlePages[0]?.text).toContain('#set page() $x$ ]');
    });

    it.each([null, '', 'en_US', 'es-419', 'zh-Hant-TW', 'x-private'])(
        'accepts the language %j',
        async (language) => {
            const pdf = await buildArticlePdf({ language });

            expect(pdf.fallbackErrors).toEqual([]);
        },
    );

    it('hyphenates by the rules of the language of the article', async () => {
        const html = `<p>${'Geschwindigkeitsbegrenzung '.repeat(12)}</p>`;

        const pdf = await buildArticlePdf({ language: 'de', html });

        expect(pdf.text).toMatch(/Geschwin(dig|digkeits)?-? (dig|keits|begrenzung)/);
    });

    it.each(['p', 'h2', 'pre', 'em'])('has a glyph for every script inside <%s>', async (tag) => {
        const html = `<${tag}>${MULTILINGUAL_TEXT}</${tag}>`;

        const pdf = await buildArticlePdf({
            title: MULTILINGUAL_TEXT,
            author: MULTILINGUAL_TEXT,
            html,
        });

        expect(pdf.pages.map(({ missingGlyphCount }) => missingGlyphCount)).toEqual([0, 0, 0, 0]);
    });

    it('prints a notice above an article in a script that no bundled font has', async () => {
        const pdf = await buildArticlePdf({ html: '<p>ᚠᚢᚦᚨᚱᚲ</p>' });

        expect(pdf.articlePages[0]?.text).toContain('alphabet can’t be printed');
    });

    it('uses no system font, even for a script that no bundled font has', async () => {
        const pdf = await buildArticlePdf({ html: `<p>${MULTILINGUAL_TEXT} ᚠ</p>` });

        const fontNames = pdf.pages.flatMap((page) => page.fontNames);
        expect(fontNames.filter((name) => !BUNDLED_FONT_PATTERN.test(name))).toEqual([]);
        expect(pdf.articlePages[0]?.missingGlyphCount).toBe(1);
    });

    it('numbers an ordered list from its start', async () => {
        const pdf = await buildArticlePdf({
            html: '<ol start="9"><li>Rope</li><li>Salt</li></ol>',
        });

        expect(pdf.text).toContain('9. Rope 10. Salt');
    });

    it('sets math as a formula instead of its TeX source', async () => {
        const html = temml.renderToString('\\sqrt{\\alpha}', { annotate: true });

        const pdf = await buildArticlePdf({ html });

        expect(pdf.text).toMatch(/√ ?𝛼/u);
    });

    it('embeds an image whose extension differs from its bytes', async () => {
        const article = createIssueArticle({ html: '<img src="/images/a">' });
        const imagePathsBySrc = { '/images/a': await writePhoto('misnamed.png') };

        const pdf = await buildPdf(createIssueContent([article], { imagePathsBySrc }));

        expect(pdf.articlePages[0]?.imageCount).toBe(1);
    });

    it('replaces an image that has no file with its alt text', async () => {
        const pdf = await buildArticlePdf({ html: '<img src="/images/a" alt="A harbour">' });

        expect(pdf.articlePages[0]?.text).toContain('A harbour');
    });
});

describe('PDF page layout', () => {
    it.each([
        ['an unbroken word', `<p>${'W'.repeat(300)}</p>`],
        ['a row of emoji', `<p>${'👨‍👩‍👧👍🏽'.repeat(50)}</p>`],
        ['an unbroken heading', `<h2>${'7'.repeat(300)}</h2>`],
        ['an unbroken line of code', `<pre>${' '.repeat(200)}${'x'.repeat(300)}</pre>`],
        ['words joined by no-break spaces', `<p>${'12&nbsp;'.repeat(100)}</p>`],
        ['a token of many styles', `<p>${'<b>12</b><code>34</code>'.repeat(50)}</p>`],
        ['adjacent footnote markers', `<p>Text${REFERENCE.repeat(100)}</p>${renderNote('Note')}`],
        ['a table of 40 columns', `<table><tr>${'<td>1234567</td>'.repeat(40)}</tr></table>`],
        ['lists 40 deep', '<ul><li>Nested item'.repeat(40)],
        ['a long formula', temml.renderToString('x+'.repeat(80), { displayMode: true })],
        ['a wide fraction', temml.renderToString(`\\frac{${'x+'.repeat(80)}1}{2}`)],
        ['a deep formula', temml.renderToString(`${'\\sqrt{'.repeat(60)}x${'}'.repeat(60)}`)],
    ])('keeps %s on the page', async (_description, html) => {
        const pdf = await buildArticlePdf({ html });

        expect(pdf.fallbackErrors).toEqual([]);
        expect(Math.max(...pdf.articlePages.map(({ maxTextX }) => maxTextX))).toBeLessThan(
            MAX_TEXT_X,
        );
    });

    it('prints a footnote on the page of its reference', async () => {
        const html = `<p>Claim${REFERENCE}</p>${'<p>Line.</p>'.repeat(40)}${renderNote('The source.')}`;

        const pdf = await buildArticlePdf({ html });

        expect(pdf.articlePages[0]?.text).toContain('The source.');
    });

    it('prints a footnote with two references once', async () => {
        const html = `<p>One${REFERENCE} two${REFERENCE}</p>${renderNote('The source.')}`;

        const pdf = await buildArticlePdf({ html });

        expect(pdf.text.match(/The source/g)).toHaveLength(1);
    });

    it('links a note that holds a list to the end of the article', async () => {
        const html = `<p>Claim${REFERENCE}</p>${'<p>Line.</p>'.repeat(40)}${renderNote('<ul><li>Item</li></ul>')}`;

        const pdf = await buildArticlePdf({ html });

        expect(pdf.articlePages[0]?.linkedPageNumbers).toContain(pdf.pages.length);
    });
});
