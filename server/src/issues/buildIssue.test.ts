import { existsSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { compileSamplePdf } from '../../dev/sampleSite/sampleFiles.js';
import { linkKindle, registerPhone } from '../../test/fixtures/deviceFixtures.js';
import {
    buildAndSend,
    createSubscriberWithQueue,
    failTypesetting,
    fetchIssue,
    listQueuedIds,
    queueItems,
} from '../../test/fixtures/issueFixtures.js';
import { createImage } from '../../test/fixtures/itemFixtures.js';
import { runJobsAfter } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { readPdf } from '../../test/typesetPdfReader.js';
import { users } from '../accounts/accountTables.js';
import { getUserDirectory } from '../storage/dataFiles.js';
import { buildIssue } from './buildIssue.js';

const server = await startTestServer();
const site = await startTestSite();

async function downloadFile(user: TestUser, path: string): Promise<Buffer> {
    return (await user.api.get(path).responseType('blob').expect(200)).body;
}

async function downloadEpubMarkup(user: TestUser, issueId: string): Promise<string> {
    const bytes = await downloadFile(user, `/issues/${issueId}/epub`);
    const pages = unzipSync(bytes, { filter: ({ name }) => name.endsWith('.xhtml') });
    return Object.values(pages)
        .map((page) => strFromU8(page))
        .join('');
}

async function buildUntilFailed(user: TestUser): Promise<string> {
    failTypesetting(server);
    const { id } = await buildAndSend(server, user);
    await runJobsAfter(server, [1, 1]);
    return id;
}

describe('buildIssue', () => {
    it.each([
        ['epub', 'application/epub+zip'],
        ['pdf', 'application/pdf'],
    ])('names the %s download after the number and date', async (format, mediaType) => {
        const user = await createSubscriberWithQueue(server);
        const issue = await buildAndSend(server, user);

        const response = await user.api.get(`/issues/${issue.id}/${format}`);

        expect(response.headers).toMatchObject({
            'content-type': mediaType,
            'content-disposition': expect.stringMatching(/"Inkfold 1 - \d+ \w+ \d{4}\.\w+"/),
        });
    });

    it('prints markup characters in a title and a text unchanged', async () => {
        const user = await server.createUser({ isSubscribed: true });
        await queueItems(server, user, [{ title: 'D&D <5e>', html: '<p>#set page() $x$ ]</p>' }]);

        const { id } = await buildAndSend(server, user);

        const pdf = await readPdf(await downloadFile(user, `/issues/${id}/pdf`));
        expect(pdf.text).toMatch(/D&D <5e>.*#set page\(\) \$x\$ \]/);
        expect(await downloadEpubMarkup(user, id)).toMatch(
            /D&amp;D &lt;5e&gt;.*#set page\(\) \$x\$ \]/s,
        );
    });

    it('embeds an image in both formats after its site went offline', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const image = await createImage();
        let isOnline = true;
        const imageUrl = site.serveHandler((_request, response) =>
            isOnline ? response.type('jpeg').send(image) : response.sendStatus(503),
        );
        await queueItems(server, user, [{ html: `<img src="${imageUrl}" alt="The weir">` }]);
        isOnline = false;

        const { id } = await buildAndSend(server, user);

        const pdf = await readPdf(await downloadFile(user, `/issues/${id}/pdf`));
        expect(pdf.pages.at(-1)?.imageCount).toBe(1);
        expect(await downloadEpubMarkup(user, id)).toMatch(/<img [^>]*alt="The weir"/);
    });

    it('embeds the original pages of an uploaded PDF that was deleted before the build', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const bytes = Buffer.from(compileSamplePdf());
        const item = (await user.api.post('/items/files').attach('file', bytes, 'Walls.pdf')).body;
        await server.runDueJobs();
        await user.api.patch(`/items/${item.id}`).send({ state: 'queued' });
        const { id } = (await user.api.post('/issues')).body;
        await user.api.delete(`/items/${item.id}`);

        await server.runDueJobs();

        const originalPdf = await readPdf(bytes);
        const issuePdf = await readPdf(await downloadFile(user, `/issues/${id}/pdf`));
        expect(issuePdf.pages.at(-1)?.text).toContain(originalPdf.pages.at(-1)?.text);
    });

    it('sends nothing more when the job runs again', async () => {
        const user = await createSubscriberWithQueue(server);
        const kindle = await linkKindle(server, user);
        const issue = await buildAndSend(server, user);

        await buildIssue(server.context, issue.id, 2);
        await server.runDueJobs();

        expect(kindle.listMessages()).toHaveLength(1);
    });

    it('deletes its files when the account was deleted during the build', async () => {
        const { config, database, typesettingPool } = server.context;
        const user = await createSubscriberWithQueue(server);
        await user.api.post('/issues');
        vi.spyOn(typesettingPool, 'runTask').mockImplementationOnce(async () => {
            await database.delete(users).where(eq(users.id, user.id));
            return { fileName: 'Inkfold 1.pdf', fallbackErrors: [] };
        });

        await server.runDueJobs();

        expect(existsSync(getUserDirectory(config, user.id))).toBe(false);
    });

    it('retries after a failed attempt', async () => {
        const user = await createSubscriberWithQueue(server);
        const { restoreTypesetting } = failTypesetting(server);
        const { id } = await buildAndSend(server, user);
        restoreTypesetting();

        await runJobsAfter(server, [1]);

        expect(await fetchIssue(user, id)).toMatchObject({ status: 'ready' });
    });

    it('fails the issue and its deliveries after three attempts', async () => {
        const user = await createSubscriberWithQueue(server);

        const issueId = await buildUntilFailed(user);

        expect(await fetchIssue(user, issueId)).toMatchObject({
            status: 'failed',
            deliveries: [{ status: 'failed', error: 'build_failed' }],
        });
    });

    it('restores the queue order when the build fails', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const itemIds = await queueItems(server, user, [{}, { sourceTitle: 'Harbour Review' }, {}]);

        await buildUntilFailed(user);

        expect(await listQueuedIds(user)).toEqual(itemIds);
    });

    it('sends a push when the build fails', async () => {
        const user = await createSubscriberWithQueue(server);
        const phone = await registerPhone(server, user);

        await buildUntilFailed(user);

        expect(phone.takePushes()).toMatchObject([{ title: 'Issue 1 couldn’t be built' }]);
    });
});
