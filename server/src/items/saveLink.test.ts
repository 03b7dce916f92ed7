import { describe, expect, it } from 'vitest';
import { createArticlePage, fetchItems } from '../../test/fixtures/itemFixtures.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import type { Item } from './itemTables.js';

const server = await startTestServer();
const site = await startTestSite();

async function saveAndProcess(user: TestUser, url: string, queue = false): Promise<Item> {
    advanceClock({ minutes: 1 });
    const response = await user.api.post('/items').send({ url, queue });
    await server.runDueJobs();
    return response.body;
}

describe('POST /items', () => {
    it('creates a processing item', async () => {
        const user = await server.createUser();
        const url = site.serveContent(createArticlePage());

        const response = await user.api.post('/items').send({ url });

        expect(response.status).toBe(201);
        expect(response.body).toMatchObject({
            url,
            origin: 'link',
            status: 'processing',
            state: 'inbox',
        });
    });

    it('titles a link by its decoded path until its page is read', async () => {
        const user = await server.createUser();

        const response = await user.api
            .post('/items')
            .send({ url: `${site.serveContent('')}/Привет` });

        expect(response.body.title).toMatch(/\/Привет$/);
    });

    it('refuses text without a link', async () => {
        const user = await server.createUser();

        const response = await user.api.post('/items').send({ url: 'field notes maps' });

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_url' } });
    });

    it('acceptance check 2: a URL shared again with a utm parameter moves its item to the top', async () => {
        const user = await server.createUser();
        const olderItem = await saveAndProcess(user, site.serveContent(createArticlePage()));
        const newerItem = await saveAndProcess(user, site.serveContent(createArticlePage()));
        advanceClock({ minutes: 1 });

        const response = await user.api
            .post('/items')
            .send({ url: `${olderItem.url}?utm_source=share`, origin: 'share' });

        expect(response.status).toBe(200);
        expect(await fetchItems(user)).toMatchObject([{ id: olderItem.id }, { id: newerItem.id }]);
    });

    it('restores an archived duplicate', async () => {
        const user = await server.createUser();
        const item = await saveAndProcess(user, site.serveContent(createArticlePage()));
        await user.api.patch(`/items/${item.id}`).send({ state: 'archived' });

        const response = await user.api.post('/items').send({ url: item.url });

        expect(response.body.state).toBe('inbox');
    });

    it('keeps the queue position of a duplicate', async () => {
        const user = await server.createUser();
        const item = await saveAndProcess(user, site.serveContent(createArticlePage()), true);
        await saveAndProcess(user, site.serveContent(createArticlePage()), true);

        const response = await user.api.post('/items').send({ url: item.url, queue: true });

        expect(response.body.queuePosition).toBe(item.queuePosition);
    });

    it('retries a failed duplicate', async () => {
        const user = await server.createUser();
        const item = await saveAndProcess(
            user,
            site.serveHandler((_request, response) => response.sendStatus(404)),
        );

        const response = await user.api.post('/items').send({ url: item.url });

        expect(response.body).toMatchObject({ status: 'processing', failureCause: null });
    });

    it('creates one item for concurrent saves of one URL', async () => {
        const user = await server.createUser();
        const url = site.serveContent(createArticlePage());

        await Promise.all([1, 2, 3].map(() => user.api.post('/items').send({ url })));

        expect(await fetchItems(user)).toHaveLength(1);
    });

    it("does not treat another user's URL as a duplicate", async () => {
        const item = await saveAndProcess(
            await server.createUser(),
            site.serveContent(createArticlePage()),
        );
        const user = await server.createUser();

        const response = await user.api.post('/items').send({ url: item.url });

        expect(response.status).toBe(201);
    });
});

const postUrl = site.serveContent(createArticlePage());

describe.each([
    ['status 302', site.serveHandler((_request, response) => response.redirect(postUrl))],
    [
        'a meta refresh',
        site.serveContent(
            `<noscript><META http-equiv="Refresh" content="0;URL='${postUrl}'"></noscript>`,
        ),
    ],
])('links redirected by %s', (_case, shortUrl) => {
    it('creates one item for a short URL saved twice and then its target', async () => {
        const user = await server.createUser();

        for (const url of [shortUrl, shortUrl, postUrl]) await saveAndProcess(user, url);

        expect(await fetchItems(user)).toHaveLength(1);
    });

    it('queues the existing item when a queued short URL redirects to it', async () => {
        const user = await server.createUser();
        const item = await saveAndProcess(user, postUrl);

        await saveAndProcess(user, shortUrl, true);

        expect(await fetchItems(user)).toMatchObject([{ id: item.id, state: 'queued' }]);
    });
});
