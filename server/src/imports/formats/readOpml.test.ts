import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { collectEntries } from '../../../test/fixtures/importFixtures.js';
import { readOpml } from './readOpml.js';

const FEED_URL = 'https://example.org/feed';

describe('readOpml', () => {
    it.each([
        {
            name: 'nested groups with title and no text',
            body: `<outline title="Tech"><outline title="Web"><outline title="A" xmlUrl="${FEED_URL}"/></outline></outline>`,
            expected: { title: 'A', folderName: 'Tech / Web' },
        },
        {
            name: 'a feed outside any group',
            body: `<outline xmlUrl="${FEED_URL}"></outline>`,
            expected: { folderName: null },
        },
        {
            name: 'attribute names in another case',
            body: `<OUTLINE XMLURL="${FEED_URL}"/>`,
            expected: { url: FEED_URL },
        },
        {
            name: 'url in place of xmlUrl',
            body: `<outline type="rss" url="${FEED_URL}"/>`,
            expected: { url: FEED_URL },
        },
        {
            name: 'bare ampersands',
            body: `<outline text="D&D" xmlUrl="${FEED_URL}?a=1&copy=2"/>`,
            expected: { title: 'D&D', url: `${FEED_URL}?a=1&copy=2` },
        },
        {
            name: 'HTML entities',
            body: `<outline text="Caf&eacute;" xmlUrl="${FEED_URL}"/>`,
            expected: { title: 'Café' },
        },
        {
            name: 'a title that is escaped twice',
            body: `<outline text="Ada&amp;#8217;s" xmlUrl="${FEED_URL}"/>`,
            expected: { title: 'Ada’s' },
        },
        {
            name: 'unescaped HTML in a description',
            body: `<outline description="By <a href="/ada">Ada</a>" xmlUrl="${FEED_URL}"/>`,
            expected: { url: FEED_URL },
        },
        {
            name: 'a group with the attributes of a feed',
            body: `<outline type="rss" text="News" xmlUrl=""><outline xmlUrl="${FEED_URL}"/></outline>`,
            expected: { folderName: 'News' },
        },
        {
            name: 'a feed after an empty group',
            body: `<outline text="Empty"/><outline xmlUrl="${FEED_URL}"/>`,
            expected: { folderName: null },
        },
        {
            name: 'a feed without an address',
            body: '<outline type="rss" text="A"/>',
            expected: { title: 'A', url: '' },
        },
    ])('reads $name', async ({ body, expected }) => {
        const entries = await collectEntries(
            readOpml,
            `<opml><head><title/></head><body>${body}</body></opml>`,
        );

        expect(entries).toMatchObject([expected]);
    });

    it.each(['utf-8', 'utf-16', 'windows-1251'])(
        'reads a file declared as %s',
        async (encoding) => {
            const opml = `<?xml version="1.0" encoding="${encoding}"?><opml><outline text="Привет" xmlUrl="${FEED_URL}"/></opml>`;

            const entries = await collectEntries(readOpml, iconv.encode(opml, encoding));

            expect(entries).toMatchObject([{ title: 'Привет' }]);
        },
    );

    it('reports a truncated file after its complete feeds', async () => {
        const entries = await collectEntries(
            readOpml,
            `<opml><outline xmlUrl="${FEED_URL}"/><outline xmlUrl="htt`,
        );

        expect(entries).toMatchObject([{ url: FEED_URL }, { reason: 'file_damaged' }]);
    });
});
