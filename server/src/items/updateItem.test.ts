import { describe, expect, it } from 'vitest';
import { insertReadyItem } from '../../test/fixtures/itemFixtures.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import type { Item } from './itemTables.js';

const server = await startTestServer();

async function insertQueuedItemId(user: TestUser): Promise<string> {
    return (await insertReadyItem(server, user, { state: 'queued' })).id;
}

async function listQueuedIds(user: TestUser): Promise<string[]> {
    const queuedItems: Item[] = (await user.api.get('/queue')).body.items;
    return queuedItems.map((item) => item.id);
}

describe('reading progress', () => {
    it.each([
        [0.89, false],
        [0.9, true],
    ])('readProgress=%d gives isRead=%s', async (readProgress, isRead) => {
        const user = await server.createUser();
        const item = await insertReadyItem(server, user);

        const response = await user.api.patch(`/items/${item.id}`).send({ readProgress });

        expect(response.body).toMatchObject({ readProgress, isRead });
    });

    it('keeps an item read when its progress decreases', async () => {
        const user = await server.createUser();
        const item = await insertReadyItem(server, user, { isRead: true });

        const response = await user.api.patch(`/items/${item.id}`).send({ readProgress: 0.1 });

        expect(response.body.isRead).toBe(true);
    });

    it('marks a finished item unread on request', async () => {
        const user = await server.createUser();
        const item = await insertReadyItem(server, user, { isRead: true, readProgress: 1 });

        const response = await user.api.patch(`/items/${item.id}`).send({ isRead: false });

        expect(response.body.isRead).toBe(false);
    });
});

describe('queue order', () => {
    it('appends a newly queued item', async () => {
        const user = await server.createUser();
        const olderItem = await insertReadyItem(server, user);
        const queuedId = await insertQueuedItemId(user);

        await user.api.patch(`/items/${olderItem.id}`).send({ state: 'queued' });

        expect(await listQueuedIds(user)).toEqual([queuedId, olderItem.id]);
    });

    it('restores the position of an item whose archiving is undone', async () => {
        const user = await server.createUser();
        const { id, queuePosition } = await insertReadyItem(server, user, { state: 'queued' });
        const secondId = await insertQueuedItemId(user);
        await user.api.patch(`/items/${id}`).send({ state: 'archived' });

        await user.api.patch(`/items/${id}`).send({ state: 'queued', queuePosition });

        expect(await listQueuedIds(user)).toEqual([id, secondId]);
    });

    it('puts the items that a reorder omits last', async () => {
        const user = await server.createUser();
        const firstId = await insertQueuedItemId(user);
        const secondId = await insertQueuedItemId(user);
        const thirdId = await insertQueuedItemId(user);

        await user.api.put('/queue').send({ itemIds: [thirdId, secondId] });

        expect(await listQueuedIds(user)).toEqual([thirdId, secondId, firstId]);
    });
});
