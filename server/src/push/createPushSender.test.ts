import { json, Router } from 'express';
import { describe, expect, it } from 'vitest';
import { startApnsMock } from '../../test/mocks/apnsMock.js';
import { startGoogleTokenMock } from '../../test/mocks/googleTokenMock.js';
import { startTestSite } from '../../test/testSite.js';
import { createLogger } from '../logger.js';
import { createPushSender } from './createPushSender.js';
import type { PushMessage, PushSender } from './pushSender.js';

const logger = createLogger('silent');
const site = await startTestSite();
const google = await startGoogleTokenMock(site);
const apns = await startApnsMock();

const MESSAGE: PushMessage = {
    title: 'Issue 1 didn’t reach your Kindle',
    body: 'Send it again.',
    data: { kind: 'issue', issueId: 'a1' },
};

/** Returns a sender whose FCM endpoint answers authorized requests with `status`. */
function startFcmMock(
    status: number,
    errorCode?: string,
): { sender: PushSender; requestBodies: unknown[] } {
    const requestBodies: unknown[] = [];
    const router = Router().post(
        '/v1/projects/inkfold-test/messages\\:send',
        json(),
        (request, response) => {
            if (
                google.findGrantedScope(request) !==
                'https://www.googleapis.com/auth/cloud-platform'
            ) {
                return response.sendStatus(401);
            }
            requestBodies.push(request.body);
            const error = { code: status, details: [{ fieldViolations: [] }, { errorCode }] };
            return response.status(status).json(errorCode ? { error } : { name: 'messages/1' });
        },
    );
    const environment = {
        FCM_SERVICE_ACCOUNT_FILE: google.keyFilePath,
        FCM_URL: site.serveHandler(router),
    };
    return { sender: createPushSender(environment, logger), requestBodies };
}

describe('createPushSender', () => {
    it('disables the platforms whose variables are not set', () => {
        expect(createPushSender({}, logger)).toEqual({ ios: null, android: null });
    });

    it('names the missing variable of an incomplete group', () => {
        const environment = { ...apns.environment, APNS_KEY_ID: undefined };

        expect(() => createPushSender(environment, logger)).toThrow('APNS_KEY_ID: must be set');
    });
});

describe('the APNs sender', () => {
    const sender = createPushSender(apns.environment, logger);

    it('posts an audible alert with the custom data under body', async () => {
        const result = await sender.ios?.('aa01', MESSAGE);

        expect(result).toBe('sent');
        expect(apns.requests.at(-1)).toMatchObject({
            headers: {
                ':path': '/3/device/aa01',
                'apns-topic': 'test.inkfold',
                'apns-push-type': 'alert',
            },
            payload: {
                aps: { alert: { title: MESSAGE.title, body: MESSAGE.body }, sound: 'default' },
                body: MESSAGE.data,
            },
        });
    });

    it('reports an unregistered token', async () => {
        apns.replyByToken.set('aa02', { status: 410, reason: 'Unregistered' });

        expect(await sender.ios?.('aa02', MESSAGE)).toBe('unregistered');
    });

    it.each([
        [400, 'BadDeviceToken', false],
        [429, 'TooManyRequests', true],
        [503, 'ServiceUnavailable', true],
    ])('rejects %i %s with isRetryable=%s', async (status, reason, isRetryable) => {
        apns.replyByToken.set('aa03', { status, reason });

        await expect(sender.ios?.('aa03', MESSAGE)).rejects.toMatchObject({ isRetryable });
    });
});

describe('the FCM sender', () => {
    it('posts a data message in the format of expo-notifications', async () => {
        const { sender, requestBodies } = startFcmMock(200);

        const result = await sender.android?.('fcm:1', MESSAGE);

        const data = {
            title: MESSAGE.title,
            message: MESSAGE.body,
            channelId: 'deliveries',
            body: '{"kind":"issue","issueId":"a1"}',
        };
        expect(result).toBe('sent');
        expect(requestBodies).toMatchObject([{ message: { token: 'fcm:1', data } }]);
    });

    it('reports an unregistered token', async () => {
        const { sender } = startFcmMock(404, 'UNREGISTERED');

        expect(await sender.android?.('fcm:1', MESSAGE)).toBe('unregistered');
    });

    it.each([
        [400, 'INVALID_ARGUMENT', false],
        [403, 'SENDER_ID_MISMATCH', false],
        [503, 'UNAVAILABLE', true],
    ])('rejects %i %s with isRetryable=%s', async (status, errorCode, isRetryable) => {
        const { sender } = startFcmMock(status, errorCode);

        await expect(sender.android?.('fcm:1', MESSAGE)).rejects.toMatchObject({ isRetryable });
    });
});
