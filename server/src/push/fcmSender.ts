import { z } from 'zod';
import { baseUrlSchema } from '../config/environment.js';
import { EXTERNAL_SERVICE_TIMEOUT_MS } from '../externalServices.js';
import { createAccessTokenProvider } from '../google/accessTokens.js';
import { serviceAccountFileSchema } from '../google/serviceAccount.js';
import { PushRefusalError, type SendPushMessage } from './pushSender.js';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/cloud-platform';
/** The Android notification channel that the app creates. */
const CHANNEL_ID = 'deliveries';

export const fcmVariablesSchema = z.object({
    FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
    FCM_URL: baseUrlSchema.default('https://fcm.googleapis.com'),
});

const errorResponseSchema = z.object({
    error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

function readErrorCode(responseBody: unknown): string | undefined {
    const details = errorResponseSchema.safeParse(responseBody).data?.error.details;
    return details?.find((detail) => detail.errorCode)?.errorCode;
}

export function createFcmSender(variables: z.output<typeof fcmVariablesSchema>): SendPushMessage {
    const account = variables.FCM_SERVICE_ACCOUNT_FILE;
    const sendUrl = `${variables.FCM_URL}/v1/projects/${account.projectId}/messages:send`;
    const getAccessToken = createAccessTokenProvider(account, OAUTH_SCOPE);

    return async (token, message) => {
        // These are the keys that expo-notifications builds a notification from.
        const data = {
            title: message.title,
            message: message.body,
            channelId: CHANNEL_ID,
            body: JSON.stringify(message.data),
        };
        const response = await fetch(sendUrl, {
            method: 'POST',
            headers: {
                Authorization: `Bearer ${await getAccessToken()}`,
                'Content-Type': 'application/json',
            },
            // At normal priority, Android defers a data message while the phone is idle.
            body: JSON.stringify({ message: { token, data, android: { priority: 'high' } } }),
            signal: AbortSignal.timeout(EXTERNAL_SERVICE_TIMEOUT_MS),
        });
        const responseBody: unknown = await response.json().catch(() => null);
        if (response.ok) return 'sent';

        const errorCode = readErrorCode(responseBody);
        if (errorCode === 'UNREGISTERED') return 'unregistered';
        throw new PushRefusalError('FCM', response.status, errorCode);
    };
}
