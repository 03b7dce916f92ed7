import { describe, expect, it } from 'vitest';
import { renderArticleHtml } from '../../articles/renderArticleHtml.js';
import { ARTICLE_FORMAT_MARKER } from '../extractionTasks.js';
import { extractFragment } from './extractFragment.js';

const FRAGMENT = { baseUrl: 'https://example.org/post', title: 'Tide Tables' };
const DATA_TABLE =
    '<table><tbody><tr><th>Port</th><th>Range</th></tr><tr><td>Brest</td><td>6 m</td></tr></tbody></table>';

async function convertHtml(html: string): Promise<string> {
    return renderArticleHtml((await extractFragment({ ...FRAGMENT, html })).tree);
}

describe('text', () => {
    it.each([
        ['drops a heading that repeats the title', '<h1>Tide tables</h1><p>a</p>', '<p>a</p>'],
        ['starts headings at level 2', '<h3>a</h3><h5>b</h5>', '<h2>a</h2><h3>b</h3>'],
        [
            'reads a bold first row as the header',
            '<table><tr><td><b>a</b><td><b>b</b><tr><td>c<td>d</table>',
            '<table><tbody><tr><th><strong>a</strong></th><th><strong>b</strong></th></tr><tr><td>c</td><td>d</td></tr></tbody></table>',
        ],
        [
            'writes the marks of a quotation',
            '<p><q>Ebb</q> <q>“Flood”</q></p>',
            '<p>“Ebb” “Flood”</p>',
        ],
        [
            'brackets a ruby reading',
            '<ruby>潮<rp>(</rp><rt>しお</rt><rp>)</rp></ruby>',
            '<p>潮（しお）</p>',
        ],
        [
            'joins lines of Japanese without a space',
            '<p>満ちる。\n  引く</p>',
            '<p>満ちる。引く</p>',
        ],
        ['drops the permalink of a heading', '<h2>Ebb<a href="#ebb">¶</a></h2>', '<h2>Ebb</h2>'],
        [
            'resolves links against baseUrl',
            '<a href="/b?c=1&amp;copy=2">a</a>',
            '<p><a href="https://example.org/b?c=1&amp;copy=2">a</a></p>',
        ],
        [
            'resolves links against a base element',
            '<base href="/archive/"><a href="b">a</a>',
            '<p><a href="https://example.org/archive/b">a</a></p>',
        ],
        [
            'does not normalize HTML that is marked as the article format',
            `${ARTICLE_FORMAT_MARKER}<h3>$x^2$</h3>`,
            '<h3>$x^2$</h3>',
        ],
        [
            'reads emphasis from inline CSS',
            '<b style="font-weight:normal">a <span style="font-weight:700">b</span></b>',
            '<p>a <strong>b</strong></p>',
        ],
        [
            'keeps escaped markup as text',
            '<p>&lt;b&gt; &amp;amp;</p>',
            '<p>&lt;b&gt; &amp;amp;</p>',
        ],
        [
            'replaces a video player with a link',
            '<iframe src="//www.youtube.com/embed/abc?rel=0"></iframe>',
            '<p><a href="https://www.youtube.com/watch?v=abc">Watch on YouTube</a></p>',
        ],
    ])('%s', async (_title, html, expectedHtml) => {
        expect(await convertHtml(html)).toBe(expectedHtml);
    });
});

