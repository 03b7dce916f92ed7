import { Router } from 'express';
import type { PushMessage, PushSender, SendPushMessage } from '../../src/push/pushSender.js';
import type { ServerContext } from '../../src/serverContext.js';

export interface FakePushSender extends PushSender {
    ios: SendPushMessage;
    android: SendPushMessage;
    /** Returns the messages that were sent to `token` since the previous call. */
    takeMessages: (token: string) => PushMessage[];
    onMessage: (message: PushMessage) => void;
}

export function createFakePushSender(): FakePushSender {
    const messagesByToken = new Map<string, PushMessage[]>();

    const recordMessage: SendPushMessage = async (token, message) => {
        messagesByToken.set(token, [...(messagesByToken.get(token) ?? []), message]);
        fake.onMessage(message);
        return 'sent';
    };

    const fake: FakePushSender = {
        ios: recordMessage,
        android: recordMessage,
        takeMessages: (token) => {
            const messages = messagesByToken.get(token) ?? [];
            messagesByToken.delete(token);
            return messages;
        },
        onMessage: () => undefined,
    };
    return fake;
}

/** Logs each message, and lets the app's fake `Push` poll for those of its token. */
export function createPushControlRouter(fake: FakePushSender, { logger }: ServerContext): Router {
    const pushLogger = logger.child({}, { level: 'info' });
    fake.onMessage = ({ title, body }) => pushLogger.info(`Push: ${title}. ${body}`);

    return Router().post('/push/:token/take', (request, response) => {
        response.json({ messages: fake.takeMessages(request.params.token) });
    });
}
