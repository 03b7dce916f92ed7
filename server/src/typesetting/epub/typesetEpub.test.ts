import { strFromU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import {
    createIssueArticle,
    createIssueContent,
    createSampleIssue,
} from '../../../test/sampleIssue.js';
import {
    buildArticleEpub,
    buildEpub,
    createTemporaryDirectory,
    listAttributes,
    readEpub,
    writePhoto,
} from '../../../test/typesetIssue.js';
import { typesetTestPage } from './typesetTestPage.js';

const FIRST_ARTICLE = 'section-1-article-1.xhtml';

async function buildSampleEpub(): ReturnType<typeof buildEpub> {
    return buildEpub(await createSampleIssue(await createTemporaryDirectory()));
}

describe('typesetEpub', () => {
    it('orders the spine as cover, contents, then a divider before the articles of each section', async () => {
        const epub = await buildSampleEpub();

        expect(listAttributes(epub.readXml('package.opf'), 'itemref', 'idref')).toEqual([
            'cover.xhtml',
            'contents.xhtml',
            'section-1.xhtml',
            'section-1-article-1.xhtml',
            'section-1-article-2.xhtml',
            'section-2.xhtml',
            'section-2-article-1.xhtml',
        ]);
    });

    it('lists each article with its minutes in the contents', async () => {
        const epub = await buildArticleEpub({ title: 'Tides', author: 'Ada Marsh', minutes: 7 });

        const entry = epub.readXml('contents.xhtml').querySelector('.entry');
        expect(entry?.textContent).toContain('Tides\nAda Marsh · 7 min');
    });

    it('ends an article with its original address', async () => {
        const epub = await buildArticleEpub({ url: 'https://example.org/a?b=1&c=2' });

        const link = epub.readXml(FIRST_ARTICLE).querySelector('.ending a');
        expect(link?.textContent).toBe('https://example.org/a?b=1&c=2');
    });

    it.each([
        ['D&D <5e>', 'D&D <5e>'],
        ['Null\u0000 byte\nand newline', 'Null byte and newline'],
        [' ', 'Untitled'],
    ])('prints the title %j as %j', async (title, expectedTitle) => {
        const epub = await buildArticleEpub({ title });

        expect(epub.readXml(FIRST_ARTICLE).querySelector('h1')?.textContent).toBe(expectedTitle);
    });

    it('prints markup characters in the text unchanged', async () => {
        const epub = await buildArticleEpub({ html: '<p>#set page() $x$ ]</p>' });

        const paragraph = epub.readXml(FIRST_ARTICLE).querySelector('body > p');
        expect(paragraph?.textContent).toBe('#set page() $x$ ]');
    });

    it.each([
        ['<p><strong>Why two tides?</strong></p>', 'bold-heading'],
        ['<p>Ebb<br/>Flood</p>', 'line-group'],
    ])('gives %s the class %s', async (html, expectedClass) => {
        const epub = await buildArticleEpub({ html });

        expect(epub.readXml(FIRST_ARTICLE).querySelector('body > p')?.className).toBe(
            expectedClass,
        );
    });

    it('sets the direction of a right-to-left article that declares no language', async () => {
        const epub = await buildArticleEpub({ language: null, html: '<p>שלום עולם</p>' });

        expect(listAttributes(epub.readXml(FIRST_ARTICLE), 'html', 'dir')).toEqual(['rtl']);
    });

    it('replaces an image whose file is missing with its alt text', async () => {
        const article = createIssueArticle({ html: '<img src="/images/a" alt="A harbour">' });
        const imagePathsBySrc = { '/images/a': `${await createTemporaryDirectory()}/a.jpg` };

        const epub = await buildEpub(createIssueContent([article], { imagePathsBySrc }));

        expect(epub.readXml(FIRST_ARTICLE).querySelector('body > p')?.textContent).toBe(
            'A harbour',
        );
    });

    it('takes the media type of an image from its bytes', async () => {
        const article = createIssueArticle({ html: '<img src="/images/a">' });
        const imagePathsBySrc = { '/images/a': await writePhoto('misnamed.png') };

        const epub = await buildEpub(createIssueContent([article], { imagePathsBySrc }));

        const manifest = epub.readXml('package.opf');
        expect(listAttributes(manifest, 'item[href*="image"]', 'media-type')).toEqual([
            'image/jpeg',
        ]);
    });

    it('falls back to plain paragraphs for HTML that cannot be parsed', async () => {
        const epub = await buildArticleEpub({ html: `${'<blockquote>'.repeat(600)}Deep text` });

        expect(epub.readXml(FIRST_ARTICLE).querySelector('body > p')?.textContent).toBe(
            'Deep text',
        );
    });
});

describe('Send to Kindle rules', () => {
    it('names the file with the number and date, in ASCII', async () => {
        const epub = await buildArticleEpub({});

        expect(epub.fileName).toBe('Inkfold 12 - 9 Jan 2027.epub');
    });

    it('stores mimetype first and uncompressed', async () => {
        const epub = await buildArticleEpub({});

        expect(epub.bytes.toString('ascii', 30, 58)).toBe('mimetypeapplication/epub+zip');
    });

    it('lists exactly the files of the archive in the manifest', async () => {
        const epub = await buildSampleEpub();

        const hrefs = listAttributes(epub.readXml('package.opf'), 'item', 'href');
        expect(Object.keys(epub.files)).toEqual([
            'mimetype',
            'META-INF/container.xml',
            'EPUB/package.opf',
            ...hrefs.map((href) => `EPUB/${href}`),
        ]);
    });

    it('writes every page as well-formed XHTML', async () => {
        const epub = await buildSampleEpub();

        const names = listAttributes(epub.readXml('package.opf'), '[href$=".xhtml"]', 'href');
        const namespaces = names.map((name) => epub.readXml(name).documentElement.namespaceURI);
        expect(new Set(namespaces)).toEqual(new Set(['http://www.w3.org/1999/xhtml']));
    });

    it('declares the encoding of a page', async () => {
        const epub = await buildArticleEpub({});

        const page = strFromU8(epub.files[`EPUB/${FIRST_ARTICLE}`] ?? new Uint8Array());
        expect(page).toMatch(/^<\?xml version="1.0" encoding="UTF-8"\?>/);
    });

    it.each([
        [null, 'en'],
        ['', 'en'],
        ['en_US', 'en-US'],
        ['zh-hant-tw', 'zh-Hant-TW'],
        ['english', 'en'],
        ['und', 'en'],
    ])('declares the language %j as %j', async (language, expectedTag) => {
        const epub = await buildArticleEpub({ language });

        const [element] = epub.readXml('package.opf').getElementsByTagName('dc:language');
        expect(element?.textContent).toBe(expectedTag);
    });

    it.each([
        ['nav.xhtml', 'a', 'href'],
        ['toc.ncx', 'content', 'src'],
    ])('links every page of the spine from %s', async (name, selector, attributeName) => {
        const epub = await buildSampleEpub();

        const spine = listAttributes(epub.readXml('package.opf'), 'itemref', 'idref');
        expect(listAttributes(epub.readXml(name), selector, attributeName)).toEqual(spine);
    });

    it('declares the cover image in both the EPUB 2 and the EPUB 3 way', async () => {
        const epub = await buildArticleEpub({});

        const packageDocument = epub.readXml('package.opf');
        expect(listAttributes(packageDocument, '[name="cover"]', 'content')).toEqual(['cover.jpg']);
        expect(listAttributes(packageDocument, '[properties="cover-image"]', 'id')).toEqual([
            'cover.jpg',
        ]);
    });

    it('declares MathML only on the pages that contain it', async () => {
        const epub = await buildSampleEpub();

        const names = listAttributes(epub.readXml('package.opf'), '[properties="mathml"]', 'href');
        expect(names).toEqual(['section-2-article-1.xhtml']);
    });
});

describe('typesetTestPage', () => {
    it('returns an EPUB of one page', async () => {
        const epub = readEpub(await typesetTestPage());

        expect(listAttributes(epub.readXml('package.opf'), 'itemref', 'idref')).toEqual([
            'test-page.xhtml',
        ]);
    });
});
