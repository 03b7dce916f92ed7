import { eq } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import { getOnlyRow, type Database } from '../database/database.js';
import { indexSavedAt } from '../search/searchIndex.js';
import { matchUserItem } from './itemConditions.js';
import { getItem, restartProcessing } from './itemQueries.js';
import { items, itemUrls, type Item } from './itemTables.js';
import { findItemIdByUrl, registerItemUrls } from './itemUrls.js';
import { updateItem } from './updateItem.js';

const SAVED_LINK_ORIGINS: Item['origin'][] = ['link', 'share', 'assistant'];

/** The effect of saving a duplicate: it is also restored if archived and retried if failed. */
export async function moveItemToTop(
    transaction: Database,
    userId: string,
    itemId: string,
): Promise<Item> {
    await restartProcessing(transaction, userId, itemId);
    const { state } = await getItem(transaction, userId, itemId);
    const item = getOnlyRow(
        await transaction
            .update(items)
            .set({ savedAt: new Date(), state: state === 'archived' ? 'inbox' : state })
            .where(matchUserItem(userId, itemId))
            .returning(),
    );
    await indexSavedAt(transaction, item);
    return item;
}

/**
 * Registers the URL that the item's fetch ended at. If another item holds that URL, a saved link
 * is a duplicate: it is deleted, and its own URL leads to the other item from then on.
 */
export function registerFinalUrl(
    database: Database,
    { id, userId, origin }: Item,
    finalUrl: string,
): Promise<{ isDuplicate: boolean }> {
    return runWithUserLock(database, userId, async (transaction) => {
        const existingItemId = await findItemIdByUrl(transaction, userId, finalUrl);
        if (!existingItemId || existingItemId === id || !SAVED_LINK_ORIGINS.includes(origin)) {
            await registerItemUrls(transaction, [{ id, userId, url: finalUrl }]);
            return { isDuplicate: false };
        }

        await transaction
            .update(itemUrls)
            .set({ itemId: existingItemId })
            .where(eq(itemUrls.itemId, id));
        const [duplicate] = await transaction
            .delete(items)
            .where(matchUserItem(userId, id))
            .returning();
        await moveItemToTop(transaction, userId, existingItemId);
        if (duplicate?.state === 'queued') {
            await updateItem(transaction, userId, existingItemId, { state: 'queued' });
        }
        return { isDuplicate: true };
    });
}
