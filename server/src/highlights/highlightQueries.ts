import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import { getOnlyRow, type Database } from '../database/database.js';
import { splitPage } from '../database/splitPage.js';
import { requireRow } from '../http/apiError.js';
import { formatTimeCursor } from '../http/commonSchemas.js';
import { getItem } from '../items/itemQueries.js';
import { items } from '../items/itemTables.js';
import type {
    HighlightedArticlePage,
    HighlightedArticlesQuery,
    HighlightInput,
} from './highlightSchemas.js';
import { highlights, type Highlight } from './highlightTables.js';

const PAGE_SIZE = 20;

export function saveHighlight(
    database: Database,
    userId: string,
    id: string,
    input: HighlightInput,
): Promise<Highlight> {
    return runWithUserLock(database, userId, async (transaction) => {
        const item = await getItem(transaction, userId, input.itemId);
        const values = { ...input, itemId: item.id, note: input.note || null };
        return getOnlyRow(
            await transaction
                .insert(highlights)
                .values({ ...values, id, userId })
                .onConflictDoUpdate({ target: [highlights.userId, highlights.id], set: values })
                .returning(),
        );
    });
}

export async function deleteHighlight(
    database: Database,
    userId: string,
    id: string,
): Promise<void> {
    const deletedRows = await database
        .delete(highlights)
        .where(and(eq(highlights.userId, userId), eq(highlights.id, id)))
        .returning();
    requireRow(deletedRows, 'highlight', id);
}

/** Returns the highlights of the items in reading order. */
export function listHighlights(
    database: Database,
    userId: string,
    itemIds: string[],
): Promise<Highlight[]> {
    return database
        .select()
        .from(highlights)
        .where(and(eq(highlights.userId, userId), inArray(highlights.itemId, itemIds)))
        .orderBy(highlights.startBlockIndex, highlights.startOffset, highlights.id);
}

export async function listHighlightedArticles(
    database: Database,
    userId: string,
    { cursor }: HighlightedArticlesQuery,
): Promise<HighlightedArticlePage> {
    const lastHighlightedAt = sql`max(${highlights.createdAt})`.mapWith(highlights.createdAt);
    const { id: itemId, title, sourceTitle, author, url } = items;
    const rows = await database
        .select({ itemId, title, sourceTitle, author, url, lastHighlightedAt })
        .from(highlights)
        .innerJoin(items, eq(itemId, highlights.itemId))
        .where(eq(highlights.userId, userId))
        .groupBy(itemId)
        .having(cursor && sql`(${lastHighlightedAt}, ${itemId}) < ${cursor}`)
        .orderBy(desc(lastHighlightedAt), desc(itemId))
        .limit(PAGE_SIZE + 1);

    const { page, nextCursor } = splitPage(rows, PAGE_SIZE, (row) =>
        formatTimeCursor(row.lastHighlightedAt, row.itemId),
    );
    const pageHighlights = await listHighlights(
        database,
        userId,
        page.map((row) => row.itemId),
    );
    return {
        articles: page.map((row) => ({
            ...row,
            highlights: pageHighlights.filter((highlight) => highlight.itemId === row.itemId),
        })),
        nextCursor,
    };
}