describe('images', () => {
    it.each([
        '<img src="blank.gif" data-src="b.jpg">',
        '<img src="blank.gif" width="1" height="1" data-src="b.jpg">',
        '<img src="data:image/gif;base64,R0lG" data-srcset="a.jpg 500w, b.jpg 1000w">',
        '<img src="a.jpg" srcset="c.jpg 4000w,b.jpg 1400w,a.jpg 300w">',
        '<img srcset="a.jpg, b.jpg 2x">',
        '<picture><source srcset="a.jpg 500w, b.jpg 1000w"><img src="blank.gif"></picture>',
        '<picture><source media="(max-width: 400px)" srcset="a.jpg"><img src="b.jpg"></picture>',
        '<picture><source data-srcset="b.jpg 1000w"><img data-src="a.jpg"></picture>',
        '<noscript><picture><source srcset="b.jpg 1000w"><img src="a.jpg"></picture></noscript>',
        '<img src="blank.gif"><noscript><img src="b.jpg"></noscript>',
        '<img src="b.jpg"><img src="open.gif" width="1" height="1">',
    ])('reads one image at a useful size from %s', async (html) => {
        expect(await convertHtml(html)).toBe(
            '<figure><img src="https://example.org/b.jpg" alt=""/></figure>',
        );
    });

    it('keeps the commas inside a srcset URL', async () => {
        const html = await convertHtml(
            '<img srcset="/w_400,c_fit/a.jpg 400w, /w_900,c_fit/a.jpg 900w">',
        );

        expect(html).toContain('src="https://example.org/w_900,c_fit/a.jpg"');
    });

    it.each([
        '<div class="wp-caption"><img src="b.jpg"><p class="wp-caption-text">Dawn. Ana Ruiz</p></div>',
        '<figure><div><img src="b.jpg"><span>Ana Ruiz</span></div><div><figcaption>Dawn.</figcaption></div></figure>',
    ])('attaches the caption of %s', async (html) => {
        expect(await convertHtml(html)).toMatch(
            /^<figure><img [^>]+><figcaption>Dawn. Ana Ruiz<\/figcaption><\/figure>$/,
        );
    });

    it('replaces an emoji image with its character', async () => {
        expect(await convertHtml('<p>a <img src="1f642.png" alt="🙂"> b</p>')).toBe(
            '<p>a 🙂 b</p>',
        );
    });

    it('decodes a data: image into embeddedImages', async () => {
        const src = 'data:image/png;base64,AQID';

        const article = await extractFragment({ ...FRAGMENT, html: `<img src="${src}">` });

        expect(article.embeddedImages.get(src)).toEqual(new Uint8Array([1, 2, 3]));
    });

    it.each(['', ARTICLE_FORMAT_MARKER])(
        'drops a stored image after the prefix %j',
        async (prefix) => {
            const article = await extractFragment({
                ...FRAGMENT,
                baseUrl: null,
                html: `${prefix}<img src="/images/4f2a.jpg">`,
            });

            expect(article.tree.blocks).toEqual([]);
        },
    );
});

describe('code', () => {
    it.each([
        '<pre><code>if a:\n    <span class="comment"># b</span></code><button>Copy</button></pre>',
        '<pre><div>if a:</div><div>    # b</div></pre>',
        '<pre><span class="line">if a:</span><span class="line">    # b</span></pre>',
        '<pre>if a:<br>&nbsp; &nbsp; # b</pre>',
        '<pre><span class="lineno">1</span>if a:\n<span class="lineno">2</span>    # b</pre>',
        '<table><tr><td><pre>1\n2</pre></td><td><pre>if a:\n    # b</pre></td></tr></table>',
    ])('keeps the lines and indentation of %j', async (html) => {
        expect(await convertHtml(html)).toBe('<pre><code>if a:\n    # b</code></pre>');
    });

    it.each([
        '<div><span>js</span></div><pre class="brush: js">a</pre>',
        '<div class="language-js"><span>js</span><pre>a</pre></div>',
        '<div>JS<button>Copy</button></div><div><pre><code class="language-js">a</code></pre></div>',
    ])('omits the language label of %s', async (html) => {
        expect(await convertHtml(html)).toBe('<pre><code>a</code></pre>');
    });

    it('keeps the file name above a block', async () => {
        const html = await convertHtml('<div>main.js</div><pre class="language-js">a</pre>');

        expect(html).toBe('<p>main.js</p><pre><code>a</code></pre>');
    });
});

