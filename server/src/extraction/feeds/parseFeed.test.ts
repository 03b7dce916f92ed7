import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { createRss } from '../../../test/fixtures/feedFixtures.js';
import type { FeedDocument, FeedEntry } from './parsedFeed.js';
import { parseFeed } from './parseFeed.js';

const FEED_URL = 'https://example.org/blog/feed';

function parseDocument(body: string | Buffer, contentType: string | null = null): FeedDocument {
    return parseFeed({ bytes: Buffer.from(body), url: FEED_URL, contentType });
}

function parseEntry(body: string | Buffer, contentType?: string): FeedEntry | undefined {
    return parseDocument(body, contentType).feed?.entries[0];
}

function createAtom(entry: string, feedAttributes = ''): string {
    return `<feed xmlns="http://www.w3.org/2005/Atom" ${feedAttributes}><title>River Notes</title><entry>${entry}</entry></feed>`;
}

function createJsonFeed(item: object): string {
    return JSON.stringify({
        version: 'https://jsonfeed.org/version/1.1',
        title: 'River Notes',
        items: [item],
    });
}

describe('formats', () => {
    const rss = `<rss version="2.0"><channel><title>River Notes</title><item><guid>1</guid>
        <title>Thaw</title><link>/thaw</link><author>ada@example.org (Ada)</author>
        <pubDate>Mon, 04 Jan 2027 13:00:00 PST</pubDate></item></channel></rss>`;
    const rdf = `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
        xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
        <channel><title>River Notes</title></channel>
        <item rdf:about="1"><title>Thaw</title><link>/thaw</link><dc:creator>Ada</dc:creator>
        <dc:date>2027-01-04T21:00:00Z</dc:date></item></rdf:RDF>`;
    const atom = createAtom(`<id>1</id><title>Thaw</title><link rel="replies" href="/comments"/>
        <link href="/thaw"/><author><name>Ada</name></author><updated>2027-01-04T21:00:00Z</updated>`);
    const json = createJsonFeed({
        id: 1,
        title: 'Thaw',
        url: '/thaw',
        authors: [{ name: 'Ada' }],
        date_published: '2027-01-04T21:00:00Z',
    });

    it.each([
        ['RSS', 'rss', rss],
        ['RDF', 'rss', rdf],
        ['Atom', 'atom', atom],
        ['JSON Feed', 'json', json],
    ])('reads %s as kind=%s', (_format, kind, body) => {
        expect(parseDocument(body).feed).toMatchObject({
            kind,
            title: 'River Notes',
            entries: [
                {
                    guid: '1',
                    title: 'Thaw',
                    url: 'https://example.org/thaw',
                    author: 'Ada',
                    publishedAt: new Date('2027-01-04T21:00:00Z'),
                },
            ],
        });
    });

    it.each([
        ['an unescaped ampersand', rss.replace('River Notes', 'Ebb & Flow')],
        ['an unescaped less-than sign', rss.replace('River Notes', 'Ebb < Flow')],
        ['an HTML entity', rss.replace('River Notes', 'River&nbsp;Notes')],
        ['a control character', rss.replace('Thaw', 'Th\u0008aw')],
        [
            'unescaped HTML',
            rss.replace('</item>', '<description>a < b<br><p>c</description></item>'),
        ],
        ['a warning before it', `\n<b>Warning</b>: low memory<br />\n<?xml version="1.0"?>${rss}`],
        ['a script after it', `${rss}<script>track()</script>`],
    ])('reads a feed with %s', (_fault, body) => {
        expect(parseEntry(body)?.title).toBe('Thaw');
    });

    it('reads an Atom feed whose content quotes an RSS document', () => {
        const body = createAtom(
            '<title>Thaw</title><content><![CDATA[Write <rss version="2.0"> first]]></content>',
        );

        expect(parseEntry(body)?.title).toBe('Thaw');
    });

    it('reads a feed without entries', () => {
        expect(parseDocument(createRss([])).feed?.entries).toEqual([]);
    });

    it.each(['', 'Service unavailable', '{"error":1}', '<html><p>Hello</p></html>'])(
        'finds no feed in "%s"',
        (body) => {
            expect(parseDocument(body).feed).toBeNull();
        },
    );
});

