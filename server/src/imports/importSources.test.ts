import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { fetchSources, serveFeed } from '../../test/fixtures/feedFixtures.js';
import { importFile } from '../../test/fixtures/importFixtures.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { FetchError } from '../fetching/fetchError.js';
import { listFolders } from '../sources/folderQueries.js';

const server = await startTestServer();
const site = await startTestSite();

function createFeedUrl(): string {
    return serveFeed(site).url;
}

function serveStatus(status: number): string {
    return site.serveHandler((_request, response) => response.sendStatus(status));
}

function createOpml(urlsByGroup: Record<string, string[]>): string {
    const groups = Object.entries(urlsByGroup).map(([name, urls]) => {
        const outlines = urls.map((url) => `<outline type="rss" text="Feed" xmlUrl="${url}"/>`);
        return `<outline text="${name}">${outlines.join('')}</outline>`;
    });
    return `<opml version="2.0"><body>${groups.join('')}</body></opml>`;
}

async function listFolderNames(user: TestUser): Promise<string[]> {
    return (await listFolders(server.context.database, user.id)).map(({ name }) => name);
}

function rejectNextFetch(error: Error): void {
    const fetchUrl = vi.spyOn(server.context, 'fetchUrl').mockRejectedValueOnce(error);
    onTestFinished(() => fetchUrl.mockRestore());
}

describe('OPML import', () => {
    it('acceptance check 4: 2 groups with 10 feeds, one invalid, give 2 folders, 9 added and 1 failed', async () => {
        const user = await server.createUser();
        const opml = createOpml({
            News: Array.from({ length: 5 }, createFeedUrl),
            Essays: [...Array.from({ length: 4 }, createFeedUrl), 'not a url'],
        });

        const result = await importFile(server, user, opml);

        expect(result).toMatchObject({
            format: 'opml',
            status: 'completed',
            addedCount: 9,
            skippedCount: 0,
            failedCount: 1,
        });
        expect(await listFolderNames(user)).toEqual(['News', 'Essays']);
    });

    it('skips a followed feed without creating its folder', async () => {
        const user = await server.createUser();
        const url = createFeedUrl();
        await user.api.post('/sources').send({ url });

        const result = await importFile(server, user, createOpml({ News: [url] }));

        expect(result).toMatchObject({ addedCount: 0, skippedCount: 1 });
        expect(await listFolderNames(user)).toEqual([]);
    });

    it('files a feed that two groups list under the first', async () => {
        const user = await server.createUser();
        const url = createFeedUrl();

        const result = await importFile(server, user, createOpml({ News: [url], Essays: [url] }));

        expect(result).toMatchObject({ addedCount: 1, skippedCount: 1 });
        expect(await listFolderNames(user)).toEqual(['News']);
    });

    it('creates no folder for a group named Unfiled', async () => {
        const user = await server.createUser();

        await importFile(server, user, createOpml({ Unfiled: [createFeedUrl()] }));

        expect(await fetchSources(user)).toMatchObject([{ folderId: null }]);
    });

    it('truncates a folder name to 40 characters', async () => {
        const user = await server.createUser();

        await importFile(server, user, createOpml({ ['x'.repeat(50)]: [createFeedUrl()] }));

        expect(await listFolderNames(user)).toEqual(['x'.repeat(40)]);
    });

    it.each([
        { name: 'a malformed URL', url: 'htp:/feed', reason: 'invalid_url' },
        { name: 'status 404', url: serveStatus(404), reason: 'not_found' },
        { name: 'status 410', url: serveStatus(410), reason: 'not_found' },
        { name: 'an HTML page', url: site.serveContent('<p>For sale</p>'), reason: 'not_a_feed' },
    ])('reports $name as $reason', async ({ url, reason }) => {
        const user = await server.createUser();

        const result = await importFile(server, user, createOpml({ News: [url] }));

        expect(result.failures).toEqual([{ reason, title: 'Feed', url }]);
    });

    it('reports a domain that does not exist as unknown_host', async () => {
        const user = await server.createUser();
        rejectNextFetch(new FetchError('unknown_host', 'ENOTFOUND'));

        const result = await importFile(server, user, createOpml({ News: [createFeedUrl()] }));

        expect(result.failures).toMatchObject([{ reason: 'unknown_host' }]);
    });

    it('adds a feed after a temporary failure', async () => {
        const user = await server.createUser();

        const result = await importFile(server, user, createOpml({ News: [serveStatus(503)] }));

        expect(result).toMatchObject({ addedCount: 1, failedCount: 0 });
    });

    it('counts the feeds of an interrupted attempt as added', async () => {
        const user = await server.createUser();
        rejectNextFetch(new Error('Simulated crash'));
        const interrupted = await importFile(
            server,
            user,
            createOpml({ News: [createFeedUrl(), createFeedUrl()] }),
        );

        advanceClock({ minutes: 1 });
        await server.runDueJobs();

        const response = await user.api.get(`/imports/${interrupted.id}`);
        expect(interrupted.status).toBe('running');
        expect(response.body).toMatchObject({
            status: 'completed',
            addedCount: 2,
            skippedCount: 0,
        });
    });
});
