import { eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { enqueueJobs } from '../jobs/enqueueJob.js';
import type { PushMessage } from './pushSender.js';
import { pendingPushes, pushTokens } from './pushTables.js';

/** Sends `message` to each of the user's phones if, and after, `transaction` commits. */
export async function enqueuePush(
    transaction: Database,
    userId: string,
    message: PushMessage,
): Promise<void> {
    const tokens = await transaction
        .select({ token: pushTokens.token })
        .from(pushTokens)
        .where(eq(pushTokens.userId, userId))
        // Without the lock, a concurrent sign-out would fail the insert and with it `transaction`.
        .for('key share');
    if (tokens.length === 0) return;

    const pushes = await transaction
        .insert(pendingPushes)
        .values(tokens.map(({ token }) => ({ token, message })))
        .returning({ id: pendingPushes.id });
    await enqueueJobs(
        transaction,
        'sendPush',
        pushes.map(({ id }) => id),
    );
}
