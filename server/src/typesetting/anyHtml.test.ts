import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createIssueArticle, createIssueContent, normalizeHtml } from '../../test/sampleIssue.js';
import { buildEpub, createTemporaryDirectory, writePhoto } from '../../test/typesetIssue.js';
import { typesetPdf } from './pdf/typesetPdf.js';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 12 };
const HTML_TAGS = 'p h2 h4 blockquote ul ol li pre figure figcaption b em code sub sup s a'.split(
    ' ',
);
const MATH_TAGS =
    'mrow msqrt mroot mfrac msub msup msubsup mover munder munderover mphantom mfenced mspace'.split(
        ' ',
    );

const textArbitrary = fc.oneof(
    fc.lorem({ maxCount: 30 }),
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
        '#set page() $x$ ]',
        'مرحبا',
        '中文',
        '👨‍👩‍👧',
        'W'.repeat(80),
        '&nbsp;',
        '\u202E',
        '\u0301',
        '\uFE0F',
        '(',
        '|',
        '^',
        '′',
        '=',
        '⏟',
        'x',
        '',
    ),
);
const attributeArbitrary = fc.constantFrom(
    '',
    'href="https://example.org/a b"',
    'start="-3"',
    'start="0"',
    'start="99999999999999999999"',
    'colspan="3"',
    'colspan="900"',
    'rowspan="2"',
    'mathvariant="bold"',
    'linethickness="0"',
    'width=".5em"',
    'display="block"',
);
const leafArbitrary = fc.constantFrom(
    '<br>',
    '<hr>',
    '<img src="/images/photo">',
    '<img src="/images/missing">',
    '<a href="#note-1" role="doc-noteref">1</a>',
);

function createElement(tags: string[], child: fc.Arbitrary<string>): fc.Arbitrary<string> {
    return fc
        .tuple(fc.constantFrom(...tags), attributeArbitrary, fc.array(child, { maxLength: 3 }))
        .map(([tag, attribute, children]) => `<${tag} ${attribute}>${children.join('')}</${tag}>`);
}

const { node: nodeArbitrary } = fc.letrec<{ node: string; math: string }>((tie) => ({
    math: fc.oneof(
        { maxDepth: 3 },
        createElement(['mi', 'mo', 'mn', 'mtext'], textArbitrary),
        createElement(MATH_TAGS, tie('math')),
        createElement(['mtable'], createElement(['mtr'], createElement(['mtd'], tie('math')))),
    ),
    node: fc.oneof(
        { maxDepth: 6, depthSize: 'large' },
        textArbitrary,
        leafArbitrary,
        { arbitrary: createElement(HTML_TAGS, tie('node')), weight: 4 },
        createElement(['math'], tie('math')),
        createElement(['table'], createElement(['tr'], createElement(['td', 'th'], tie('node')))),
    ),
}));

const articlesArbitrary = fc.array(
    fc.tuple(textArbitrary, fc.array(nodeArbitrary), nodeArbitrary).map(([title, nodes, note]) => {
        const notes = `<section role="doc-endnotes"><ol><li id="note-1">${note}</li></ol></section>`;
        return createIssueArticle({
            title,
            author: title,
            html: normalizeHtml(nodes.join('') + notes),
        });
    }),
    { minLength: 1, maxLength: 10 },
);

describe('any HTML in the article format', () => {
    it('typesets as a PDF without fallback', async () => {
        const outputDirectory = await createTemporaryDirectory();
        const imagePathsBySrc = { '/images/photo': await writePhoto() };

        const property = fc.asyncProperty(articlesArbitrary, async (issueArticles) => {
            const content = createIssueContent(issueArticles, { imagePathsBySrc });
            const { fallbackErrors } = await typesetPdf({ content, outputDirectory });
            expect(fallbackErrors).toEqual([]);
        });

        await fc.assert(property, PROPERTY_OPTIONS);
    });

    it('typesets as well-formed EPUB pages', async () => {
        const property = fc.asyncProperty(articlesArbitrary, async (issueArticles) => {
            const epub = await buildEpub(createIssueContent(issueArticles));
            for (const index of issueArticles.keys()) {
                expect(() => epub.readXml(`section-1-article-${index + 1}.xhtml`)).not.toThrow();
            }
        });

        await fc.assert(property, PROPERTY_OPTIONS);
    });
});
