import { describe, expect, it } from 'vitest';
import { createProse, extractArticle, extractHtml, SENTENCE } from '../../../test/samplePage.js';

const MARKER = 'Slack water';
const MARKED_PROSE = createProse(MARKER, 1);
const OPENING = createProse('Opening', 12);
const ENDING = createProse('Ending', 2);
const LONG_PROSE = createProse('Body', 25);
const IMAGE = '<img src="/harbour-dawn.jpg">';
const PREVIEW_IMAGE = '<meta property="og:image" content="/harbour-dawn.jpg">';
const TIME = '<time datetime="2026-05-04">4 May 2026</time>';

function createJsonLd(articleBody: string): string {
    const graph = { '@graph': [{ '@type': 'NewsArticle', articleBody }] };
    return `<script type="application/ld+json">${JSON.stringify(graph)}</script>`;
}

describe('text that resembles clutter', () => {
    it.each([
        ['a sidebar of prose', `<div class="sidebar"><div>${MARKER}. ${SENTENCE}</div></div>`],
        ['an aside below a heading', `<h2>Ebb</h2><aside>${MARKER}. ${SENTENCE}</aside>`],
        [
            'a section with a slug as its id',
            `<div class="section" id="cookies">${MARKED_PROSE}</div>`,
        ],
        [
            'the label of a checkbox',
            `<ul><li><label><input type="checkbox">${MARKER}</label></li></ul>`,
        ],
        ['collapsed details', `<details><div style="display:none">${MARKED_PROSE}</div></details>`],
        [
            'a linked heading above a picture',
            `<h2><a href="/a">${MARKER}</a></h2><img src="/a.jpg"><p>$40</p>`,
        ],
        [
            'an annotated list of internal links',
            `<ul><li><a href="/a">${MARKER} at the old pier</a> (1921)</li></ul>`,
        ],
        [
            'internal links in a data table',
            `<table><tr><th>Port</th><td>Brest</td></tr><tr><th>Tides</th><td><div>${`<a href="/a">${MARKER}</a>`.repeat(3)}</div></td></tr></table>`,
        ],
        [
            'a list of protocol-relative external links',
            `<div><ul>${`<li><a href="//ports.example/a">${MARKER}</a></li>`.repeat(3)}</ul></div>`,
        ],
    ])('keeps %s', async (_title, content) => {
        const html = await extractHtml(`<article>${OPENING}${content}${ENDING}</article>`);

        expect(html).toContain(MARKER);
    });

    it.each([
        ['a short sign-off', `<div>${MARKER}</div>`],
        [
            'a recipe card',
            `<div class="card"><h3>Ingredients</h3><ul><li>${MARKER}</li></ul></div>`,
        ],
        [
            'a recipe card with linked ingredients',
            `<div><ul>${`<li>1 cup <a href="/a">${MARKER} from the bay</a></li>`.repeat(3)}</ul><ol><li>Boil it.</li></ol></div>`,
        ],
        ['a section about comments', `<h2>Comments</h2>${MARKED_PROSE}`],
    ])('keeps %s at the end', async (_title, content) => {
        expect(await extractHtml(`<article>${OPENING}${content}</article>`)).toContain(MARKER);
    });

    it('keeps a salutation at the start', async () => {
        const content = `<p>Dear readers</p>${OPENING}`;

        expect(await extractHtml(content)).toBe(content);
    });

    it('keeps paragraphs that share a class that names clutter', async () => {
        const paragraphs = OPENING.replaceAll('<p>', '<p class="subscription-only">');

        expect(await extractHtml(paragraphs + ENDING)).toBe(OPENING + ENDING);
    });
});

