import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { RequestHandler } from 'express';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { describe, expect, it, vi } from 'vitest';
import { fetchSources } from '../../test/fixtures/feedFixtures.js';
import {
    createImage,
    failExtractionTask,
    fetchItems,
    fetchItemTitles,
    openNewestItem,
} from '../../test/fixtures/itemFixtures.js';
import {
    createUserWithMutedNewsletter,
    sendNewsletter,
} from '../../test/fixtures/newsletterFixtures.js';
import { runJobsAfter } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import type { Item } from '../items/itemTables.js';
import { getItemDirectory, getUserDirectory, writeDataFile } from '../storage/dataFiles.js';

const server = await startTestServer();
const site = await startTestSite();

async function receiveNewsletter(user: TestUser, message: SendMailOptions = {}): Promise<void> {
    await sendNewsletter(server, { to: user.forwardingAddress, ...message });
    await server.runDueJobs();
}

async function listRawMessages(user: TestUser): Promise<string[]> {
    const filePaths = await readdir(getUserDirectory(server.context.config, user.id), {
        recursive: true,
    });
    return filePaths.filter((filePath) => filePath.endsWith('.eml'));
}

it('acceptance check 1: mail to the forwarding address becomes an item and a source', async () => {
    const user = await server.createUser();

    await receiveNewsletter(user);

    expect(await openNewestItem(user)).toMatchObject({
        origin: 'newsletter',
        status: 'ready',
        title: 'High water',
        html: '<p>The gauge read four metres.</p>',
    });
    expect(await fetchSources(user)).toMatchObject([
        { kind: 'newsletter', title: 'River Weekly', url: 'editor@example.org', unreadCount: 1 },
    ]);
});

describe('sources', () => {
    it('groups the senders of one List-Id', async () => {
        const user = await server.createUser();
        const headers = { 'List-Id': 'Weekly <weekly.example.org>' };

        await receiveNewsletter(user, { headers });
        await receiveNewsletter(user, { headers, from: 'guest@example.org' });

        expect(await fetchSources(user)).toMatchObject([
            { url: 'weekly.example.org', unreadCount: 2 },
        ]);
    });

    it('attributes a manual forward to its original sender', async () => {
        const user = await server.createUser();
        const text = [
            '---------- Forwarded message ---------',
            'From: Editor <editor@example.org>',
            'Date: Mon, Jan 4, 2027 at 9:00 AM',
            'Subject: Weekly',
            'To: <reader@example.org>',
            '',
            'The gauge read four metres.',
        ].join('\n');

        await receiveNewsletter(user, {
            from: user.email,
            subject: 'Fwd: Weekly',
            text,
            html: undefined,
        });

        expect(await fetchItemTitles(user)).toEqual(['Weekly']);
        expect(await fetchSources(user)).toMatchObject([{ url: 'editor@example.org' }]);
    });

    it('keeps the title that the user gave a newsletter', async () => {
        const user = await server.createUser();
        await receiveNewsletter(user);
        const { sourceId } = await openNewestItem(user);
        await user.api.patch(`/sources/${sourceId}`).send({ title: 'Hydrology' }).expect(200);

        await receiveNewsletter(user, { subject: 'Low water' });

        expect(await openNewestItem(user)).toMatchObject({
            title: 'Low water',
            sourceTitle: 'Hydrology',
        });
    });

    it('stores the web address in List-Unsubscribe', async () => {
        const user = await server.createUser();
        const unsubscribeUrl = 'https://example.org/leave?reader=1';

        await receiveNewsletter(user, {
            headers: { 'List-Unsubscribe': `<mailto:leave@example.org>, <${unsubscribeUrl}>` },
        });

        expect(await fetchSources(user)).toMatchObject([{ unsubscribeUrl }]);
    });
});

describe('newsletters forwarded as attachments', () => {
    const createAttachment = (
        name: string,
        html = `<p>${name} all day.</p>`,
    ): { filename: string; content: string } => ({
        filename: `${name}.eml`,
        content: [
            `From: ${name} <${name}@example.org>`,
            `Subject: ${name} forecast`,
            `List-Unsubscribe: <https://example.org/${name}>`,
            'Content-Type: text/html',
            '',
            html,
        ].join('\r\n'),
    });
    const attachments = [createAttachment('Rain'), createAttachment('Snow')];

    async function openItemByTitle(user: TestUser, title: string, filter = 'all'): Promise<Item> {
        const item = (await fetchItems(user, filter)).find((listed) => listed.title === title);
        return (await user.api.get(`/items/${item?.id}`).expect(200)).body;
    }

    it('gives each an item in its own source', async () => {
        const user = await server.createUser();

        await receiveNewsletter(user, { attachments });

        expect(await fetchSources(user)).toMatchObject([
            { title: 'Rain', unreadCount: 1, unsubscribeUrl: 'https://example.org/Rain' },
            { title: 'Snow', unreadCount: 1, unsubscribeUrl: 'https://example.org/Snow' },
        ]);
    });

    it('stores only its own raw message with each', async () => {
        const user = await server.createUser();

        await receiveNewsletter(user, { attachments });

        const { id } = await openItemByTitle(user, 'Snow forecast');
        const directory = getItemDirectory(server.context.config, { id, userId: user.id });
        const rawMessage = await readFile(path.join(directory, 'original.eml'), 'utf8');
        expect(rawMessage).toBe(createAttachment('Snow').content);
    });

    it('keeps the others when one cannot be extracted', async () => {
        const user = await server.createUser();

        await receiveNewsletter(user, {
            attachments: [createAttachment('Fog', '<div>'.repeat(600)), ...attachments],
        });

        expect(await openItemByTitle(user, 'Snow forecast')).toMatchObject({ status: 'ready' });
    });

    it('recovers the second when its failed item is retried', async () => {
        const user = await server.createUser();
        const { restoreExtraction } = failExtractionTask(server, 'extractMail');
        await receiveNewsletter(user, { attachments });
        await runJobsAfter(server, [10, 10]);
        restoreExtraction();
        const { id } = await openItemByTitle(user, 'Snow forecast');

        await user.api.post(`/items/${id}/retry`).expect(200);
        await server.runDueJobs();

        expect((await user.api.get(`/items/${id}`)).body.html).toBe('<p>Snow all day.</p>');
    });

    it('reads the second from an enclosing mail that version 1.0 stored', async () => {
        const user = await server.createUser();
        await receiveNewsletter(user, { attachments });
        const { sourceId } = await openItemByTitle(user, 'Snow forecast');
        await user.api.patch(`/sources/${sourceId}`).send({ muted: true }).expect(200);
        await receiveNewsletter(user, { attachments });
        const { id } = await openItemByTitle(user, 'Snow forecast', 'archived');
        const { message } = await createTransport({ streamTransport: true }).sendMail({
            attachments,
        });
        const directory = getItemDirectory(server.context.config, { id, userId: user.id });
        await writeFile(path.join(directory, 'original.eml'), message);

        await server.runDueJobs();

        expect((await user.api.get(`/items/${id}`)).body.html).toBe('<p>Snow all day.</p>');
    });
});

