import type { RequestHandler } from 'express';
import { describe, expect, it, vi } from 'vitest';
import {
    createArticlePage,
    createParagraphs,
    failExtractionTask,
    fetchItems,
} from '../../test/fixtures/itemFixtures.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { getOnlyRow } from '../database/database.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { insertItems, type NewItem } from './insertItems.js';
import type { Item } from './itemTables.js';

const server = await startTestServer();
const site = await startTestSite();

async function processAndOpen(user: TestUser, itemId: string): Promise<Item & { html: string }> {
    advanceClock({ minutes: 1 });
    await server.runDueJobs();
    return (await user.api.get(`/items/${itemId}`)).body;
}

async function saveAndOpen(user: TestUser, url: string): Promise<Item & { html: string }> {
    return processAndOpen(user, (await user.api.post('/items').send({ url })).body.id);
}

async function insertSummaryEntry(user: TestUser, values: Partial<NewItem>): Promise<string> {
    const { database } = server.context;
    const entry = {
        title: 'Crews at dawn',
        suppliedHtml: '<p>The river crews measured the water.</p>',
        isSummary: true,
    };
    const { id } = getOnlyRow(
        await insertItems(database, [{ userId: user.id, origin: 'feed', ...entry, ...values }]),
    );
    await enqueueJob(database, 'processBackgroundItem', id);
    return id;
}

describe('processing a link', () => {
    it('stores the title, word count and reading time', async () => {
        const url = site.serveContent(
            createArticlePage({ title: 'D&amp;D &lt;5e&gt;', body: createParagraphs(10) }),
        );

        const item = await saveAndOpen(await server.createUser(), url);

        expect(item).toMatchObject({
            status: 'ready',
            title: 'D&D <5e>',
            wordCount: 500,
            minutes: 3,
        });
    });

    it('fails a page of fewer than 150 words and keeps its URL', async () => {
        const url = site.serveContent(createArticlePage({ body: createParagraphs(2) }));

        const item = await saveAndOpen(await server.createUser(), url);

        expect(item).toMatchObject({ status: 'failed', failureCause: 'no_article', url });
    });

    it.each([
        [404, 'not_found'],
        [403, 'blocked'],
    ])('reports status %i as %s', async (status, failureCause) => {
        const url = site.serveHandler((_request, response) => response.sendStatus(status));

        const item = await saveAndOpen(await server.createUser(), url);

        expect(item).toMatchObject({ status: 'failed', failureCause });
    });

    it('retries after a transient error', async () => {
        const user = await server.createUser();
        const handler = vi
            .fn<RequestHandler>((_request, response) => response.send(createArticlePage()))
            .mockImplementationOnce((_request, response) => response.sendStatus(503));
        const { id } = await saveAndOpen(user, site.serveHandler(handler));

        const item = await processAndOpen(user, id);

        expect(item.status).toBe('ready');
    });

    it('fails as unreachable after three reset connections', async () => {
        const user = await server.createUser();
        const { id } = await saveAndOpen(
            user,
            site.serveHandler((request) => request.socket.destroy()),
        );
        await processAndOpen(user, id);

        const item = await processAndOpen(user, id);

        expect(item).toMatchObject({ status: 'failed', failureCause: 'unreachable' });
    });
});

describe('processing a feed summary', () => {
    it("takes the text of the entry's page and keeps the feed's title", async () => {
        const user = await server.createUser();
        const id = await insertSummaryEntry(user, { url: site.serveContent(createArticlePage()) });

        const item = await processAndOpen(user, id);

        expect(item).toMatchObject({ title: 'Crews at dawn', wordCount: 300, isSummary: false });
    });

    it('keeps a summary that is longer than its page', async () => {
        const user = await server.createUser();
        const id = await insertSummaryEntry(user, {
            url: site.serveContent(createArticlePage({ body: createParagraphs(4) })),
            suppliedHtml: createParagraphs(7),
        });

        const item = await processAndOpen(user, id);

        expect(item.wordCount).toBe(350);
    });

    it('takes the page of an entry whose content shows nothing', async () => {
        const user = await server.createUser();
        const id = await insertSummaryEntry(user, {
            url: site.serveContent(createArticlePage()),
            suppliedHtml: '<p>&nbsp;</p>',
            isSummary: false,
        });

        const item = await processAndOpen(user, id);

        expect(item.wordCount).toBe(300);
    });

    it('keeps the summary when extracting the page exceeds its timeout', async () => {
        const user = await server.createUser();
        const id = await insertSummaryEntry(user, { url: site.serveContent(createArticlePage()) });
        failExtractionTask(server, 'extractPage');

        const item = await processAndOpen(user, id);

        expect(item).toMatchObject({ status: 'ready', isSummary: true });
    });

    it('does not fetch the page of a deferred entry on arrival', async () => {
        const handler = vi.fn<RequestHandler>((_request, response) => response.end());
        await insertSummaryEntry(await server.createUser(), {
            url: site.serveHandler(handler),
            isDeferred: true,
        });

        await server.runDueJobs();

        expect(handler).not.toHaveBeenCalled();
    });

    it('fetches the page of a deferred entry once it is opened', async () => {
        const user = await server.createUser();
        const id = await insertSummaryEntry(user, {
            url: site.serveContent(createArticlePage()),
            isDeferred: true,
        });
        await processAndOpen(user, id);

        const item = await processAndOpen(user, id);

        expect(item).toMatchObject({ status: 'ready', wordCount: 300 });
    });

    it.each(['inbox', 'queued'])(
        'fetches the page of a deferred entry moved to state=%s',
        async (state) => {
            const user = await server.createUser();
            const url = site.serveContent(createArticlePage());
            const id = await insertSummaryEntry(user, { url, isDeferred: true, state: 'archived' });
            await server.runDueJobs();

            await user.api.patch(`/items/${id}`).send({ state }).expect(200);
            await server.runDueJobs();

            expect(await fetchItems(user)).toMatchObject([{ wordCount: 300 }]);
        },
    );

    it('ignores the failure of a job that started before its deferred entry was opened', async () => {
        const user = await server.createUser();
        const url = site.serveContent(createArticlePage());
        const id = await insertSummaryEntry(user, { url, isDeferred: true });
        const spy = vi
            .spyOn(server.context.extractionPool, 'runTask')
            .mockImplementation(async () => {
                spy.mockRestore();
                await user.api.get(`/items/${id}`);
                return { ok: false, cause: 'no_article' };
            });

        const item = await processAndOpen(user, id);

        expect(item.status).toBe('ready');
    });
});
