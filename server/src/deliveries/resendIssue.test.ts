import { describe, expect, it } from 'vitest';
import { linkKindle, linkTablet, refuseMail } from '../../test/fixtures/deviceFixtures.js';
import {
    buildAndSend,
    createSubscriberWithQueue,
    fetchIssue,
    listQueuedIds,
} from '../../test/fixtures/issueFixtures.js';
import { runJobsAfter } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();

describe('POST /issues/{id}/deliveries', () => {
    it('sends a sent issue again to the requested target only', async () => {
        const user = await createSubscriberWithQueue(server);
        const kindle = await linkKindle(server, user);
        const tablet = await linkTablet(server, user);
        const { id } = await buildAndSend(server, user);

        await user.api.post(`/issues/${id}/deliveries`).send({ targets: ['mailin'] });
        await server.runDueJobs();

        expect(kindle.listMessages()).toHaveLength(2);
        expect(server.dependencies.tabletClient.listDocuments(tablet.deviceToken)).toHaveLength(1);
    });

    it('uses a new Message-ID, so that the recipient does not discard the message', async () => {
        const user = await createSubscriberWithQueue(server);
        const kindle = await linkKindle(server, user);
        const { id } = await buildAndSend(server, user);

        await user.api.post(`/issues/${id}/deliveries`);
        await server.runDueJobs();

        expect(new Set(kindle.listMessages().map(({ messageId }) => messageId)).size).toBe(2);
    });

    it('sends once for two concurrent requests', async () => {
        const user = await createSubscriberWithQueue(server);
        const path = `/issues/${(await buildAndSend(server, user)).id}/deliveries`;
        const kindle = await linkKindle(server, user);

        await Promise.all([user.api.post(path), user.api.post(path)]);
        await server.runDueJobs();

        expect(kindle.listMessages()).toHaveLength(1);
    });

    it('replaces the app delivery with that of a device linked later', async () => {
        const user = await createSubscriberWithQueue(server);
        const { id } = await buildAndSend(server, user);
        await linkKindle(server, user);

        const response = await user.api.post(`/issues/${id}/deliveries`);

        expect(response.body.deliveries).toMatchObject([{ target: 'mailin', status: 'pending' }]);
    });

    it('takes the released items of a failed issue out of the queue again', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkKindle(server, user);
        refuseMail(server, 451);
        const { id } = await buildAndSend(server, user);
        await runJobsAfter(server, [5, 30, 120]);

        await user.api.post(`/issues/${id}/deliveries`);

        expect(await listQueuedIds(user)).toEqual([]);
    });

    it('ends the delay of a delivery that waits for a retry', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkKindle(server, user);
        const { acceptMail } = refuseMail(server, 451);
        const { id } = await buildAndSend(server, user);
        acceptMail();

        await user.api.post(`/issues/${id}/deliveries`);
        await server.runDueJobs();

        expect((await fetchIssue(user, id)).deliveries).toMatchObject([
            { status: 'sent', attempts: 2 },
        ]);
    });

    it('refuses a user without a device', async () => {
        const user = await createSubscriberWithQueue(server);
        const { id } = await buildAndSend(server, user);

        const response = await user.api.post(`/issues/${id}/deliveries`);

        expect(response.body.code).toBe('device_not_linked');
    });

    it('refuses an issue that is still building', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkKindle(server, user);
        const { id } = (await user.api.post('/issues')).body;

        const response = await user.api.post(`/issues/${id}/deliveries`);

        expect(response.body.code).toBe('issue_not_ready');
    });
});
