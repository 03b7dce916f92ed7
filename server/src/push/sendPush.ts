import { eq } from 'drizzle-orm';
import type { ServerContext } from '../serverContext.js';
import { PushRefusalError } from './pushSender.js';
import { pendingPushes, pushTokens } from './pushTables.js';

/** With the job queue's backoff, these attempts span about 10 minutes. */
const MAX_PUSH_ATTEMPT_COUNT = 8;

export async function sendPush(
    { database, logger, pushSender }: ServerContext,
    pushId: string,
    attemptNumber: number,
): Promise<void> {
    const [push] = await database
        .select({
            token: pushTokens.token,
            platform: pushTokens.platform,
            message: pendingPushes.message,
        })
        .from(pendingPushes)
        .innerJoin(pushTokens, eq(pushTokens.token, pendingPushes.token))
        .where(eq(pendingPushes.id, pushId));
    if (!push) return;

    const { token, platform, message } = push;
    try {
        const result = await pushSender[platform]?.(token, message);
        if (result === 'unregistered') {
            await database.delete(pushTokens).where(eq(pushTokens.token, token));
        }
    } catch (error) {
        const isRetryable = error instanceof PushRefusalError ? error.isRetryable : true;
        if (isRetryable && attemptNumber < MAX_PUSH_ATTEMPT_COUNT) throw error;
        logger.error({ error, platform }, 'A push message was abandoned');
    }
    await database.delete(pendingPushes).where(eq(pendingPushes.id, pushId));
}
