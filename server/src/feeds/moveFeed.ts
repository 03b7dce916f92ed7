import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database.js';
import { items } from '../items/itemTables.js';
import { sources } from '../sources/sourceTables.js';
import { deleteUnfollowedFeeds, findOrCreateFeed } from './feedQueries.js';

/** A user who follows both feeds keeps the target's source, with the items of both. */
async function mergeDuplicateSources(
    transaction: Database,
    feedId: string,
    targetFeedId: string,
): Promise<void> {
    const targets = alias(sources, 'targets');
    const duplicates = await transaction
        .select({ sourceId: sources.id, targetSourceId: targets.id })
        .from(sources)
        .innerJoin(targets, eq(targets.userId, sources.userId))
        .where(and(eq(sources.feedId, feedId), eq(targets.feedId, targetFeedId)));
    for (const { sourceId, targetSourceId } of duplicates) {
        await transaction
            .update(items)
            .set({ sourceId: targetSourceId })
            .where(eq(items.sourceId, sourceId));
        await transaction.delete(sources).where(eq(sources.id, sourceId));
    }
}

/** Moves a feed's followers to the feed at `url`, which may have its own, and returns its id. */
export async function moveFeed(
    transaction: Database,
    feedId: string,
    url: string,
): Promise<string> {
    const targetFeedId = await findOrCreateFeed(transaction, url);
    await mergeDuplicateSources(transaction, feedId, targetFeedId);
    await transaction
        .update(sources)
        .set({ feedId: targetFeedId })
        .where(eq(sources.feedId, feedId));
    await deleteUnfollowedFeeds(transaction);
    return targetFeedId;
}
