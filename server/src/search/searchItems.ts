import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { itemContents, items, type Item } from '../items/itemTables.js';
import { createSnippet, type SnippetSegment } from './createSnippet.js';
import { searchDocuments } from './searchTables.js';
import { listSearchTerms } from './searchTerms.js';

const MAX_RANKED_COUNT = 200;
const MAX_RESULT_COUNT = 30;
/** Bounds the text that a search loads and scans. A later match gets the opening as its snippet. */
const MAX_SNIPPET_OFFSET = 100_000;

/** Finds the items in which every word of `query` starts a word, and ranks the newest of them. */
export async function searchItems(
    database: Database,
    userId: string,
    query: string,
): Promise<(Item & { snippet: SnippetSegment[] })[]> {
    const queryTerms = listSearchTerms(query);
    if (queryTerms.length === 0) return [];
    const tsquery = sql`${queryTerms.map((term) => `'${term}':*`).join(' & ')}::tsquery`;
    const rankQuery = sql`${queryTerms.map((term) => `'${term}':*`).join(' | ')}::tsquery`;

    const newestMatches = database
        .select()
        .from(searchDocuments)
        .where(and(eq(searchDocuments.userId, userId), sql`${searchDocuments.terms} @@ ${tsquery}`))
        .orderBy(desc(searchDocuments.savedAt))
        .limit(MAX_RANKED_COUNT)
        .as('newest_matches');
    const rows = await database
        .select({
            ...getTableColumns(items),
            text: sql<string>`left(${itemContents.text}, ${MAX_SNIPPET_OFFSET})`,
        })
        .from(newestMatches)
        .innerJoin(items, eq(items.id, newestMatches.itemId))
        .innerJoin(itemContents, eq(itemContents.itemId, items.id))
        .orderBy(desc(sql`ts_rank(${newestMatches.terms}, ${rankQuery})`), desc(items.savedAt))
        .limit(MAX_RESULT_COUNT);
    return rows.map(({ text, ...item }) => ({ ...item, snippet: createSnippet(text, queryTerms) }));
}