describe('kinds of article', () => {
    it.each([
        ['an interview', '<div class="author">Ana Ruiz</div>', 'Ana Ruiz'],
        ['a liveblog', '<time class="timestamp">14:05</time>', '14:05'],
    ])('keeps the label of each entry of %s, in bold', async (_title, label, text) => {
        const entries = ['One', 'Two', 'Three'].map((name) => createProse(name, 2));

        const html = await extractHtml(
            `<article>${entries.map((entry) => `<div>${label}${entry}</div>`).join('')}</article>`,
        );

        expect(html).toBe(
            entries.map((entry) => `<p><strong>${text}</strong></p>${entry}`).join(''),
        );
    });

    it.each([
        [
            'the lines of a stanza',
            '<div><div>Ebb</div><div>Flood</div></div>',
            '<p>Ebb<br/>Flood</p>',
        ],
        [
            'a short warning in documentation',
            '<div class="admonition"><p>Mind the step.</p></div>',
            '<blockquote><p>Mind the step.</p></blockquote>',
        ],
        [
            'a heading above code that resembles a label',
            '<h2>Comments</h2><pre># ebb</pre><h2>Flood</h2>',
            '<h2>Comments</h2><pre><code># ebb</code></pre><h2>Flood</h2>',
        ],
        [
            'the credit of a photo',
            '<figure><img src="/a.jpg"><figcaption><span class="credit">Ana</span></figcaption></figure>',
            '<figure><img src="https://coastnews.example/a.jpg" alt=""/><figcaption>Ana</figcaption></figure>',
        ],
    ])('reads %s', async (_title, content, expectedHtml) => {
        const html = await extractHtml(`<article>${OPENING}${content}${ENDING}</article>`);

        expect(html).toBe(OPENING + expectedHtml + ENDING);
    });
});

describe('content outside the wrapper with the headline', () => {
    const wrapper = `<div><h1>Tides</h1>${OPENING}</div>`;

    it('supplies the author', async () => {
        const article = await extractArticle(`${wrapper}<div><a rel="author">Ana Ruiz</a></div>`);

        expect(article.author).toBe('Ana Ruiz');
    });

    it('supplies the opening image', async () => {
        const html = await extractHtml(`${PREVIEW_IMAGE}<div>${IMAGE}</div>${wrapper}`);

        expect(html).toContain('harbour-dawn.jpg');
    });

    it('supplies the caption of the opening image', async () => {
        const html = await extractHtml(
            `${PREVIEW_IMAGE}<div class="wp-caption">${IMAGE}<p class="wp-caption-text">${MARKER}</p></div>${wrapper}`,
        );

        expect(html).toContain(`<figcaption>${MARKER}</figcaption>`);
    });

    it('supplies an opening image that follows it in the same <article>', async () => {
        const html = await extractHtml(`${PREVIEW_IMAGE}<article>${wrapper}${IMAGE}</article>`);

        expect(html).toContain('harbour-dawn.jpg');
    });

    it('is kept when it continues the text', async () => {
        const continuation = createProse('Continuation', 8);

        expect(await extractHtml(`${wrapper}<div>${continuation}</div>`)).toContain(continuation);
    });
});

describe('an article beside much longer text with a headline', () => {
    const longText = `<h1>Other</h1>${createProse('Other', 200)}`;

    it.each([
        ['comments', `<section id="comments">${longText}</section>`],
        ['a hidden dialog', `<div style="display:none">${longText}</div>`],
    ])('is selected instead of %s', async (_title, sibling) => {
        const html = await extractHtml(
            `<title>Ebb</title><article><h1>Ebb</h1>${OPENING}</article>${sibling}`,
        );

        expect(html).toBe(OPENING);
    });

    it('is selected without a headline of its own', async () => {
        const html = await extractHtml(`<div>${OPENING}</div><div id="comments">${longText}</div>`);

        expect(html).toBe(OPENING);
    });
});

