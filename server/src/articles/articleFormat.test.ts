import fc from 'fast-check';
import { JSDOM } from 'jsdom';
import { describe, expect, it } from 'vitest';
import { parseArticleHtml } from './parseArticleHtml.js';
import { renderArticleHtml } from './renderArticleHtml.js';

const PROPERTY_OPTIONS = { seed: 20270104, numRuns: 300 };
const OUTPUT_TAGS = `a blockquote br caption code em figcaption figure h2 h3 h4 hr img li math mfrac
    mi mrow mtable mtd mtext mtr ol p pre s section strong sub sup table tbody td th tr ul`.split(
    /\s+/,
);
const OTHER_TAGS = 'b div dt form h1 i iframe noscript script span style svg'.split(' ');
const OUTPUT_ATTRIBUTES =
    'alt alttext colspan display height href id role rowspan src start width xmlns'.split(' ');
const ENDNOTES_HTML = '<section role="doc-endnotes"><ol><li id="n">Note</li></ol></section>';

const tagArbitrary = fc.constantFrom(...OUTPUT_TAGS, ...OTHER_TAGS);
const attributesArbitrary = fc.shuffledSubarray([
    'href="https://example.org/a b?c=1&d"',
    'href="javascript:run()"',
    'role="doc-noteref" href="#n"',
    'src="https://example.org/a.png" alt="<&quot;>" width="4" height="3"',
    'src="javascript:run()"',
    'onerror="run()" style="color: red"',
    'display="block" start="3" colspan="2" rowspan="2"',
]);
const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
        'word',
        ' a ',
        ' ',
        '\r\n',
        '&nbsp;',
        '&amp;',
        '\0',
        '\uD800',
        ']]>',
        '<',
        '<br>',
    ),
    tagArbitrary.map((tag) => `</${tag}>`),
);
const { nodes: nodesArbitrary } = fc.letrec<{ nodes: string; element: string }>((tie) => ({
    nodes: fc
        .array(fc.oneof({ maxDepth: 4, depthSize: 'max' }, textArbitrary, tie('element')), {
            minLength: 1,
            maxLength: 5,
        })
        .map((nodes) => nodes.join('')),
    element: fc
        .tuple(tagArbitrary, attributesArbitrary, tie('nodes'))
        .map(([tag, attributes, content]) => `<${tag} ${attributes.join(' ')}>${content}</${tag}>`),
}));
const treeArbitrary = nodesArbitrary.map((html) => parseArticleHtml(html + ENDNOTES_HTML));

const domParser = new new JSDOM().window.DOMParser();

describe('the article format of any HTML', () => {
    it('renders as well-formed XML', () => {
        fc.assert(
            fc.property(treeArbitrary, (tree) => {
                const xml = domParser.parseFromString(
                    `<body>${renderArticleHtml(tree)}</body>`,
                    'application/xml',
                );

                expect(xml.documentElement.tagName).toBe('body');
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('gives a browser only allow-listed elements, attributes and URL schemes', () => {
        fc.assert(
            fc.property(treeArbitrary, (tree) => {
                const elements = JSDOM.fragment(renderArticleHtml(tree)).querySelectorAll('*');

                for (const element of elements) {
                    expect(OUTPUT_TAGS).toContain(element.localName);
                    expect(OUTPUT_ATTRIBUTES).toEqual(
                        expect.arrayContaining(element.getAttributeNames()),
                    );
                    expect(
                        element.getAttribute('href') ?? element.getAttribute('src') ?? '#',
                    ).toMatch(/^(?:https:|#)/);
                }
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('is unchanged by rendering and parsing', () => {
        fc.assert(
            fc.property(treeArbitrary, (tree) => {
                expect(parseArticleHtml(renderArticleHtml(tree))).toEqual(tree);
            }),
            PROPERTY_OPTIONS,
        );
    });
});
