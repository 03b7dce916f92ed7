import { describe, expect, it } from 'vitest';
import {
    createFollower,
    createPost,
    fetchSources,
    serveFeed,
} from '../../test/fixtures/feedFixtures.js';
import { fetchItems, openNewestItem } from '../../test/fixtures/itemFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { createFolder, findOrCreateFolder } from './folderQueries.js';

const server = await startTestServer();
const site = await startTestSite();
const { database } = server.context;
const { url } = serveFeed(site, [createPost(1)]);

describe('sources', () => {
    it.each([{ isRead: true }, { state: 'archived' }])(
        'omits an item with %j from unreadCount',
        async (changes) => {
            const user = await createFollower(server, url);

            await user.api.patch(`/items/${(await openNewestItem(user)).id}`).send(changes);

            expect(await fetchSources(user)).toMatchObject([{ unreadCount: 0 }]);
        },
    );

    it('makes the items of a renamed source searchable under the new title', async () => {
        const user = await createFollower(server, url);

        await user.api.patch(user.sourcePath).send({ title: 'Hydrology' }).expect(200);

        const response = await user.api.get('/search').query({ q: 'hydrology' });
        expect(response.body).toMatchObject({ items: [{ sourceTitle: 'Hydrology' }] });
    });

    it('keeps the items of an unfollowed source', async () => {
        const user = await createFollower(server, url);

        await user.api.delete(user.sourcePath).expect(204);

        expect(await fetchItems(user)).toMatchObject([
            { sourceId: null, sourceTitle: 'River Notes' },
        ]);
    });

    it.each([
        ['with', createPost(1)],
        ['without', { title: 'Note', description: 'Rain.' }],
    ])('gives a feed that is followed again its item %s a link', async (_case, entry) => {
        const feed = serveFeed(site, [entry]);
        const user = await createFollower(server, feed.url);
        await user.api.delete(user.sourcePath).expect(204);

        const response = await user.api.post('/sources').send({ url: feed.url }).expect(201);

        expect(await fetchItems(user)).toMatchObject([{ sourceId: response.body.id }]);
    });

    it("answers 404 to a move into another user's folder", async () => {
        const folder = await createFolder(database, (await server.createUser()).id, 'Nature');
        const user = await createFollower(server, url);

        const response = await user.api.patch(user.sourcePath).send({ folderId: folder.id });

        expect(response.status).toBe(404);
    });

    it("answers 404 to a follow into another user's folder", async () => {
        const folder = await createFolder(database, (await server.createUser()).id, 'Nature');
        const user = await server.createUser();

        const response = await user.api.post('/sources').send({ url, folderId: folder.id });

        expect(response.status).toBe(404);
    });
});

describe('folders', () => {
    it('lists folders in order of creation', async () => {
        const user = await server.createUser();
        await user.api.post('/folders').send({ name: ' Nature ' }).expect(201);
        await user.api.post('/folders').send({ name: 'Art' }).expect(201);

        const response = await user.api.get('/folders');

        expect(response.body).toMatchObject({ folders: [{ name: 'Nature' }, { name: 'Art' }] });
    });

    it.each([
        [' ', 'invalid_request'],
        ['n'.repeat(41), 'invalid_request'],
        ['NATURE', 'folder_name_taken'],
        ['unfiled', 'folder_name_taken'],
    ])('refuses name="%s" with code=%s', async (name, code) => {
        const user = await server.createUser();
        await createFolder(database, user.id, 'Nature');

        const response = await user.api.post('/folders').send({ name });

        expect(response.body).toMatchObject({ code });
    });

    it.each([
        ['NATURE', { name: 'NATURE' }],
        ['Art', { code: 'folder_name_taken' }],
    ])('answers a rename to "%s" with %j', async (name, expected) => {
        const user = await server.createUser();
        const folder = await createFolder(database, user.id, 'Nature');
        await createFolder(database, user.id, 'Art');

        const response = await user.api.patch(`/folders/${folder.id}`).send({ name });

        expect(response.body).toMatchObject(expected);
    });

    it('moves a source into a folder', async () => {
        const user = await createFollower(server, url);
        const folder = await createFolder(database, user.id, 'Nature');

        const response = await user.api.patch(user.sourcePath).send({ folderId: folder.id });

        expect(response.body).toMatchObject({ folderId: folder.id });
    });

    it('moves the sources of a deleted folder to Unfiled', async () => {
        const user = await server.createUser();
        const folder = await createFolder(database, user.id, 'Nature');
        await user.api.post('/sources').send({ url, folderId: folder.id }).expect(201);

        await user.api.delete(`/folders/${folder.id}`).expect(204);

        expect(await fetchSources(user)).toMatchObject([{ folderId: null }]);
    });

    it('finds the folder of an imported name by its first 40 characters in any case', async () => {
        const user = await server.createUser();
        const folder = await createFolder(database, user.id, 'n'.repeat(40));

        expect(await findOrCreateFolder(database, user.id, 'N'.repeat(50))).toEqual(folder);
    });
});
