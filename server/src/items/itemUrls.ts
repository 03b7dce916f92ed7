import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { computeSha256 } from '../security/secrets.js';
import { itemUrls, type Item } from './itemTables.js';
import { normalizeUrl } from './normalizeUrl.js';

/** URLs are stored as hashes because a long one exceeds the size of an index entry. */
export function hashUrl(url: string): string {
    return computeSha256(normalizeUrl(url));
}

/** Returns the ids of the user's items that `urls` lead to, keyed by `hashUrl`. */
export async function findItemIdsByUrlHash(
    database: Database,
    userId: string,
    urls: string[],
): Promise<Map<string, string>> {
    const rows = await database
        .select()
        .from(itemUrls)
        .where(
            and(
                eq(itemUrls.userId, userId),
                sql`${itemUrls.urlHash} = any(${sql.param(urls.map(hashUrl))})`,
            ),
        );
    return new Map(rows.map((row) => [row.urlHash, row.itemId]));
}

export async function findItemIdByUrl(
    database: Database,
    userId: string,
    url: string,
): Promise<string | undefined> {
    return (await findItemIdsByUrlHash(database, userId, [url])).get(hashUrl(url));
}

/** Registers each item's `url` for the duplicate rule. The first item with a URL holds it. */
export async function registerItemUrls(
    database: Database,
    linkedItems: Pick<Item, 'id' | 'userId' | 'url'>[],
): Promise<void> {
    const rows = linkedItems.flatMap(({ id, userId, url }) =>
        url ? [{ userId, itemId: id, urlHash: hashUrl(url) }] : [],
    );
    if (rows.length > 0) await database.insert(itemUrls).values(rows).onConflictDoNothing();
}
