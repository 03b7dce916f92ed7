import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { isNotArchived } from '../items/itemConditions.js';
import { items } from '../items/itemTables.js';
import { processItem } from '../items/processItem.js';
import { enqueueJobs } from '../jobs/enqueueJob.js';
import type { ServerContext } from '../serverContext.js';

// Two items a second leave most of the background pool to other users' feed entries.
const GROUP_SIZE = 20;
const GROUP_INTERVAL_MS = 10_000;

const isWaiting = and(eq(items.status, 'processing'), eq(items.isDeferred, true));

/** Spreads the processing of the user's waiting items over time, from the top of the inbox down. */
export async function scheduleImportedItems(transaction: Database, userId: string): Promise<void> {
    const rows = await transaction
        .select({ id: items.id })
        .from(items)
        .where(and(eq(items.userId, userId), isWaiting))
        .orderBy(desc(isNotArchived), desc(items.savedAt));

    for (let offset = 0; offset < rows.length; offset += GROUP_SIZE) {
        const itemIds = rows.slice(offset, offset + GROUP_SIZE).map(({ id }) => id);
        const runAt = new Date(Date.now() + (offset / GROUP_SIZE) * GROUP_INTERVAL_MS);
        await enqueueJobs(transaction, 'processImportedItem', itemIds, runAt);
    }
}

/** An archived item stays deferred, and so gets only its reading time and searchable text. */
export async function processImportedItem(
    context: ServerContext,
    itemId: string,
    attemptNumber: number,
): Promise<void> {
    await context.database
        .update(items)
        .set({ isDeferred: false })
        .where(and(eq(items.id, itemId), isWaiting, isNotArchived));
    await processItem(context, itemId, attemptNumber);
}
