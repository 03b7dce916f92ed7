import { describe, expect, it } from 'vitest';
import {
    createFollower,
    createPost,
    runPolls,
    serveFeed,
    type RssItem,
} from '../../test/fixtures/feedFixtures.js';
import {
    createArticlePage,
    fetchItems,
    fetchItemTitles,
    openNewestItem,
} from '../../test/fixtures/itemFixtures.js';
import { setClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { listNewestEntries } from './ingestEntries.js';

const server = await startTestServer();
const site = await startTestSite();

describe('first follow', () => {
    it('puts the five newest entries in the inbox and archives the older ones', async () => {
        const feed = serveFeed(
            site,
            [3, 1, 7, 2, 5, 4, 6].map((day) => createPost(day)),
        );

        const user = await createFollower(server, feed.url);

        expect(await fetchItemTitles(user)).toEqual([7, 6, 5, 4, 3].map((day) => `Post ${day}`));
        expect(await fetchItemTitles(user, 'archived')).toEqual(['Post 2', 'Post 1']);
    });

    it('puts every entry of a later poll in the inbox', async () => {
        const feed = serveFeed(site);
        const user = await createFollower(server, feed.url);
        feed.items = [1, 2, 3, 4, 5, 6].map((day) => createPost(day));

        await runPolls(server);

        expect(await fetchItems(user)).toHaveLength(6);
    });
});

describe('entry identity', () => {
    const pubDate = 'Wed, 01 Jan 2020 00:00:00 GMT';
    const distinctPairs: [string, RssItem, RssItem][] = [
        [
            'one GUID and different links',
            createPost(1, { guid: 'a' }),
            createPost(2, { guid: 'a' }),
        ],
        [
            'links that differ only by fragment',
            { title: 'Log', link: '/log#1' },
            { title: 'Log', link: '/log#2' },
        ],
        [
            'one link and title',
            createPost(1, { link: '/today', title: 'Today' }),
            createPost(2, { link: '/today', title: 'Today' }),
        ],
        ['one date', createPost(1, { pubDate }), createPost(2, { pubDate })],
        ['nothing but different text', { description: 'Rain.' }, { description: 'Snow.' }],
    ];

    it.each(distinctPairs)(
        'keeps entries with %s separate across polls',
        async (_case, first, second) => {
            const feed = serveFeed(site, [first, second]);
            const user = await createFollower(server, feed.url);
            feed.items = [second, first];

            await runPolls(server);

            expect(await fetchItems(user)).toHaveLength(2);
        },
    );

    it.each(distinctPairs)(
        'adds an entry that succeeds another with %s',
        async (_case, first, second) => {
            const feed = serveFeed(site, [first]);
            const user = await createFollower(server, feed.url);
            feed.items = [second];

            await runPolls(server);

            expect(await fetchItems(user)).toHaveLength(2);
        },
    );

    it('adds an entry that shares its link and date with one still in the feed', async () => {
        const feed = serveFeed(site, [createPost(1, { link: '/log', pubDate })]);
        const user = await createFollower(server, feed.url);
        feed.items.unshift(createPost(2, { link: '/log', pubDate }));

        await runPolls(server);

        expect(await fetchItemTitles(user)).toEqual(['Post 2', 'Post 1']);
    });

    it.each<RssItem>([
        { title: 'Corrected', guid: 'replaced' },
        { title: 'Corrected', link: '/corrected' },
        { title: 'Corrected', pubDate: 'Sun, 05 Jan 2020 00:00:00 GMT' },
        { guid: 'replaced', link: '/moved' },
    ])('keeps one item and its state when a poll replaces %j', async (changes) => {
        const feed = serveFeed(site, [createPost(1)]);
        const user = await createFollower(server, feed.url);
        const { id } = await openNewestItem(user);
        await user.api.patch(`/items/${id}`).send({ state: 'queued' }).expect(200);
        feed.items = [createPost(1, changes)];

        await runPolls(server);

        expect(await fetchItems(user)).toMatchObject([{ id, state: 'queued' }]);
    });

    it('adds one item for an entry that a feed lists twice', async () => {
        const user = await createFollower(
            server,
            serveFeed(site, [createPost(1), createPost(1)]).url,
        );

        expect(await fetchItemTitles(user)).toEqual(['Post 1']);
    });

    it('does not add a deleted entry again', async () => {
        const feed = serveFeed(site, [createPost(1)]);
        const user = await createFollower(server, feed.url);
        await user.api.delete(`/items/${(await openNewestItem(user)).id}`).expect(204);
        feed.items.push(createPost(2));

        await runPolls(server);

        expect(await fetchItemTitles(user)).toEqual(['Post 2']);
    });

    it('adds no item for an entry whose URL the user has saved', async () => {
        const feed = serveFeed(site);
        const user = await createFollower(server, feed.url);
        const url = site.serveContent(createArticlePage());
        await user.api.post('/items').send({ url }).expect(201);
        feed.items.push(createPost(1, { link: `${url}?utm_source=rss` }));

        await runPolls(server);

        expect(await fetchItems(user)).toMatchObject([{ origin: 'link' }]);
    });
});

describe('entry content', () => {
    const summary = { title: 'Measuring the river', description: 'The crews measured the water.' };

    it('keeps the title and summary if the page is a cookie notice', async () => {
        const body = '<p>We and our partners use cookies to store personal data.</p>'.repeat(30);
        const link = site.serveContent(createArticlePage({ title: 'Your privacy', body }));

        const user = await createFollower(server, serveFeed(site, [{ ...summary, link }]).url);

        expect(await openNewestItem(user)).toMatchObject({
            title: summary.title,
            html: `<p>${summary.description}</p>`,
            isSummary: true,
        });
    });

    it('titles an entry that has only a link by its page', async () => {
        const link = site.serveContent(createArticlePage({ title: 'Thaw' }));

        const user = await createFollower(server, serveFeed(site, [{ link }]).url);

        expect(await fetchItemTitles(user)).toEqual(['Thaw']);
    });

    it('keeps the summary of an entry that arrives archived', async () => {
        const feed = serveFeed(site);
        const user = await createFollower(server, feed.url);
        await user.api.patch(user.sourcePath).send({ muted: true }).expect(200);
        feed.items.push({ ...summary, link: site.serveContent(createArticlePage()) });

        await runPolls(server);

        expect(await fetchItems(user, 'archived')).toMatchObject([
            { status: 'ready', wordCount: 5 },
        ]);
    });

    it('resolves links in the content against xml:base', async () => {
        const atom = `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://example.org/2020/">
            <entry><title>Thaw</title><link href="/thaw"/>
            <content type="html" xml:base="maps/"><![CDATA[See <a href="delta">the map</a>.]]></content>
            </entry></feed>`;

        const user = await createFollower(server, site.serveContent(atom, 'application/atom+xml'));

        expect((await openNewestItem(user)).html).toContain(
            '"https://example.org/2020/maps/delta"',
        );
    });

    it('gives items the language of their feed', async () => {
        const rss = `<rss version="2.0"><channel><language>de-de</language>
            <item><title>Tauwetter</title><description>Das Eis bricht.</description></item></channel></rss>`;

        const user = await createFollower(server, site.serveContent(rss, 'application/rss+xml'));

        expect(await fetchItems(user)).toMatchObject([{ language: 'de-DE' }]);
    });

    it('dates an entry with an unreadable date at its arrival', async () => {
        setClock('2027-01-04T12:00:00Z');
        const feed = serveFeed(site, [createPost(1, { pubDate: 'the other day' })]);

        const user = await createFollower(server, feed.url);

        expect(await fetchItems(user)).toMatchObject([{ publishedAt: '2027-01-04T12:00:00.000Z' }]);
    });
});

describe('listNewestEntries', () => {
    it('omits the oldest of 5,001 entries', () => {
        const entries = Array.from({ length: 5001 }, (_, index) => ({
            publishedAt: new Date(index),
        }));

        const newestEntries = listNewestEntries(entries, new Date());

        expect(newestEntries).toEqual(entries.slice(1).reverse());
    });
});
