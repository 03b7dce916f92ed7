import { describe, expect, it } from 'vitest';
import { copyToNewAccount, downloadExport } from '../../test/fixtures/exportFixtures.js';
import {
    createFollower,
    createPost,
    fetchSources,
    runPolls,
    serveFeed,
} from '../../test/fixtures/feedFixtures.js';
import { importFile, listLibraryItems } from '../../test/fixtures/importFixtures.js';
import { insertReadyItem } from '../../test/fixtures/itemFixtures.js';
import {
    createUserWithMutedNewsletter,
    sendNewsletter,
} from '../../test/fixtures/newsletterFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { findOrCreateNewsletterSource } from '../newsletters/newsletterSources.js';

const server = await startTestServer();
const site = await startTestSite();

describe("importing the sources of Inkfold's export", () => {
    it('restores a newsletter with its mail, folder and muting', async () => {
        const user = await server.createUser();
        const newsletter = { sourceKey: 'weekly.example.org', sourceTitle: 'Weekly' };
        const source = await findOrCreateNewsletterSource(
            server.context.database,
            user.id,
            newsletter,
        );
        await insertReadyItem(server, user, {
            origin: 'newsletter',
            sourceId: source.id,
            sourceTitle: 'Weekly',
        });
        const folder = await user.api.post('/folders').send({ name: 'Mail' });
        await user.api
            .patch(`/sources/${source.id}`)
            .send({ muted: true, folderId: folder.body.id });

        const newUser = await copyToNewAccount(server, user);

        const { folders } = (await newUser.api.get('/folders')).body;
        expect(await fetchSources(newUser)).toMatchObject([
            {
                kind: 'newsletter',
                title: 'Weekly',
                muted: true,
                folderId: folders[0].id,
                unreadCount: 1,
            },
        ]);
    });

    it('restores empty folders in their order', async () => {
        const user = await server.createUser();
        await user.api.post('/folders').send({ name: 'Work' });
        await user.api.post('/folders').send({ name: 'Art' });

        const newUser = await copyToNewAccount(server, user);

        expect((await newUser.api.get('/folders')).body.folders).toMatchObject([
            { name: 'Work' },
            { name: 'Art' },
        ]);
    });

    it('restores feed entries that share a URL once each, with their source', async () => {
        const posts = [1, 2].map((day) => createPost(day, { link: `/log#${day}` }));
        const user = await createFollower(server, serveFeed(site, posts).url);

        const newUser = await copyToNewAccount(server, user);

        const sourceId = (await newUser.api.get('/sources')).body.sources[0].id;
        expect(await listLibraryItems(newUser)).toMatchObject([{ sourceId }, { sourceId }]);
    });

    it('restores the items of two sources with one title to their own source', async () => {
        const user = await createFollower(server, serveFeed(site, [createPost(1)]).url);
        await user.api.post('/sources').send({ url: serveFeed(site, [createPost(2)]).url });

        const newUser = await copyToNewAccount(server, user);

        expect(await fetchSources(newUser)).toMatchObject([{ unreadCount: 1 }, { unreadCount: 1 }]);
    });

    it('restores an item to a feed that the account already follows', async () => {
        const feed = serveFeed(site, [createPost(1)]);
        const zip = await downloadExport(await createFollower(server, feed.url));
        feed.items = [];
        const newUser = await createFollower(server, feed.url);

        await importFile(server, newUser, zip);

        expect(await fetchSources(newUser)).toMatchObject([{ unreadCount: 1 }]);
    });

    it('adds no second copy of an entry whose feed was unavailable during the import', async () => {
        const feed = serveFeed(site, [createPost(1)]);
        const user = await createFollower(server, feed.url);
        feed.override = { status: 503 };
        const newUser = await copyToNewAccount(server, user);
        feed.override = undefined;

        await runPolls(server);

        expect(await listLibraryItems(newUser)).toHaveLength(1);
    });

    it('restores unopened mail of a muted newsletter', async () => {
        const user = await createUserWithMutedNewsletter(server);
        await sendNewsletter(server, { to: user.forwardingAddress });
        await server.runDueJobs();

        const newUser = await copyToNewAccount(server, user);

        expect(await listLibraryItems(newUser)).toMatchObject([
            { title: 'High water', wordCount: 5 },
        ]);
    });
});
