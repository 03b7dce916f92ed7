import { runWithUserLock } from '../accounts/accountQueries.js';
import { getOnlyRow, type Database } from '../database/database.js';
import { matchUserItem } from './itemConditions.js';
import { getItem, restartProcessing } from './itemQueries.js';
import type { ItemChanges } from './itemSchemas.js';
import { items, type Item } from './itemTables.js';
import { getNextQueuePosition } from './queue.js';

export const READ_PROGRESS_THRESHOLD = 0.9;

export function updateItem(
    database: Database,
    userId: string,
    itemId: string,
    changes: ItemChanges,
): Promise<Item> {
    return runWithUserLock(database, userId, async (transaction) => {
        const item = await getItem(transaction, userId, itemId);
        const state = changes.state ?? item.state;
        const queuePosition =
            state === 'queued'
                ? (changes.queuePosition ??
                  item.queuePosition ??
                  (await getNextQueuePosition(transaction, userId)))
                : null;
        const isRead =
            changes.isRead ??
            (item.isRead || (changes.readProgress ?? 0) >= READ_PROGRESS_THRESHOLD);
        if (item.isDeferred && state !== 'archived') {
            await restartProcessing(transaction, userId, itemId);
        }

        return getOnlyRow(
            await transaction
                .update(items)
                .set({ ...changes, queuePosition, isRead })
                .where(matchUserItem(userId, itemId))
                .returning(),
        );
    });
}
