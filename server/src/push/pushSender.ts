export const PUSH_PLATFORMS = ['ios', 'android'] as const;

type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export interface PushMessage {
    title: string;
    body: string;
    /** Tells the app which screen a tap on the notification opens. */
    data: { kind: 'issue'; issueId: string } | { kind: 'schedule' };
}

/** Resolves to `unregistered` if the token is permanently invalid. Any other failure rejects. */
export type SendPushMessage = (
    token: string,
    message: PushMessage,
) => Promise<'sent' | 'unregistered'>;

/** A platform is null if the operator has not configured it. */
export type PushSender = Record<PushPlatform, SendPushMessage | null>;

/** A push service answered with an error status. */
export class PushRefusalError extends Error {
    readonly isRetryable: boolean;

    constructor(serviceName: string, status: number, reason = 'unknown') {
        super(`${serviceName} refused the message with status=${status} reason=${reason}`);
        this.isRetryable = status === 429 || status >= 500;
    }
}
