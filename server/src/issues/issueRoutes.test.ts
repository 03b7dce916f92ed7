import { describe, expect, it } from 'vitest';
import {
    buildAndSend,
    createSubscriberWithQueue,
    insertIssueRows,
    listQueuedIds,
    queueItems,
} from '../../test/fixtures/issueFixtures.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();

describe('GET /issues', () => {
    it("lists only the user's issues, newest first", async () => {
        const user = await server.createUser();
        await insertIssueRows(server, user, 2);
        await insertIssueRows(server, await server.createUser(), 3);

        const response = await user.api.get('/issues');

        expect(response.body).toMatchObject({
            issues: [{ number: 2 }, { number: 1 }],
            nextCursor: null,
        });
    });

    it('continues after the cursor of a page of 25', async () => {
        const user = await server.createUser();
        await insertIssueRows(server, user, 26);
        const { nextCursor } = (await user.api.get('/issues')).body;

        const response = await user.api.get('/issues').query({ cursor: nextCursor });

        expect(response.body).toMatchObject({ issues: [{ number: 1 }], nextCursor: null });
    });

    it.each(['abc', '-1', '99999999999'])('refuses cursor=%s', async (cursor) => {
        const user = await server.createUser();

        const response = await user.api.get('/issues').query({ cursor });

        expect(response.status).toBe(400);
    });
});

describe('GET /issues/{id}/content', () => {
    it('keeps the text of an item that was deleted later', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const article = { title: 'Tides', author: 'Ada Marsh', html: '<p>High water at six.</p>' };
        const [itemId] = await queueItems(server, user, [article]);
        const { id } = (await user.api.post('/issues')).body;
        await user.api.delete(`/items/${itemId}`).expect(204);

        const response = await user.api.get(`/issues/${id}/content`);

        expect(response.body.sections).toMatchObject([
            { title: 'River Notes', articles: [{ ...article, itemId }] },
        ]);
    });
});

describe('GET /issues/{id}/epub', () => {
    it('refuses an issue that is still building', async () => {
        const user = await createSubscriberWithQueue(server);
        const { id } = (await user.api.post('/issues')).body;

        const response = await user.api.get(`/issues/${id}/epub`);

        expect(response).toMatchObject({ status: 409, body: { code: 'issue_not_ready' } });
    });
});

describe('POST /issues/{id}/return-items', () => {
    it('moves the archived items of a sent issue to the inbox', async () => {
        const user = await createSubscriberWithQueue(server);
        const issue = await buildAndSend(server, user);

        const response = await user.api.post(`/issues/${issue.id}/return-items`);

        expect(response.body).toEqual({ returnedCount: 2 });
        expect((await user.api.get('/items')).body.items).toMatchObject([
            { state: 'inbox' },
            { state: 'inbox' },
        ]);
    });

    it('leaves an item that was queued again in the queue', async () => {
        const user = await createSubscriberWithQueue(server);
        const issue = await buildAndSend(server, user);
        await user.api.patch(`/items/${user.itemIds[0]}`).send({ state: 'queued' });

        await user.api.post(`/issues/${issue.id}/return-items`);

        expect(await listQueuedIds(user)).toEqual([user.itemIds[0]]);
    });
});
