import { and, eq, max, sql } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import { isInQueue } from './itemConditions.js';
import { items, type Item } from './itemTables.js';

export function listQueuedItems(database: Database, userId: string): Promise<Item[]> {
    return database
        .select()
        .from(items)
        .where(and(eq(items.userId, userId), isInQueue))
        .orderBy(items.queuePosition, items.id);
}

/** Counts reserved items too, which return to their positions if their issue fails. */
export async function getNextQueuePosition(database: Database, userId: string): Promise<number> {
    const [row] = await database
        .select({ position: max(items.queuePosition) })
        .from(items)
        .where(and(eq(items.userId, userId), eq(items.state, 'queued')));
    return (row?.position ?? -1) + 1;
}

/** Orders the queue as `itemIds`. Ids that are not queued are ignored; omitted items go last. */
export function reorderQueue(
    database: Database,
    userId: string,
    itemIds: string[],
): Promise<Item[]> {
    return runWithUserLock(database, userId, async (transaction) => {
        const queuedItems = await listQueuedItems(transaction, userId);
        const orderedIds = [...itemIds, ...queuedItems.map((item) => item.id)];
        const basePosition = await getNextQueuePosition(transaction, userId);
        await transaction
            .update(items)
            .set({
                queuePosition: sql`${basePosition} + array_position(${sql.param(orderedIds)}::uuid[], ${items.id})`,
            })
            .where(and(eq(items.userId, userId), isInQueue));
        return listQueuedItems(transaction, userId);
    });
}
