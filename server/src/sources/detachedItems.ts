import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { items } from '../items/itemTables.js';
import { computeSha256 } from '../security/secrets.js';
import type { Source } from './sourceTables.js';

/** Records the source's URL on its items, for `attachItems` to find if it is followed again. */
export async function detachItems(
    transaction: Database,
    { id, url }: Pick<Source, 'id' | 'url'>,
): Promise<void> {
    await transaction
        .update(items)
        .set({ sourceId: null, pendingSourceHash: computeSha256(url) })
        .where(eq(items.sourceId, id));
}

/** Gives a source the items that were imported before it, or that it had until it was unfollowed. */
export async function attachItems(
    transaction: Database,
    { id, userId, url }: Pick<Source, 'id' | 'userId' | 'url'>,
): Promise<void> {
    await transaction
        .update(items)
        .set({ sourceId: id, pendingSourceHash: null })
        .where(and(eq(items.userId, userId), eq(items.pendingSourceHash, computeSha256(url))));
}
