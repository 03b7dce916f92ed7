import { eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { rescheduleNextRun } from '../schedules/scheduleQueries.js';
import type { ServerContext } from '../serverContext.js';
import { generateMailAddress, runWithUserLock } from './accountQueries.js';
import { users } from './accountTables.js';

export function changeTimezone(
    database: Database,
    userId: string,
    timezone: string,
): Promise<void> {
    return runWithUserLock(database, userId, async (transaction) => {
        await transaction.update(users).set({ timezone }).where(eq(users.id, userId));
        await rescheduleNextRun(transaction, userId);
    });
}

/** Mail to the previous address is refused from now on. */
export async function replaceForwardingAddress(
    { config, database }: ServerContext,
    userId: string,
): Promise<void> {
    await database
        .update(users)
        .set({ forwardingAddress: generateMailAddress(config.mailDomain) })
        .where(eq(users.id, userId));
}
