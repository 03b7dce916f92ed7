import { and, eq, inArray, or } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { items, itemStateEnum, type Item } from '../items/itemTables.js';
import { findItemIdsByUrlHash, hashUrl } from '../items/itemUrls.js';

type ItemIdentity = Pick<Item, 'origin' | 'url' | 'title' | 'savedAt'>;

/**
 * Returns a key that is equal for duplicates. A link is identified by its URL. Entries of one feed
 * can share a URL, and mail and files have none of their own.
 */
export function getIdentityKey({ origin, url, title, savedAt }: ItemIdentity): string {
    if (!url || origin === 'newsletter') return `${savedAt.getTime()} ${title}`;
    return origin === 'feed' ? `${hashUrl(url)} ${title}` : hashUrl(url);
}

/** Returns the ids of the user's items that `newItems` may duplicate, keyed by `getIdentityKey`. */
export async function findExistingItemIds(
    database: Database,
    userId: string,
    newItems: ItemIdentity[],
): Promise<Map<string, string>> {
    const urls = newItems.flatMap(({ url }) => url ?? []);
    const itemIdsByKey = await findItemIdsByUrlHash(database, userId, urls);
    const restoredItems = newItems.filter(({ origin }) => origin !== 'import');
    if (restoredItems.length === 0) return itemIdsByKey;

    // Listing every state lets PostgreSQL look the dates up in `items_state_index`.
    const hasSameDate = and(
        eq(items.userId, userId),
        inArray(items.state, itemStateEnum.enumValues),
        inArray(
            items.savedAt,
            restoredItems.map(({ savedAt }) => savedAt),
        ),
    );
    const candidates = await database
        .select()
        .from(items)
        .where(or(hasSameDate, inArray(items.id, [...itemIdsByKey.values()])));
    for (const item of candidates) {
        itemIdsByKey.set(getIdentityKey(item), item.id);
        // An exported feed entry also duplicates the same article saved as a link.
        itemIdsByKey.set(getIdentityKey({ ...item, origin: 'feed' }), item.id);
    }
    return itemIdsByKey;
}
