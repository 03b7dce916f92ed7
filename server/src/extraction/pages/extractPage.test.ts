import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import {
    createLinks,
    createProse,
    extractArticle,
    extractHtml,
    runExtraction,
    SENTENCE,
} from '../../../test/samplePage.js';
import { renderArticleHtml } from '../../articles/renderArticleHtml.js';

const OPENING = createProse('Opening');
const ENDING = createProse('Ending');

describe('content selection', () => {
    it('drops the page around the article', async () => {
        const html =
            await extractHtml(`<title>Tide Tables</title><header><nav>${createLinks(5)}</nav></header>
            <main><article><h1>Tide Tables</h1><p>By Ana Ruiz, 4 January 2027</p>${OPENING}</article>
            <div id="comments">${createProse('Comment')}</div></main><footer>${SENTENCE}</footer>`);

        expect(html).toBe(OPENING);
    });

    it.each([
        [
            'a share bar',
            '<div class="post__shareBar"><a href="https://social.example">Post this</a></div>',
        ],
        ['a sign-up box', `<form><p>${SENTENCE}</p><input type="email"></form>`],
        ['a sign-up sentence', '<p>Sign up for our weekly newsletter.</p>'],
        ['related links and their label', `<h3>Lesen Sie auch</h3>${createLinks(3)}`],
        ['a cross reference', '<p>Read more: <a href="/storms">Storms</a></p>'],
        ['an advertisement label', '<p>Advertisement</p>'],
        [
            'a table of contents',
            '<ul><li><a href="#a">Ebb</a></li><li><a href="#b">Flood</a></li></ul>',
        ],
        ['a pull quote', `<aside><p>${SENTENCE}</p></aside>`],
        ['a copy in noscript', `<noscript>${OPENING}</noscript>`],
    ])('drops %s inside the article', async (_title, clutter) => {
        expect(await extractHtml(`<article>${OPENING}${clutter}${ENDING}</article>`)).toBe(
            OPENING + ENDING,
        );
    });

    it.each([
        [
            'a heading whose names resemble clutter',
            '<h2 class="header-anchor" id="social-life">Social life</h2>',
            '<h2>Social life</h2>',
        ],
        [
            'the heading of an accordion',
            '<h2><button>Why two tides?</button></h2>',
            '<h2>Why two tides?</h2>',
        ],
        [
            'highlighted comments and indentation',
            '<pre>f()\n  <span class="comment">// ebb</span></pre>',
            '<pre><code>f()\n  // ebb</code></pre>',
        ],
        [
            'an image in a media wrapper',
            '<div class="media"><img src="/a.jpg" alt="Pier"></div>',
            '<figure><img src="https://coastnews.example/a.jpg" alt="Pier"/></figure>',
        ],
        [
            'links to other sites',
            '<ul><li><a href="https://example.org/">Data</a></li></ul>',
            '<ul><li><a href="https://example.org/">Data</a></li></ul>',
        ],
        [
            'an aside of prose',
            `<aside>${createProse('Aside', 1)}</aside>`,
            `<blockquote>${createProse('Aside', 1)}</blockquote>`,
        ],
        [
            'an embedded post',
            '<div class="social-embed"><blockquote class="post">High water!</blockquote></div>',
            '<blockquote><p>High water!</p></blockquote>',
        ],
    ])('keeps %s', async (_title, content, expectedHtml) => {
        expect(await extractHtml(`<article>${OPENING}${content}${ENDING}</article>`)).toBe(
            OPENING + expectedHtml + ENDING,
        );
    });

    it('keeps an introduction that is outside the wrapper of the text', async () => {
        const [introduction, body] = [createProse('Introduction', 2), createProse('Body', 30)];

        const html = await extractHtml(
            `<article><h1>Tides</h1><div><div>${introduction}</div></div><div><div>${body}</div><div></div></div></article>`,
        );

        expect(html).toBe(introduction + body);
    });

    it('keeps an article whose wrapper is named like clutter', async () => {
        expect(await extractHtml(`<div class="newsletter">${OPENING}</div>`)).toBe(OPENING);
    });

    it('reads a segment that React streams as hidden', async () => {
        expect(await extractHtml(`<p>Loading</p><div hidden id="S:0">${OPENING}</div>`)).toBe(
            OPENING,
        );
    });

    it('reads past a script tag inside an attribute value', async () => {
        expect(
            await extractHtml(`<meta name="description" content="On <script> tags">${OPENING}`),
        ).toBe(OPENING);
    });

    it('opens with the header image that the page declares as its preview', async () => {
        const html = await extractHtml(`<meta property="og:image" content="/harbour-dawn.jpg">
            <article><header><h1>Tides</h1><img src="/harbour-dawn-900x600.jpg"></header><div>${OPENING}</div></article>`);

        expect(html).toBe(
            `<figure><img src="https://coastnews.example/harbour-dawn-900x600.jpg" alt=""/></figure>${OPENING}`,
        );
    });

    it('keeps footnotes that are outside the article element', async () => {
        const html = await extractHtml(
            `<article>${OPENING}<p>It turns.<sup><a href="#n">1</a></sup></p></article><footer><p id="n">Twice a day.</p></footer>`,
        );

        expect(html).toContain('<li id="note-1"><p>Twice a day.</p></li>');
    });
});

