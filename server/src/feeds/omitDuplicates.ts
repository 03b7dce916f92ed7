import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import type { NewItem } from '../items/insertItems.js';
import { items, itemUrls } from '../items/itemTables.js';
import { hashUrl } from '../items/itemUrls.js';
import type { Source } from '../sources/sourceTables.js';

async function listTitlesWithoutUrl(transaction: Database, sourceId: string): Promise<string[]> {
    const rows = await transaction
        .select({ title: items.title })
        .from(items)
        .where(and(eq(items.sourceId, sourceId), isNull(items.url)));
    return rows.map(({ title }) => title);
}

/**
 * Entries of one source may share a URL, so only an item from elsewhere makes one a duplicate.
 * The exception is the first ingestion: items that the source has by then were imported or kept
 * from an earlier follow, and have no fingerprints.
 */
export async function omitDuplicates(
    transaction: Database,
    source: Source,
    newItems: NewItem[],
): Promise<NewItem[]> {
    const isFirstIngestion = source.ingestedContentHash === null;
    const urlHashes = newItems.flatMap(({ url }) => (url ? hashUrl(url) : []));
    const duplicates = await transaction
        .select({ urlHash: itemUrls.urlHash })
        .from(itemUrls)
        .innerJoin(items, eq(items.id, itemUrls.itemId))
        .where(
            and(
                eq(itemUrls.userId, source.userId),
                sql`${itemUrls.urlHash} = any(${sql.param(urlHashes)})`,
                isFirstIngestion ? undefined : sql`${items.sourceId} is distinct from ${source.id}`,
            ),
        );
    const existingHashes = new Set(duplicates.map(({ urlHash }) => urlHash));
    const existingTitles = new Set(
        isFirstIngestion ? await listTitlesWithoutUrl(transaction, source.id) : [],
    );
    return newItems.filter(({ url, title }) =>
        url ? !existingHashes.has(hashUrl(url)) : !existingTitles.has(title),
    );
}