describe('mail of a muted newsletter', () => {
    it('is archived on arrival', async () => {
        const user = await createUserWithMutedNewsletter(server);

        await receiveNewsletter(user);

        expect(await fetchItemTitles(user, 'archived')).toEqual(['High water']);
    });

    it('causes no image request on arrival', async () => {
        const user = await createUserWithMutedNewsletter(server);
        const handler = vi.fn<RequestHandler>((_request, response) => response.end());

        await receiveNewsletter(user, {
            html: `<p>Noon.</p><img src="${site.serveHandler(handler)}">`,
        });

        expect(handler).not.toHaveBeenCalled();
    });

    it('gets its images once it is opened', async () => {
        const user = await createUserWithMutedNewsletter(server);
        const imageUrl = site.serveContent(await createImage(), 'image/jpeg');
        await receiveNewsletter(user, { html: `<p>Noon.</p><img src="${imageUrl}">` });

        await openNewestItem(user, 'archived');
        await server.runDueJobs();

        expect((await openNewestItem(user, 'archived')).html).toContain('src="/images/');
    });
});

describe('files', () => {
    it('stores an inline image', async () => {
        const user = await server.createUser();

        await receiveNewsletter(user, {
            html: '<p>The weir at noon.</p><img src="cid:weir" alt="The weir">',
            attachments: [{ cid: 'weir', filename: 'weir.jpg', content: await createImage() }],
        });

        expect((await openNewestItem(user)).html).toContain('src="/images/');
    });

    it('keeps one raw message with its item', async () => {
        const user = await server.createUser();

        await receiveNewsletter(user);

        const { id } = await openNewestItem(user);
        expect(await listRawMessages(user)).toEqual([path.join('items', id, 'original.eml')]);
    });

    it('deletes the raw message with its item', async () => {
        const user = await server.createUser();
        await receiveNewsletter(user);

        await user.api.delete(`/items/${(await openNewestItem(user)).id}`).expect(204);
        await server.runDueJobs();

        expect(await listRawMessages(user)).toEqual([]);
    });
});

describe('faults', () => {
    it('shows mail that cannot be extracted as a failed item', async () => {
        const user = await server.createUser();

        await receiveNewsletter(user, { html: '<div>'.repeat(600) });

        expect(await fetchItems(user)).toMatchObject([
            { title: 'High water', sourceTitle: 'River Weekly', failureCause: 'too_deeply_nested' },
        ]);
    });

    it('shows mail as a failed item once the extractor has thrown three times', async () => {
        const user = await server.createUser();
        vi.spyOn(server.context.extractionPool, 'runTask').mockRejectedValue(new Error('Fault'));

        await receiveNewsletter(user);
        await runJobsAfter(server, [10, 10]);

        expect(await fetchItems(user)).toMatchObject([{ failureCause: 'internal_error' }]);
    });

    /** Leaves the mail's job due for a retry, with its item inserted. */
    async function receiveWithDiskFailure(user: TestUser): Promise<void> {
        const itemsDirectory = path.join(getUserDirectory(server.context.config, user.id), 'items');
        await writeDataFile(itemsDirectory, Buffer.from('A file at the path of the directory'));
        await receiveNewsletter(user);
        await rm(itemsDirectory);
    }

    it('completes the same item when an interrupted job runs again', async () => {
        const user = await server.createUser();
        await receiveWithDiskFailure(user);
        const { id } = await openNewestItem(user);

        await runJobsAfter(server, [10]);

        expect(await fetchItems(user)).toMatchObject([{ id, status: 'ready' }]);
    });

    it('fails the item of an interrupted job whose extraction then times out', async () => {
        const user = await server.createUser();
        await receiveWithDiskFailure(user);
        failExtractionTask(server, 'extractMail');

        await runJobsAfter(server, [10, 10]);

        expect(await fetchItems(user)).toMatchObject([{ status: 'failed' }]);
    });
});