describe('links that resemble a menu', () => {
    it('supply the authors', async () => {
        const byline =
            '<a href="/a">Ana Ruiz</a>, <a href="/b">Ben Okafor</a>, <a href="/c">Chen Wei</a>';

        const article = await extractArticle(
            `<div class="byline">${byline}</div><div>${OPENING}</div>`,
        );

        expect(article.author).toBe('Ana Ruiz, Ben Okafor, Chen Wei');
    });

    it('supply the footnotes', async () => {
        const numbers = [1, 2, 3];
        const references = numbers.map((number) => `<a href="#fn${number}">${number}</a>`);
        const notes = numbers.map(
            (number) => `<li id="fn${number}"><a href="/a">${MARKER}</a></li>`,
        );

        const html = await extractHtml(
            `<article>${OPENING}<p>Ebb.${references.join('')}</p></article><div><ol>${notes.join('')}</ol></div>`,
        );

        expect(html).toContain(MARKER);
    });
});

describe('the publication date', () => {
    it.each([
        [
            'in the footer',
            `<article><div><h1>Ebb</h1>${OPENING}</div><footer>${TIME}</footer></article>`,
        ],
        [
            'among category links',
            `<article><div><a href="/a">${TIME}</a> <a href="/b">Ports</a> <a href="/c">Maps</a></div><div>${OPENING}</div></article>`,
        ],
        [
            'in an empty element',
            `<div itemprop="datePublished" content="2026-05-04"></div>${OPENING}`,
        ],
        [
            'in a header outside the <article>',
            `<title>Ebb</title><header><h1>Ebb</h1>${TIME}</header><article>${OPENING}</article>`,
        ],
    ])('is read %s', async (_title, html) => {
        expect((await extractArticle(html)).publishedAt).toEqual(new Date('2026-05-04'));
    });
});

describe('text in several wrappers', () => {
    it.each(['div', 'article'])('keeps a short <%s> section beside a long one', async (tag) => {
        const sections = [`<h2>Ebb</h2>${OPENING}`, `<h2>Flood</h2>${MARKED_PROSE}`];
        const wrappers = sections.map(
            (section, index) => `<${tag} class="row row-${index}"><div>${section}</div></${tag}>`,
        );

        const html = await extractHtml(`<main>${wrappers.join('')}</main>`);

        expect(html).toBe(sections.join(''));
    });

    it.each([
        [
            'a short last part',
            `<div class="text"><h1>Ebb</h1>${LONG_PROSE}</div><div class="text">${MARKED_PROSE}</div>`,
        ],
        [
            'an introduction before a section with an <h1>',
            `<h1>Ebb</h1>${MARKED_PROSE}<section><h1>Flood</h1>${LONG_PROSE}</section>`,
        ],
        ['an introduction before <main>', `<h1>Ebb</h1>${MARKED_PROSE}<main>${LONG_PROSE}</main>`],
        [
            'unlinked footnotes',
            `<div>${LONG_PROSE}</div><ol class="footnotes"><li>${MARKER}</li></ol>`,
        ],
    ])('keeps %s', async (_title, content) => {
        expect(await extractHtml(`<article>${content}</article>`)).toContain(MARKER);
    });

    it('keeps a poem of short lines beside a paragraph of prose', async () => {
        const lines = Array.from({ length: 40 }, (_, index) => `wave ${index} comes in grey`);

        const html = await extractHtml(
            `<div>${lines.join('<br>')}</div><div><p>${SENTENCE}</p></div>`,
        );

        expect(html).toContain(lines.join('<br/>'));
    });
});

describe('JSON-LD articleBody', () => {
    it.each([
        ['HTML', OPENING],
        ['plain text', OPENING.replaceAll('<p>', '').replaceAll('</p>', '\n\n')],
    ])('is read as %s when the page shows no text', async (_title, articleBody) => {
        expect(await extractHtml(`${createJsonLd(articleBody)}<div id="app"></div>`)).toBe(OPENING);
    });

    it('is read after a script with malformed JSON', async () => {
        const scripts = `<script type="application/ld+json">{</script>${createJsonLd(OPENING)}`;

        expect(await extractHtml(scripts)).toBe(OPENING);
    });

    it('is ignored when the page shows an article', async () => {
        expect(await extractHtml(createJsonLd(createProse('Declared')) + OPENING)).toBe(OPENING);
    });
});
