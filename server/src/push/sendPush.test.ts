import { describe, expect, it, vi } from 'vitest';
import { registerPhone } from '../../test/fixtures/deviceFixtures.js';
import { replaceDependency } from '../../test/replaceDependency.js';
import { runJobsAfter } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { createSession } from '../auth/sessions.js';
import { enqueuePush } from './enqueuePush.js';
import { NOTHING_TO_SEND_MESSAGE } from './pushMessages.js';
import { PushRefusalError } from './pushSender.js';

const server = await startTestServer();
const { database } = server.context;
const { pushSender } = server.dependencies;

async function pushToUser(user: TestUser): Promise<void> {
    await enqueuePush(database, user.id, NOTHING_TO_SEND_MESSAGE);
    await server.runDueJobs();
}

describe('PUT /push-token', () => {
    it('registers one phone per session', async () => {
        const user = await server.createUser();
        const phone = await registerPhone(server, user);
        const session = await createSession(database, user.id);
        await server.api
            .put('/push-token')
            .auth(session.token, { type: 'bearer' })
            .send({ platform: 'android', token: 'fcm:second-phone' });

        await pushToUser(user);

        expect(phone.takePushes()).toEqual([NOTHING_TO_SEND_MESSAGE]);
        expect(pushSender.takeMessages('fcm:second-phone')).toEqual([NOTHING_TO_SEND_MESSAGE]);
    });

    it('stops the pushes when the session ends', async () => {
        const user = await server.createUser();
        const phone = await registerPhone(server, user);
        await user.api.delete('/auth/session');

        await pushToUser(user);

        expect(phone.takePushes()).toEqual([]);
    });

    it("discards an account's pending pushes when another account registers the token", async () => {
        const user = await server.createUser();
        const phone = await registerPhone(server, user);
        await enqueuePush(database, user.id, NOTHING_TO_SEND_MESSAGE);

        await registerPhone(server, await server.createUser(), phone.token);
        await pushToUser(user);

        expect(phone.takePushes()).toEqual([]);
    });

    it("replaces the session's previous token", async () => {
        const user = await server.createUser();
        const previousRegistration = await registerPhone(server, user);
        const registration = await registerPhone(server, user);

        await pushToUser(user);

        expect(previousRegistration.takePushes()).toHaveLength(0);
        expect(registration.takePushes()).toHaveLength(1);
    });

    it('keeps a pending push when the registration is repeated', async () => {
        const user = await server.createUser();
        const phone = await registerPhone(server, user);
        await enqueuePush(database, user.id, NOTHING_TO_SEND_MESSAGE);

        await registerPhone(server, user, phone.token);
        await server.runDueJobs();

        expect(phone.takePushes()).toHaveLength(1);
    });

    it('refuses a token with path characters', async () => {
        const user = await server.createUser();

        const response = await user.api.put('/push-token').send({ platform: 'ios', token: '../a' });

        expect(response.status).toBe(400);
    });

    it('refuses a platform that is not configured', async () => {
        const user = await server.createUser();
        replaceDependency(server, 'pushSender', { ...pushSender, ios: null });

        const response = await user.api.put('/push-token').send({ platform: 'ios', token: 'aa01' });

        expect(response).toMatchObject({ status: 501, body: { code: 'not_configured' } });
    });
});

describe('sendPush', () => {
    it.each([
        new PushRefusalError('APNs', 503),
        new PushRefusalError('APNs', 429),
        new Error('Timeout'),
    ])('retries after %s', async (error) => {
        const user = await server.createUser();
        const phone = await registerPhone(server, user);
        vi.spyOn(pushSender, 'ios').mockRejectedValueOnce(error);

        await pushToUser(user);
        await runJobsAfter(server, [1]);

        expect(phone.takePushes()).toHaveLength(1);
    });

    it('does not retry a permanent refusal', async () => {
        const user = await server.createUser();
        await registerPhone(server, user);
        const sendMessage = vi
            .spyOn(pushSender, 'ios')
            .mockRejectedValue(new PushRefusalError('APNs', 400));

        await pushToUser(user);
        await runJobsAfter(server, [1]);

        expect(sendMessage).toHaveBeenCalledTimes(1);
    });

    it('abandons a message after 8 attempts', async () => {
        const user = await server.createUser();
        await registerPhone(server, user);
        const sendMessage = vi.spyOn(pushSender, 'ios').mockRejectedValue(new Error('Timeout'));

        await pushToUser(user);
        await runJobsAfter(server, new Array(10).fill(60));

        expect(sendMessage).toHaveBeenCalledTimes(8);
    });

    it('deletes an unregistered token', async () => {
        const user = await server.createUser();
        const phone = await registerPhone(server, user);
        vi.spyOn(pushSender, 'ios').mockResolvedValueOnce('unregistered');
        await pushToUser(user);

        await pushToUser(user);

        expect(phone.takePushes()).toEqual([]);
    });
});
