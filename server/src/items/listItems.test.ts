import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertReadyItem } from '../../test/fixtures/itemFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { insertItems } from './insertItems.js';
import type { Item } from './itemTables.js';

const server = await startTestServer();

describe('GET /items filters', async () => {
    const user = await server.createUser();
    await insertReadyItem(server, user, { title: 'archived', origin: 'feed', state: 'archived' });
    await insertReadyItem(server, user, { title: 'read file', origin: 'file', isRead: true });
    await insertReadyItem(server, user, { title: 'newsletter', origin: 'newsletter' });
    await insertReadyItem(server, user, { title: 'queued entry', origin: 'feed', state: 'queued' });
    await insertReadyItem(server, await server.createUser(), { title: "another user's" });

    it.each([
        ['all', ['queued entry', 'newsletter', 'read file']],
        ['unread', ['queued entry', 'newsletter']],
        ['queued', ['queued entry']],
        ['feeds', ['queued entry']],
        ['newsletters', ['newsletter']],
        ['files', ['read file']],
        ['archived', ['archived']],
    ])('lists the items of filter=%s, newest first', async (filter, expectedTitles) => {
        const response = await user.api.get('/items').query({ filter });

        expect(response.body.items).toMatchObject(expectedTitles.map((title) => ({ title })));
    });

    it('counts the same items as unread that the filter lists', async () => {
        const response = await user.api.get('/items/counts');

        expect(response.body).toEqual({ unreadCount: 2, hasItems: true });
    });
});

describe('GET /items paging', () => {
    it('returns each item once when items share a savedAt', async () => {
        const user = await server.createUser();
        const newItem = {
            userId: user.id,
            origin: 'feed',
            title: 'Entry',
            savedAt: new Date(),
        } as const;
        await insertItems(
            server.context.database,
            Array.from({ length: 70 }, () => newItem),
        );

        const firstPage = await user.api.get('/items');
        const secondPage = await user.api
            .get('/items')
            .query({ cursor: firstPage.body.nextCursor });

        const ids = [...firstPage.body.items, ...secondPage.body.items].map(
            (item: Item) => item.id,
        );
        expect([ids.length, new Set(ids).size]).toEqual([70, 70]);
        expect(secondPage.body.nextCursor).toBeNull();
    });

    it.each([
        { name: 'no time', cursor: 'page-2' },
        {
            name: '200 fractional digits',
            cursor: `2027-01-09T00:00:00.${'1'.repeat(200)}Z_${randomUUID()}`,
        },
    ])('refuses a cursor with $name', async ({ cursor }) => {
        const user = await server.createUser();

        const response = await user.api.get('/items').query({ cursor });

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    });
});
