import { and, eq, ne, or } from 'drizzle-orm';
import { ApiError } from '../http/apiError.js';
import type { ServerContext } from '../serverContext.js';
import { pushTokens, type PushToken } from './pushTables.js';

/** The app registers at each launch; repeating a registration keeps its pending messages. */
export async function registerPushToken(
    { database, pushSender }: ServerContext,
    registration: PushToken,
): Promise<void> {
    const { token, platform, sessionTokenHash } = registration;
    if (!pushSender[platform]) {
        throw new ApiError('not_configured', `Push is not configured for platform=${platform}`);
    }

    const isPreviousTokenOfSession = and(
        eq(pushTokens.sessionTokenHash, sessionTokenHash),
        ne(pushTokens.token, token),
    );
    const isPreviousSessionOfPhone = and(
        eq(pushTokens.token, token),
        ne(pushTokens.sessionTokenHash, sessionTokenHash),
    );
    await database.transaction(async (transaction) => {
        await transaction
            .delete(pushTokens)
            .where(or(isPreviousTokenOfSession, isPreviousSessionOfPhone));
        await transaction.insert(pushTokens).values(registration).onConflictDoNothing();
    });
}
