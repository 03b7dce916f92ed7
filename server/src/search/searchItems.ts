import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { itemContents, items, type Item } from '../items/itemTables.js';
import { createSnippet, type SnippetSegment } from './createSnippet.js';
import { searchDocuments } from './searchTables.js';
import { isPrefixTerm, listSearchTerms, matchesQueryTerm } from './searchTerms.js';

const MAX_RANKED_COUNT = 200;
const MAX_RESULT_COUNT = 30;
/** Bounds the text that a search loads and scans. A later match gets the opening as its snippet. */
const MAX_SNIPPET_OFFSET = 100_000;

interface SearchResults {
    items: (Item & { snippet: SnippetSegment[] })[];
    isTruncated: boolean;
}

function listNewestMatches(
    database: Database,
    userId: string,
    queryTerms: string[],
): Promise<Pick<Item, 'id' | 'title'>[]> {
    const tsquery = queryTerms
        .map((term) => (isPrefixTerm(term) ? `'${term}':*` : `'${term}'`))
        .join(' & ');
    const newestMatches = database
        .select({ itemId: searchDocuments.itemId })
        .from(searchDocuments)
        .where(
            and(
                eq(searchDocuments.userId, userId),
                sql`${searchDocuments.terms} @@ ${tsquery}::tsquery`,
            ),
        )
        .orderBy(desc(searchDocuments.savedAt))
        .limit(MAX_RANKED_COUNT);
    return database
        .select({ id: items.id, title: items.title })
        .from(items)
        .where(inArray(items.id, newestMatches))
        .orderBy(desc(items.savedAt));
}

function countTitleMatches(title: string, queryTerms: string[]): number {
    const titleTerms = listSearchTerms(title);
    return queryTerms.filter((queryTerm) =>
        titleTerms.some((term) => matchesQueryTerm(term, queryTerm)),
    ).length;
}

/** Finds the items that match every word of `query`: title matches first, then the newest. */
export async function searchItems(
    database: Database,
    userId: string,
    query: string,
): Promise<SearchResults> {
    const queryTerms = listSearchTerms(query);
    if (queryTerms.length === 0) return { items: [], isTruncated: false };

    const matches = await listNewestMatches(database, userId, queryTerms);
    const rankedIds = matches
        .map(({ id, title }) => ({ id, score: countTitleMatches(title, queryTerms) }))
        .sort((left, right) => right.score - left.score)
        .slice(0, MAX_RESULT_COUNT)
        .map(({ id }) => id);
    const rows = await database
        .select({
            ...getTableColumns(items),
            text: sql<string>`left(${itemContents.text}, ${MAX_SNIPPET_OFFSET})`,
        })
        .from(items)
        .innerJoin(itemContents, eq(itemContents.itemId, items.id))
        .where(inArray(items.id, rankedIds));
    const rankedItems = rows
        .sort((left, right) => rankedIds.indexOf(left.id) - rankedIds.indexOf(right.id))
        .map(({ text, ...item }) => ({ ...item, snippet: createSnippet(text, queryTerms) }));
    return { items: rankedItems, isTruncated: matches.length > MAX_RESULT_COUNT };
}
