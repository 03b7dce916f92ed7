import apn from '@parse/node-apn';
import { z } from 'zod';
import { createFileSchema, privateKeyFileSchema } from '../config/fileVariables.js';
import { EXTERNAL_SERVICE_TIMEOUT_MS } from '../externalServices.js';
import { PushRefusalError, type SendPushMessage } from './pushSender.js';

const HTTPS_PORT = 443;
/** A 400 `BadDeviceToken` also results from a wrong `APNS_URL`, so it does not invalidate a token. */
const UNREGISTERED_STATUS = 410;

export const apnsVariablesSchema = z.object({
    APNS_BUNDLE_ID: z.string(),
    APNS_TEAM_ID: z.string(),
    APNS_KEY_ID: z.string(),
    APNS_KEY_FILE: privateKeyFileSchema,
    /** Development builds need https://api.sandbox.push.apple.com. */
    APNS_URL: z.url({ protocol: /^https$/ }).default('https://api.push.apple.com'),
    /** Replaces the system's certificate authorities for `APNS_URL`. */
    APNS_CA_FILE: createFileSchema('a PEM certificate', (bytes) => [bytes]).optional(),
});

export function createApnsSender(variables: z.output<typeof apnsVariablesSchema>): SendPushMessage {
    const { hostname, port } = new URL(variables.APNS_URL);
    const provider = new apn.Provider({
        token: {
            key: variables.APNS_KEY_FILE.export({ type: 'pkcs8', format: 'pem' }),
            keyId: variables.APNS_KEY_ID,
            teamId: variables.APNS_TEAM_ID,
        },
        address: hostname,
        port: port ? Number(port) : HTTPS_PORT,
        ca: variables.APNS_CA_FILE,
        requestTimeout: EXTERNAL_SERVICE_TIMEOUT_MS,
        // The `sendPush` job retries with backoff.
        connectionRetryLimit: 0,
    });

    return async (token, { title, body, data }) => {
        const notification = new apn.Notification({
            topic: variables.APNS_BUNDLE_ID,
            pushType: 'alert',
            alert: { title, body },
            sound: 'default',
            // expo-notifications reads custom data from the top-level `body` key.
            payload: { body: data },
        });
        const [failure] = (await provider.send(notification, token)).failed;
        if (!failure) return 'sent';
        if (failure.status === UNREGISTERED_STATUS) return 'unregistered';
        throw (
            failure.error ??
            new PushRefusalError('APNs', Number(failure.status), failure.response?.reason)
        );
    };
}
