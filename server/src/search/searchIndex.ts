import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { items, type Item } from '../items/itemTables.js';
import { searchDocuments } from './searchTables.js';
import { listSearchTerms } from './searchTerms.js';

/** A tsvector holds 1 MB, and a UTF-16 code unit takes at most 3 bytes: about 30,000 distinct words. */
const MAX_LEXEMES_LENGTH = 330_000;

/** Returns the terms of `text` in tsvector syntax. */
function formatLexemes(text: string): string {
    let lexemes = '';
    for (const term of listSearchTerms(text)) {
        if (lexemes.length > MAX_LEXEMES_LENGTH) break;
        lexemes += `'${term}' `;
    }
    return lexemes;
}

export async function indexItems(
    database: Database,
    indexedItems: (Item & { text?: string })[],
): Promise<void> {
    const documents = indexedItems.map(
        ({ id, userId, savedAt, title, author, sourceTitle, text }) => ({
            itemId: id,
            userId,
            savedAt,
            terms: formatLexemes([title, author, sourceTitle, text].join(' ')),
        }),
    );
    await database
        .insert(searchDocuments)
        .values(documents)
        .onConflictDoUpdate({
            target: searchDocuments.itemId,
            set: { terms: sql`excluded.terms` },
        });
}

export async function indexSavedAt(database: Database, { id, savedAt }: Item): Promise<void> {
    await database.update(searchDocuments).set({ savedAt }).where(eq(searchDocuments.itemId, id));
}

/** Makes a source's items findable by its new title as well as by its former one. */
export async function indexSourceTitle(
    database: Database,
    sourceId: string,
    title: string,
): Promise<void> {
    await database
        .update(searchDocuments)
        .set({ terms: sql`${searchDocuments.terms} || ${formatLexemes(title)}::tsvector` })
        .from(items)
        .where(and(eq(items.id, searchDocuments.itemId), eq(items.sourceId, sourceId)));
}
