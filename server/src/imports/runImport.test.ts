import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { importFile, listLibraryItems } from '../../test/fixtures/importFixtures.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';

const server = await startTestServer();
const site = await startTestSite();
const baseUrl = site.serveHandler((_request, response) => response.sendStatus(404));

/** Returns a wallabag export, oldest entry first. */
function createExport(entryCount: number, values: object = {}): string {
    const entries = Array.from({ length: entryCount }, (_, index) => ({
        is_archived: 0,
        title: `Entry ${index}`,
        url: `${baseUrl}/${index}`,
        content: '<p>The river rose.</p>',
        created_at: new Date(Date.UTC(2020, 0, index)),
        ...values,
    }));
    return JSON.stringify(entries);
}

describe('runImport', () => {
    it('resumes after a failed batch with correct counts', async () => {
        const { database } = server.context;
        const user = await server.createUser();
        await database.execute(
            sql`alter table items add constraint fault check (title <> 'Entry 150')`,
        );
        const interrupted = await importFile(
            server,
            user,
            createExport(250, { is_archived: 1, content: '' }),
        );
        await database.execute(sql`alter table items drop constraint fault`);

        advanceClock({ minutes: 1 });
        await server.runDueJobs();

        const response = await user.api.get(`/imports/${interrupted.id}`);
        expect(interrupted).toMatchObject({ status: 'running', totalCount: 250, addedCount: 100 });
        expect(response.body).toMatchObject({
            status: 'completed',
            addedCount: 250,
            skippedCount: 0,
        });
    });

    it('counts every failure and lists the first 200', async () => {
        const user = await server.createUser();

        const result = await importFile(server, user, createExport(250, { url: '' }));

        expect(result).toMatchObject({ failedCount: 250, failures: { length: 200 } });
    });

    it('processes only the 20 newest items at once', async () => {
        const user = await server.createUser();

        await importFile(server, user, createExport(21));

        const waitingItems = (await listLibraryItems(user)).filter(
            ({ status }) => status !== 'ready',
        );
        expect(waitingItems).toMatchObject([{ title: 'Entry 0', status: 'processing' }]);
    });

    it('processes the remaining items after the group interval', async () => {
        const user = await server.createUser();
        await importFile(server, user, createExport(21));

        advanceClock({ minutes: 1 });
        await server.runDueJobs();

        expect((await listLibraryItems(user)).at(-1)).toMatchObject({
            status: 'ready',
            minutes: 1,
        });
    });

    it('processes a waiting item at once when it is opened', async () => {
        const user = await server.createUser();
        await importFile(server, user, createExport(21));
        const itemPath = `/items/${(await listLibraryItems(user)).at(-1)?.id}`;

        await user.api.get(itemPath);
        await server.runDueJobs();

        expect((await user.api.get(itemPath)).body.html).toBe('<p>The river rose.</p>');
    });
});
