import { describe, expect, it } from 'vitest';
import {
    createFollower,
    createPost,
    createRss,
    fetchSources,
    runPolls,
    serveFeed,
} from '../../test/fixtures/feedFixtures.js';
import { fetchItems } from '../../test/fixtures/itemFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { BYTES_PER_MEGABYTE } from '../units.js';
import { followFeed } from './followFeed.js';

const server = await startTestServer();
const site = await startTestSite();

describe('POST /sources', () => {
    it('returns the new source', async () => {
        const user = await server.createUser();
        const { url } = serveFeed(site, [createPost(1)]);

        const response = await user.api.post('/sources').send({ url }).expect(201);

        expect(response.body).toMatchObject({
            url,
            kind: 'rss',
            title: 'River Notes',
            unreadCount: 1,
            errorCount: 0,
        });
    });

    it.each([
        ['surrounding spaces', (url: string) => ` ${url}\n`],
        ['a fragment', (url: string) => `${url}#latest`],
        ['the scheme feed://', (url: string) => url.replace('http:', 'feed:')],
        ['the prefix feed:', (url: string) => `feed:${url}`],
    ])('reads an address with %s', async (_case, formatAddress) => {
        const { url } = serveFeed(site);

        const user = await createFollower(server, formatAddress(url));

        expect(await fetchSources(user)).toMatchObject([{ url }]);
    });

    it('resolves a site address to its first working feed', async () => {
        const { url } = serveFeed(site);
        const page = `<link rel="alternate" type="application/atom+xml" href="/missing">
            <link rel="alternate" type="application/rss+xml" href="${url}">`;

        const user = await createFollower(server, site.serveContent(page));

        expect(await fetchSources(user)).toMatchObject([{ url }]);
    });

    function serveSiteWithFeed(pageStatus: number, page: string): string {
        return site.serveHandler(({ path }, response) =>
            path === '/rss.xml'
                ? response.send(createRss([]))
                : response.status(pageStatus).send(page),
        );
    }

    it.each([
        ['declares no feed', 200, '<p>Welcome</p>'],
        ['declares a missing feed', 200, '<link type="application/rss+xml" href="/missing">'],
        ['is forbidden', 403, '<p>No robots</p>'],
    ])('finds a feed at a conventional path if the page %s', async (_case, status, page) => {
        const siteUrl = serveSiteWithFeed(status, page);

        const user = await createFollower(server, siteUrl);

        expect(await fetchSources(user)).toMatchObject([{ url: `${siteUrl}/rss.xml` }]);
    });

    it('finds a feed beside the index page that an address redirects to', async () => {
        const siteUrl = serveSiteWithFeed(200, '<p>Welcome</p>');
        const url = site.serveHandler((_request, response) =>
            response.redirect(`${siteUrl}/index.html`),
        );

        const user = await createFollower(server, url);

        expect(await fetchSources(user)).toMatchObject([{ url: `${siteUrl}/rss.xml` }]);
    });

    it('adds one source for two simultaneous requests', async () => {
        const user = await server.createUser();
        const { url } = serveFeed(site);

        const responses = await Promise.all(
            [1, 2].map(() => user.api.post('/sources').send({ url })),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    });

    it('refuses a feed above 20 MB and names the limit', async () => {
        const user = await server.createUser();
        const url = site.serveContent(Buffer.alloc(20 * BYTES_PER_MEGABYTE + 1));

        const response = await user.api.post('/sources').send({ url });

        expect(response.body).toEqual({
            code: 'feed_too_large',
            message: 'The feed exceeds the limit of 20 MB',
        });
    });

    it('refuses a redirect loop and names the limit', async () => {
        const user = await server.createUser();
        const url = site.serveHandler(({ originalUrl }, response) =>
            response.redirect(originalUrl),
        );

        const response = await user.api.post('/sources').send({ url });

        expect(response.body.message).toBe('The feed exceeds the limit of 10 redirects');
    });

    it('refuses text that is not an address', async () => {
        const user = await server.createUser();

        const response = await user.api.post('/sources').send({ url: 'river notes' });

        expect(response.body).toMatchObject({ code: 'invalid_url' });
    });

    it.each([
        [200, 'feed_not_found'],
        [404, 'feed_not_found'],
        [503, 'feed_unreachable'],
    ])('answers an empty response of status=%i with code=%s', async (status, code) => {
        const user = await server.createUser();
        const url = site.serveHandler((_request, response) => response.status(status).end());

        const response = await user.api.post('/sources').send({ url });

        expect(response.body).toMatchObject({ code });
    });
});

describe('followFeed with isImported', () => {
    it('applies the first-follow rule at the first successful poll', async () => {
        const user = await server.createUser();
        const feed = serveFeed(
            site,
            [1, 2, 3, 4, 5, 6].map((day) => createPost(day)),
        );
        feed.override = { status: 503 };
        await followFeed(server.context, user.id, { url: feed.url, isImported: true });
        feed.override = undefined;

        await runPolls(server);

        expect(await fetchItems(user)).toHaveLength(5);
    });
});
