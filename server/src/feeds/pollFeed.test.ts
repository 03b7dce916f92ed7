import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it } from 'vitest';
import {
    createFollower,
    createPost,
    fetchSources,
    runPolls,
    serveFeed,
} from '../../test/fixtures/feedFixtures.js';
import { fetchItemTitles } from '../../test/fixtures/itemFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { sources } from '../sources/sourceTables.js';
import { feeds } from './feedTables.js';

const server = await startTestServer();
const site = await startTestSite();

afterEach(() => server.context.database.delete(sources));

it('adds a new entry to the top of the inbox', async () => {
    const feed = serveFeed(site, [createPost(1)]);
    const user = await createFollower(server, feed.url);
    feed.items.push(createPost(2));

    await runPolls(server);

    expect(await fetchItemTitles(user)).toEqual(['Post 2', 'Post 1']);
});

it('acceptance check 5: a post of a muted feed arrives archived', async () => {
    const feed = serveFeed(site);
    const user = await createFollower(server, feed.url);
    await user.api.patch(user.sourcePath).send({ muted: true }).expect(200);
    feed.items.push(createPost(1));

    await runPolls(server);

    expect(await fetchItemTitles(user)).toEqual([]);
    expect(await fetchItemTitles(user, 'archived')).toEqual(['Post 1']);
});

describe('shared feeds', () => {
    it('sends one conditional request per interval for all followers', async () => {
        const feed = serveFeed(site);
        await createFollower(server, feed.url);
        await createFollower(server, feed.url);
        feed.statuses = [];

        await runPolls(server, 2);

        expect(feed.statuses).toEqual([304, 304]);
    });

    it('gives an earlier follower the entry that a later follow fetched first', async () => {
        const feed = serveFeed(site);
        const user = await createFollower(server, feed.url);
        feed.items.push(createPost(1));
        await createFollower(server, feed.url);

        await runPolls(server);

        expect(await fetchItemTitles(user)).toEqual(['Post 1']);
    });

    it('keeps polling for the remaining follower', async () => {
        const feed = serveFeed(site);
        const formerFollower = await createFollower(server, feed.url);
        const user = await createFollower(server, feed.url);
        await formerFollower.api.delete(formerFollower.sourcePath).expect(204);
        feed.items.push(createPost(1));

        await runPolls(server);

        expect(await fetchItemTitles(user)).toEqual(['Post 1']);
    });

    it('deletes a feed when its last follower unfollows', async () => {
        const feed = serveFeed(site);
        const user = await createFollower(server, feed.url);

        await user.api.delete(user.sourcePath).expect(204);

        expect(await server.context.database.$count(feeds, eq(feeds.url, feed.url))).toBe(0);
    });
});

describe('errors', () => {
    it.each([
        [4, false],
        [5, true],
    ])('reports %i consecutive errors as isFlagged=%s', async (errorCount, isFlagged) => {
        const feed = serveFeed(site);
        const user = await createFollower(server, feed.url);
        feed.override = { status: 500 };

        await runPolls(server, errorCount);

        expect(await fetchSources(user)).toMatchObject([{ errorCount, isFlagged }]);
    });

    it('reports the time of the first error and the cause of the last', async () => {
        const feed = serveFeed(site);
        const user = await createFollower(server, feed.url);
        feed.override = { status: 500 };
        await runPolls(server);
        const failingSince = new Date().toISOString();
        feed.override = { status: 410 };

        await runPolls(server);

        expect(await fetchSources(user)).toMatchObject([{ failingSince, failureCause: 'gone' }]);
    });

    it('clears the flag when a retry is answered with 304', async () => {
        const feed = serveFeed(site);
        const user = await createFollower(server, feed.url);
        feed.override = { status: 500 };
        await runPolls(server, 5);
        feed.override = { status: 304 };

        const response = await user.api.post(`${user.sourcePath}/retry`);

        expect(response.body).toMatchObject({
            errorCount: 0,
            isFlagged: false,
            failureCause: null,
        });
    });

    it('sends no request until Retry-After has passed', async () => {
        const feed = serveFeed(site);
        await createFollower(server, feed.url);
        feed.override = { status: 429, headers: { 'retry-after': '3600' } };

        await runPolls(server, 4);

        expect(feed.statuses).toEqual([200, 429, 429]);
    });
});

describe('redirects', () => {
    it.each([
        [301, 'target'],
        [308, 'target'],
        [302, 'origin'],
    ] as const)('after status=%i stores the URL of the %s', async (status, expected) => {
        const servedFeeds = { origin: serveFeed(site), target: serveFeed(site) };
        const user = await createFollower(server, servedFeeds.origin.url);
        servedFeeds.origin.override = { status, headers: { location: servedFeeds.target.url } };

        await runPolls(server);

        expect(await fetchSources(user)).toMatchObject([
            { url: servedFeeds[expected].url, errorCount: 0 },
        ]);
    });

    it('keeps the URL if a permanent redirect leads to a web page', async () => {
        const feed = serveFeed(site);
        const user = await createFollower(server, feed.url);
        feed.override = {
            status: 301,
            headers: { location: site.serveContent('<p>For sale</p>') },
        };

        await runPolls(server);

        expect(await fetchSources(user)).toMatchObject([
            { url: feed.url, failureCause: 'not_a_feed' },
        ]);
    });

    it('merges two sources of a user when one feed moves to the other', async () => {
        const origin = serveFeed(site, [createPost(1)]);
        const target = serveFeed(site, [createPost(2)]);
        const user = await createFollower(server, origin.url);
        await user.api.post('/sources').send({ url: target.url }).expect(201);
        origin.override = { status: 301, headers: { location: target.url } };

        await runPolls(server);

        expect(await fetchSources(user)).toMatchObject([{ url: target.url, unreadCount: 2 }]);
    });
});
