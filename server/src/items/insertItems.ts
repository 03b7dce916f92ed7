import { randomUUID } from 'node:crypto';
import { PLACEHOLDER_TITLE } from '../articles/placeholderTitle.js';
import type { Database } from '../database/database.js';
import { toSingleLine, toStorableText } from '../database/storableText.js';
import { indexItems } from '../search/searchIndex.js';
import { itemContents, items, type Item } from './itemTables.js';
import { registerItemUrls } from './itemUrls.js';

const MAX_TITLE_LENGTH = 300;
const MAX_NAME_LENGTH = 120;
/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 500;

export type NewItem = typeof items.$inferInsert & { suppliedHtml?: string | null };

type ItemLabels = Pick<Item, 'title' | 'author' | 'sourceTitle'>;

export function normalizeItemLabels({
    title,
    author,
    sourceTitle,
}: Pick<NewItem, keyof ItemLabels>): ItemLabels {
    return {
        title: toSingleLine(title, MAX_TITLE_LENGTH) || PLACEHOLDER_TITLE,
        author: toSingleLine(author ?? '', MAX_NAME_LENGTH) || null,
        sourceTitle: toSingleLine(sourceTitle ?? '', MAX_NAME_LENGTH) || null,
    };
}

async function insertBatch(transaction: Database, newItems: NewItem[]): Promise<Item[]> {
    const rows = newItems.map((item) => ({
        id: randomUUID(),
        ...item,
        ...normalizeItemLabels(item),
    }));
    const insertedItems = await transaction.insert(items).values(rows).returning();
    await transaction.insert(itemContents).values(
        rows.map(({ id, suppliedHtml }) => ({
            itemId: id,
            suppliedHtml: suppliedHtml ? toStorableText(suppliedHtml) : null,
        })),
    );
    await registerItemUrls(transaction, insertedItems);
    await indexItems(transaction, insertedItems);
    return insertedItems;
}

/**
 * Inserts items of any origin, without checking for duplicates. The caller then enqueues
 * `processItem` or `processBackgroundItem` for them, or calls `completeItem` itself.
 */
export async function insertItems(transaction: Database, newItems: NewItem[]): Promise<Item[]> {
    const insertedItems: Item[] = [];
    for (let offset = 0; offset < newItems.length; offset += BATCH_SIZE) {
        insertedItems.push(
            ...(await insertBatch(transaction, newItems.slice(offset, offset + BATCH_SIZE))),
        );
    }
    return insertedItems;
}