describe('encodings', () => {
    it.each([
        ['windows-1252', '“Café” €5'],
        ['windows-1251', 'Привет'],
        ['Shift_JIS', '雪解け'],
        ['utf-16', 'Łódź 🙂'],
    ])('decodes the declared encoding %s despite a default header', (encoding, title) => {
        const xml = `<?xml version="1.0" encoding="${encoding}"?>${createRss([{ title }])}`;

        const entry = parseEntry(iconv.encode(xml, encoding), 'text/xml; charset=utf-8');

        expect(entry?.title).toBe(title);
    });

    it('decodes the charset of the header if the document declares none', () => {
        const bytes = iconv.encode(createRss([{ title: 'Привет' }]), 'koi8-r');

        expect(parseEntry(bytes, 'text/xml; charset=KOI8-R')?.title).toBe('Привет');
    });
});

describe('titles', () => {
    it.each([
        ['D&D <5e>', 'D&D <5e>'],
        ['The <dialog> element and Vec<T>', 'The <dialog> element and Vec<T>'],
        ['It&#8217;s late', 'It’s late'],
        ['On <em>Walden</em>', 'On Walden'],
    ])('reads the RSS title "%s" as "%s"', (title, expected) => {
        expect(parseEntry(createRss([{ title }]))?.title).toBe(expected);
    });

    it.each([
        ['text', '<b>Thaw</b>'],
        ['html', 'Thaw'],
    ])('reads an Atom title of type=%s as "%s"', (type, expected) => {
        const atom = createAtom(`<title type="${type}">&lt;b&gt;Thaw&lt;/b&gt;</title>`);

        expect(parseEntry(atom)?.title).toBe(expected);
    });

    it('titles an untitled entry with the start of its content', () => {
        const entry = parseEntry(createRss([{ description: `<p>${'water '.repeat(30)}</p>` }]));

        expect(entry?.title).toBe(`${'water '.repeat(13).trim()}…`);
    });
});

describe('content', () => {
    it('converts plain text to escaped paragraphs', () => {
        const entry = parseEntry(createJsonFeed({ id: '1', content_text: 'a <b> c\n\nd' }));

        expect(entry?.html).toContain('<p>a &lt;b&gt; c</p><p>d</p>');
    });

    it('keeps the markup of XHTML content', () => {
        const atom = createAtom(
            '<content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml"><p>1 &lt; <em>2</em></p></div></content>',
        );

        expect(parseEntry(atom)?.html).toContain('<p>1 &lt; <em>2</em></p>');
    });

    it('resolves a link against xml:base', () => {
        const entry = parseEntry(createAtom('<link href="thaw"/>', 'xml:base="/2027/"'));

        expect(entry?.url).toBe('https://example.org/2027/thaw');
    });

    it('takes a permalink GUID as the missing link', () => {
        const entry = parseEntry(createRss([{ guid: 'https://example.org/thaw' }]));

        expect(entry?.url).toBe('https://example.org/thaw');
    });

    it('omits a link that is not a web address', () => {
        expect(parseEntry(createRss([{ link: 'javascript:run()' }]))?.url).toBeNull();
    });

    it.each([
        [{ description: 'The ice broke.' }, true],
        [{ 'content:encoded': '<p>The ice [&#8230;]</p>' }, true],
        [{ 'content:encoded': '<p>The ice broke.</p><a href="/thaw">Continue reading</a>' }, true],
        [{ 'content:encoded': '<p>The ice… broke.</p>', description: 'The ice' }, false],
    ])('classifies %j as isSummary=%s', (item, expected) => {
        expect(parseEntry(createRss([{ link: '/thaw', ...item }]))?.isSummary).toBe(expected);
    });

    it('takes descriptions as full text if their entries link to one page', () => {
        const rss = createRss([
            { link: '/changelog#2', description: 'Faster.' },
            { link: '/changelog#1', description: 'First release.' },
        ]);

        expect(parseEntry(rss)?.isSummary).toBe(false);
    });
});

it('lists the declared feeds of a page before its links that look like feeds', () => {
    const page = `<a href="/rss.xml">RSS</a><a href="https://other.example/feed">A friend</a>
        <link rel="alternate" type="application/json" href="/api/page">
        <link rel="alternate" type="application/atom+xml" href="posts">`;

    expect(parseDocument(page).linkedFeedUrls).toEqual([
        'https://example.org/blog/posts',
        'https://example.org/rss.xml',
    ]);
});