describe('tables', () => {
    it('unwraps only the layout table around a data table', async () => {
        const html = await convertHtml(
            `<table><tr><td>Today</td></tr><tr><td>${DATA_TABLE}</td></tr></table>`,
        );

        expect(html).toBe(`<p>Today</p>${DATA_TABLE}`);
    });

    it('joins a bullet cell and its text cell', async () => {
        expect(await convertHtml('<table><tr><td>•</td><td>Ebb</td></tr></table>')).toBe(
            '<p>• Ebb</p>',
        );
    });
});

describe('math', () => {
    it.each([
        '<span class="katex"><span class="katex-mathml"><math><semantics><msup><mi>x</mi><mn>2</mn></msup><annotation encoding="application/x-tex">x^2</annotation></semantics></math></span><span class="katex-html">x2</span></span>',
        '<span class="mwe-math-element"><span style="display: none"><math alttext="x^2"><msup><mi>x</mi><mn>2</mn></msup></math></span><img src="x.svg"></span>',
        '<span class="MathJax_Preview">x2</span><script type="math/tex">x^2</script>',
        '<img class="latex" src="x.png" alt="x^2">',
        '\\(x^2\\)',
        '$x^2$',
    ])('reads one expression from %s', async (html) => {
        expect(await convertHtml(`<p>Let ${html} grow</p>`)).toMatch(
            /^<p>Let <math [^>]*alttext="x\^2"><msup><mi>x<\/mi><mn>2<\/mn><\/msup><\/math> grow<\/p>$/,
        );
    });

    it('reads double dollar signs as a math block', async () => {
        expect(await convertHtml('<p>$$\\frac{a}{b} &lt; 1$$</p>')).toMatch(
            /^<math [^>]*display="block".*<mfrac>.*<mo>&lt;/,
        );
    });

    it('keeps prices as text', async () => {
        const html = '<p>From $5 to $10, or US$4/CA$6. Rated $$ or $$$.</p>';

        expect(await convertHtml(html)).toBe(html);
    });

    it('keeps invalid TeX as code', async () => {
        expect(await convertHtml('<p>\\(\\undefined{x}\\)</p>')).toBe(
            '<p><code>\\undefined{x}</code></p>',
        );
    });
});

describe('footnotes', () => {
    it.each([
        '<p>Ebb<sup id="r"><a href="#n">1</a></sup></p><hr><ol><li id="n"><p>Low water. <a href="#r">↩</a></p></li></ol>',
        '<p>Ebb<a id="r" href="/post#footnote-1">1</a></p><div><a id="footnote-1" href="/post#r">1</a><div><p>Low water.</p></div></div>',
        '<p>Ebb<a name="_ftnref1" href="#_ftn1">[1]</a></p><p><a name="_ftn1" href="#_ftnref1">[1]</a> Low water.</p>',
        '<p>Ebb[<a href="#n">4</a>]</p><p id="n">4. Low water.</p>',
        '<p>Ebb<a role="doc-noteref" href="#fn:1">1</a></p><div role="doc-endnotes"><ol><li id="fn:1">Low water.</li></ol></div>',
        '<p>Ebb<span id="footnote-anchor-1">1</span></p><div><span id="footnote-1">1</span><div><p>Low water.</p></div></div>',
        '<p>Ebb<a id="footnote-anchor-1" href="https://example.com/r/1">1</a></p><div><a id="footnote-1" href="https://example.com/r/2">1</a><p>Low water.</p></div>',
        '<p>Ebb<span class="sidenote">Low water.</span></p>',
    ])('reads one footnote from %s', async (html) => {
        expect(await convertHtml(html)).toBe(
            '<p>Ebb<a role="doc-noteref" href="#note-1" id="noteref-1">1</a></p>' +
                '<section role="doc-endnotes"><ol><li id="note-1"><p>Low water.</p></li></ol></section>',
        );
    });

    it('leaves notes that share a paragraph in the text', async () => {
        const html = await convertHtml(
            '<p>a<a href="#n1">[1]</a> b<a href="#n2">[2]</a></p><p><a name="n1"></a>[1] Ebb<br><a name="n2"></a>[2] Flood</p>',
        );

        expect(html).toBe('<p>a[1] b[2]</p><p>[1] Ebb<br/>[2] Flood</p>');
    });
});
