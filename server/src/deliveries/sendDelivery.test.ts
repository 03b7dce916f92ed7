import { unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import {
    linkKindle,
    linkRevokedTablet,
    linkTablet,
    refuseMail,
    registerPhone,
} from '../../test/fixtures/deviceFixtures.js';
import {
    buildAndSend,
    createSubscriberWithQueue,
    fetchIssue,
    listQueuedIds,
    queueItems,
} from '../../test/fixtures/issueFixtures.js';
import { advanceClock, runJobsAfter, runJobsAfterDays, setClock } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { getOnlyRow } from '../database/database.js';
import type { Device } from '../devices/deviceTables.js';
import { linkDevice } from '../devices/linkDevice.js';
import { buildIssue } from '../issues/buildIssue.js';
import { MS_PER_MINUTE } from '../units.js';
import { sendDelivery } from './sendDelivery.js';

const server = await startTestServer();
const { tabletClient } = server.dependencies;

async function fetchOnlyDevice(user: TestUser): Promise<Device> {
    return getOnlyRow((await user.api.get('/devices')).body.devices);
}

async function countArchivedItems(user: TestUser): Promise<number> {
    return (await user.api.get('/items').query({ filter: 'archived' })).body.items.length;
}

/** Returns the id of the issue's only delivery. */
async function buildWithoutSending(user: TestUser): Promise<string> {
    const { id } = (await user.api.post('/issues').expect(201)).body;
    await buildIssue(server.context, id, 1);
    return getOnlyRow((await fetchIssue(user, id)).deliveries).id;
}

describe('a successful delivery', () => {
    it('acceptance check 8: a mail-in device is sent an EPUB with a cover, contents and dividers', async () => {
        const user = await server.createUser({ isSubscribed: true });
        await queueItems(server, user, [
            { sourceTitle: 'Field Notes' },
            { sourceTitle: 'Harbour Review' },
        ]);
        const kindle = await linkKindle(server, user);

        const issue = await buildAndSend(server, user);

        const attachment = getOnlyRow(getOnlyRow(kindle.listMessages()).attachments);
        const fileNames = Object.keys(unzipSync(attachment.content)).map((name) =>
            name.split('/').at(-1),
        );
        expect(issue.deliveries).toMatchObject([
            { targetName: 'Kindle', status: 'sent', attempts: 1 },
        ]);
        expect(fileNames).toEqual(
            expect.arrayContaining([
                'cover.jpg',
                'contents.xhtml',
                'section-1.xhtml',
                'section-2.xhtml',
            ]),
        );
    });

    it("mails the EPUB from the user's own sender address", async () => {
        const user = await createSubscriberWithQueue(server);
        const kindle = await linkKindle(server, user);

        const issue = await buildAndSend(server, user);

        expect(kindle.listMessages()).toMatchObject([
            {
                from: { value: [{ address: user.senderAddress }] },
                attachments: [
                    { filename: issue.fileNames?.epub, contentType: 'application/epub+zip' },
                ],
            },
        ]);
    });

    it('uploads the PDF to a tablet', async () => {
        const user = await createSubscriberWithQueue(server);
        const tablet = await linkTablet(server, user);

        await buildAndSend(server, user);

        const document = getOnlyRow(tabletClient.listDocuments(tablet.deviceToken));
        expect(document.title).toMatch(/^Inkfold 1 - .* \d{4}$/);
        expect(document.bytes.toString('latin1', 0, 5)).toBe('%PDF-');
    });

    it('archives the items of an issue that has no device', async () => {
        const user = await createSubscriberWithQueue(server);

        await buildAndSend(server, user);

        expect(await countArchivedItems(user)).toBe(2);
    });

    it('archives the items although another target fails', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkKindle(server, user);
        await linkRevokedTablet(server, user);

        await buildAndSend(server, user);
        await runJobsAfter(server, [5, 30, 120]);

        expect(await countArchivedItems(user)).toBe(2);
    });
});