describe('metadata', () => {
    it('reads the declared author, site, date and preview image', async () => {
        const article =
            await extractArticle(`<meta name="author" content="By Ana Ruiz | Staff writer">
            <meta property="og:site_name" content="Coast News"><meta property="og:image" content="/a.jpg">
            <meta property="article:published_time" content="2027-01-04T13:00:00Z">${OPENING}`);

        expect(article).toMatchObject({
            author: 'Ana Ruiz',
            siteName: 'Coast News',
            publishedAt: new Date('2027-01-04T13:00:00Z'),
            leadImageUrl: 'https://coastnews.example/a.jpg',
        });
    });

    it.each([
        ['<title>Tide Tables - Coast News</title>', 'Tide Tables'],
        ['<title>Blog: Tide Tables</title><h1>Tide Tables</h1>', 'Tide Tables'],
        ['<title>Coast News | Tide Tables</title>', 'Tide Tables'],
        ['<title>Tide Tables</title><h1>Tide<br>Tables</h1>', 'Tide Tables'],
        [
            '<title>Ebb | The Harbour Manual</title><h1>The Harbour Manual</h1>',
            'Ebb | The Harbour Manual',
        ],
        ['<title>Coast News</title><h1>Tide Tables</h1>', 'Tide Tables'],
        ['<meta property="og:title" content="D&amp;D &lt;5e&gt;">', 'D&D <5e>'],
    ])('reads the title of %s', async (head, expectedTitle) => {
        expect((await extractArticle(head + OPENING)).title).toBe(expectedTitle);
    });

    it.each([
        ['', null],
        ['en_US', 'en-US'],
        ['zh-hant', 'zh-Hant'],
        ['{{lang}}', null],
    ])('normalizes lang="%s" to %s', async (lang, expectedLanguage) => {
        expect((await extractArticle(`<html lang="${lang}">${OPENING}`)).language).toBe(
            expectedLanguage,
        );
    });
});

describe('decoding', () => {
    it.each([
        ['windows-1252', 'text/html; charset=iso-8859-1', '', '“Café” for 5 €'],
        ['shift_jis', 'text/html', '<meta charset="shift_jis">', '潮の満ち引き'],
        ['utf-8', 'text/html', '', 'Łódź'],
    ])('decodes %s served as %s', async (encoding, contentType, head, title) => {
        const bytes = iconv.encode(`${head}<title>${title}</title>${OPENING}`, encoding);

        expect((await extractArticle(bytes, contentType)).title).toBe(title);
    });

    it('reads text/plain as text', async () => {
        const article = await extractArticle(`<b> ${SENTENCE.repeat(10)}`, 'text/plain');

        expect(renderArticleHtml(article.tree)).toContain('<p>&lt;b&gt; The harbour');
    });
});

describe('failures', () => {
    it('accepts 150 words', async () => {
        expect((await extractArticle(`<p>${'tide '.repeat(150)}</p>`)).wordCount).toBe(150);
    });

    it.each([
        ['149 words', `<p>${'tide '.repeat(149)}</p>`, 'no_article'],
        ['an empty response', '', 'no_article'],
        ['a frameset', '<frameset><frame src="a.html"></frameset>', 'no_article'],
        ['a front page', `<p>Latest</p>${createLinks(40)}`, 'no_article'],
        ['a cookie notice', `<div id="cookie-consent">${OPENING}</div>`, 'no_article'],
        ['5,000 nested elements', '<div>'.repeat(5000), 'too_deeply_nested'],
        ['100,001 elements', '<br>'.repeat(100_001), 'too_large'],
        ['5,000,001 characters', 'a'.repeat(5_000_001), 'too_large'],
        ['binary content', '\u0000\u0001\u0002\u0003', 'unsupported_type'],
    ])('refuses %s', async (_title, html, cause) => {
        expect(await runExtraction(html)).toEqual({ ok: false, cause });
    });

    it('refuses a content type that is not a document', async () => {
        expect(await runExtraction(OPENING, 'video/mp4')).toEqual({
            ok: false,
            cause: 'unsupported_type',
        });
    });
});
