import { describe, expect, it } from 'vitest';
import { NestingLimitError } from './htmlNodes.js';
import { parseArticleHtml } from './parseArticleHtml.js';
import { renderArticleHtml } from './renderArticleHtml.js';

const FOOTNOTE_HTML = `
    <p>One<a role="doc-noteref" href="#b">9</a> two<a role="doc-noteref" href="#b">9</a></p>
    <section role="doc-endnotes"><ol><li id="a">Unused</li><li id="b">Note</li></ol></section>`;

function sanitizeHtml(html: string): string {
    return renderArticleHtml(parseArticleHtml(html));
}

describe('parseArticleHtml', () => {
    it.each([
        [
            'drops scripts and styles with their content',
            '<p>a<script>b()</script><style>p{}</style></p>',
            '<p>a</p>',
        ],
        ['drops attributes', '<p onclick="b()" style="color:red" id="c">a</p>', '<p>a</p>'],
        [
            'unwraps a link with a scheme that is not allowed',
            '<a href="javascript:b()">a</a>',
            '<p>a</p>',
        ],
        [
            'unwraps a link whose URL exceeds the maximum length',
            `<a href="https://example.org/${'a'.repeat(9000)}">a</a>`,
            '<p>a</p>',
        ],
        [
            'escapes the characters that RFC 3986 forbids',
            '<a href="https://example.org/a|b?c[]=5%#d#e">a</a>',
            '<p><a href="https://example.org/a%7Cb?c%5B%5D=5%25#d%23e">a</a></p>',
        ],
        [
            'removes the characters that XML forbids',
            '<p>a\u0001b\uFFFF\uD800</p>',
            '<p>ab\uFFFD</p>',
        ],
        [
            'moves a style inside the blocks that it wraps',
            '<b><p>a</p><p>b</p></b>',
            '<p><strong>a</strong></p><p><strong>b</strong></p>',
        ],
        [
            'collapses whitespace across elements',
            '<p> a <i> b </i> c </p>',
            '<p>a <em>b </em>c</p>',
        ],
        ['splits paragraphs at two line breaks', 'a<br>b<br> <br>c', '<p>a<br/>b</p><p>c</p>'],
        [
            'drops blocks without visible content',
            '<p>&nbsp;&zwnj;</p><ul><li></li></ul><h2></h2>',
            '',
        ],
        [
            'nests a list that is a sibling of its item',
            '<ul><li>a</li><ul><li>b</li></ul></ul>',
            '<ul><li><p>a</p><ul><li>b</li></ul></li></ul>',
        ],
        [
            'limits rowspan to the remaining rows',
            '<table><tr><td rowspan="9" colspan="2">a</table>',
            '<table><tbody><tr><td colspan="2">a</td></tr></tbody></table>',
        ],
    ])('%s', (_title, html, expectedHtml) => {
        expect(sanitizeHtml(html)).toBe(expectedHtml);
    });

    it('replaces a MathML element that has the wrong child count with mrow', () => {
        expect(sanitizeHtml('<math><mfrac><mi>x</mi></mfrac></math>')).toContain(
            '<mrow><mi>x</mi></mrow>',
        );
    });

    it('unwraps lists below six levels and keeps their text', () => {
        const html = sanitizeHtml('<ul><li>item'.repeat(40));

        expect(html.match(/<ul>/g)).toHaveLength(6);
        expect(html.match(/item/g)).toHaveLength(40);
    });

    it('accepts 512 levels of nesting', () => {
        expect(sanitizeHtml(`${'<div>'.repeat(512)}a`)).toBe('<p>a</p>');
    });

    it('throws NestingLimitError at 513 levels of nesting', () => {
        expect(() => parseArticleHtml('<div>'.repeat(513))).toThrow(NestingLimitError);
    });

    it('keeps only referenced footnotes, numbered from 1', () => {
        expect(parseArticleHtml(FOOTNOTE_HTML).footnotes).toEqual([
            {
                number: 1,
                blocks: [{ type: 'paragraph', children: [{ type: 'text', text: 'Note' }] }],
            },
        ]);
    });
});

describe('renderArticleHtml', () => {
    it('gives an id only to the first reference to a footnote', () => {
        expect(sanitizeHtml(FOOTNOTE_HTML).match(/id="noteref-1"/g)).toHaveLength(1);
    });

    it('writes popup footnotes with back links when epubFootnotes is set', () => {
        const html = renderArticleHtml(parseArticleHtml(FOOTNOTE_HTML), { epubFootnotes: true });

        expect(html).toContain('id="noteref-1" epub:type="noteref"');
        expect(html).toContain(
            '<aside id="note-1" epub:type="footnote"><p><a role="doc-backlink" href="#noteref-1">1.</a> Note</p></aside>',
        );
    });
});
