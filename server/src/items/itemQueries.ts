import { and, arrayContains, eq, getTableColumns, or } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import { requireRow } from '../http/apiError.js';
import { issues } from '../issues/issueTables.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { ServerContext } from '../serverContext.js';
import { getItemDirectory } from '../storage/dataFiles.js';
import { enqueueDirectoryDeletion } from '../storage/directoryDeletion.js';
import { matchUserItem } from './itemConditions.js';
import { itemContents, items, type Item } from './itemTables.js';

export async function getItem(database: Database, userId: string, itemId: string): Promise<Item> {
    return requireRow(
        await database.select().from(items).where(matchUserItem(userId, itemId)),
        'item',
        itemId,
    );
}

/** Starts processing a failed or deferred item. Any other item is left as it is. */
export async function restartProcessing(
    database: Database,
    userId: string,
    itemId: string,
): Promise<void> {
    await database.transaction(async (transaction) => {
        const { rowCount } = await transaction
            .update(items)
            .set({ status: 'processing', failureCause: null, isDeferred: false })
            .where(
                and(
                    matchUserItem(userId, itemId),
                    or(eq(items.status, 'failed'), eq(items.isDeferred, true)),
                ),
            );
        if (rowCount) await enqueueJob(transaction, 'processItem', itemId);
    });
}

/** Returns the item with its text. Opening a deferred item starts processing it. */
export async function openItem(
    database: Database,
    userId: string,
    itemId: string,
): Promise<Item & { html: string | null }> {
    const { isDeferred } = await getItem(database, userId, itemId);
    if (isDeferred) await restartProcessing(database, userId, itemId);

    const rows = await database
        .select({ ...getTableColumns(items), html: itemContents.html })
        .from(items)
        .innerJoin(itemContents, eq(itemContents.itemId, items.id))
        .where(matchUserItem(userId, itemId));
    return requireRow(rows, 'item', itemId);
}

/** Deletes the item, and its files unless an issue's snapshot still shows them. */
export async function deleteItem(
    { config, database }: ServerContext,
    userId: string,
    itemId: string,
): Promise<void> {
    await runWithUserLock(database, userId, async (transaction) => {
        const item = requireRow(
            await transaction.delete(items).where(matchUserItem(userId, itemId)).returning(),
            'item',
            itemId,
        );
        const issueCount = await transaction.$count(
            issues,
            and(eq(issues.userId, userId), arrayContains(issues.itemIds, [itemId])),
        );
        if (issueCount === 0) {
            await enqueueDirectoryDeletion(transaction, config, getItemDirectory(config, item));
        }
    });
}
