import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { requireRow } from '../http/apiError.js';
import { openItem } from '../items/itemQueries.js';
import { itemContents } from '../items/itemTables.js';
import type { ItemText } from './toolSchemas.js';

/** Assistants truncate or refuse much longer tool results. */
export const MAX_TEXT_LENGTH = 40_000;

/** Returns the item with at most `MAX_TEXT_LENGTH` characters of its text, from `offset`. */
export async function readItemText(
    database: Database,
    userId: string,
    itemId: string,
    offset: number,
): Promise<ItemText> {
    const item = await openItem(database, userId, itemId);
    const rows = await database
        .select({
            text: sql<string>`substr(${itemContents.text}, ${offset + 1}, ${MAX_TEXT_LENGTH})`,
            characterCount: sql<number>`length(${itemContents.text})`,
        })
        .from(itemContents)
        .where(eq(itemContents.itemId, item.id));
    const { text, characterCount } = requireRow(rows, 'item', itemId);

    const endOffset = offset + MAX_TEXT_LENGTH;
    return { ...item, text, nextOffset: endOffset < characterCount ? endOffset : null };
}