describe('a failing delivery', () => {
    it('acceptance check 9: a revoked tablet link fails after 3 retries, marks the device and sends a push naming it', async () => {
        const user = await createSubscriberWithQueue(server);
        const phone = await registerPhone(server, user);
        await linkRevokedTablet(server, user);

        const { id } = await buildAndSend(server, user);
        await runJobsAfter(server, [5, 30, 120]);

        expect((await fetchIssue(user, id)).deliveries).toMatchObject([
            { status: 'failed', attempts: 4, error: 'link_revoked', nextAttemptAt: null },
        ]);
        expect(await fetchOnlyDevice(user)).toMatchObject({ status: 'error' });
        expect(phone.takePushes()).toMatchObject([
            { title: 'Issue 1 didn’t reach your reMarkable', data: { kind: 'issue', issueId: id } },
        ]);
    });

    it.each([
        { elapsedMinutes: [], expectedDelayMinutes: 5 },
        { elapsedMinutes: [9], expectedDelayMinutes: 30 },
        { elapsedMinutes: [9, 45], expectedDelayMinutes: 120 },
    ])(
        'schedules a retry $expectedDelayMinutes minutes after the previous failure',
        async ({ elapsedMinutes, expectedDelayMinutes }) => {
            setClock(Date.now());
            const user = await createSubscriberWithQueue(server);
            await linkRevokedTablet(server, user);

            const { id } = await buildAndSend(server, user);
            await runJobsAfter(server, elapsedMinutes);

            const nextAttemptAt = new Date(
                Date.now() + expectedDelayMinutes * MS_PER_MINUTE,
            ).toISOString();
            expect((await fetchIssue(user, id)).deliveries).toMatchObject([
                { status: 'pending', nextAttemptAt },
            ]);
        },
    );

    it('makes no attempt when the job runs before nextAttemptAt', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkRevokedTablet(server, user);
        const { id, deliveries } = await buildAndSend(server, user);

        await sendDelivery(server.context, getOnlyRow(deliveries).id);

        expect((await fetchIssue(user, id)).deliveries).toEqual(deliveries);
    });

    it('marks the device as error at the first revoked attempt', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkRevokedTablet(server, user);

        await buildAndSend(server, user);

        expect(await fetchOnlyDevice(user)).toMatchObject({ status: 'error' });
    });

    it('reports a tablet token from a previous encryption key as link_revoked', async () => {
        const user = await createSubscriberWithQueue(server);
        const config = { ...server.context.config, encryptionKey: Buffer.alloc(32, 'previous') };
        await linkDevice({ ...server.context, config }, user.id, {
            kind: 'tablet',
            code: 'abcdefgh',
        });

        const { deliveries } = await buildAndSend(server, user);

        expect(deliveries).toMatchObject([{ error: 'link_revoked' }]);
    });

    it('keeps the device linked while the relay is unavailable', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkKindle(server, user);
        refuseMail(server, 451);

        await buildAndSend(server, user);

        expect(await fetchOnlyDevice(user)).toMatchObject({ status: 'linked' });
    });

    it('keeps the items reserved during the retries', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkRevokedTablet(server, user);
        await buildAndSend(server, user);
        await runJobsAfter(server, [5, 30]);

        const response = await user.api.post('/issues');

        expect(response.body.code).toBe('queue_empty');
    });

    it('returns the items to the front of the queue once every target has failed', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkKindle(server, user);
        await linkRevokedTablet(server, user);
        refuseMail(server, 451);
        await buildAndSend(server, user);
        const laterItemIds = await queueItems(server, user);

        await runJobsAfter(server, [5, 30, 120]);

        expect(await listQueuedIds(user)).toEqual([...user.itemIds, ...laterItemIds]);
    });

    it('is sent without delay once the tablet is linked again', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkRevokedTablet(server, user);
        const { id } = await buildAndSend(server, user);

        const tablet = await linkTablet(server, user);
        await server.runDueJobs();

        expect((await fetchIssue(user, id)).deliveries).toMatchObject([
            { status: 'sent', error: null },
        ]);
        expect(tabletClient.listDocuments(tablet.deviceToken)).toHaveLength(1);
    });

    it('reports a device that was unlinked during the retries', async () => {
        const user = await createSubscriberWithQueue(server);
        const tablet = await linkRevokedTablet(server, user);
        const { id } = await buildAndSend(server, user);

        await user.api.delete(`/devices/${tablet.id}`);
        await runJobsAfter(server, [5]);

        expect((await fetchIssue(user, id)).deliveries).toMatchObject([
            { error: 'device_unlinked' },
        ]);
    });

    it('finishes after the subscription has expired', async () => {
        const user = await createSubscriberWithQueue(server);
        const kindle = await linkKindle(server, user);
        const { acceptMail } = refuseMail(server, 451);
        await buildAndSend(server, user);
        acceptMail();

        await runJobsAfterDays(server, 400);

        expect(kindle.listMessages()).toHaveLength(1);
    });
});

describe('an interrupted delivery', () => {
    it('repeats an unconfirmed message with the same Message-ID', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkKindle(server, user);
        const deliveryId = await buildWithoutSending(user);
        const onMessage = vi
            .spyOn(server.sink, 'onMessage')
            .mockRejectedValueOnce(new Error('Timeout'));
        await sendDelivery(server.context, deliveryId);
        advanceClock({ minutes: 5 });

        await sendDelivery(server.context, deliveryId);

        const messageIds = onMessage.mock.calls.map(([message]) => message.messageId);
        expect(messageIds).toEqual([expect.any(String), messageIds[0]]);
    });

    it('does not upload again when recording the outcome failed', async () => {
        const user = await createSubscriberWithQueue(server);
        const tablet = await linkTablet(server, user);
        const deliveryId = await buildWithoutSending(user);
        vi.spyOn(server.context.database, 'transaction').mockRejectedValueOnce(
            new Error('ECONNRESET'),
        );
        await expect(sendDelivery(server.context, deliveryId)).rejects.toThrow('ECONNRESET');

        await sendDelivery(server.context, deliveryId);

        expect(tabletClient.listDocuments(tablet.deviceToken)).toHaveLength(1);
    });
});
