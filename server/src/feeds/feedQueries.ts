import { eq, notExists, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Database } from '../database/database.js';
import { enqueueJob, removeJobs } from '../jobs/enqueueJob.js';
import { sources } from '../sources/sourceTables.js';
import { feeds } from './feedTables.js';
import type { PollResult } from './fetchFeed.js';
import { getNextPollTime } from './pollSchedule.js';

function createFeedChanges(result: PollResult): PgUpdateSetSource<typeof feeds> {
    if (result.status === 'failed') {
        return {
            errorCount: sql`${feeds.errorCount} + 1`,
            failingSince: sql`coalesce(${feeds.failingSince}, ${new Date()})`,
            failureCause: result.cause,
        };
    }
    const success = {
        lastFetchedAt: new Date(),
        errorCount: 0,
        failingSince: null,
        failureCause: null,
    };
    if (result.status === 'not_modified') return success;
    const { siteUrl, etag, lastModified, contentHash } = result;
    return { ...success, siteUrl, etag, lastModified, contentHash };
}

/** Stores `result` and schedules the next poll, unless the feed was deleted meanwhile. */
export async function recordPollResult(
    transaction: Database,
    feedId: string,
    result: PollResult,
): Promise<void> {
    const { rowCount } = await transaction
        .update(feeds)
        .set(createFeedChanges(result))
        .where(eq(feeds.id, feedId));
    if (!rowCount) return;
    const retryAfter = result.status === 'failed' ? result.retryAfter : null;
    await enqueueJob(transaction, 'pollFeed', feedId, getNextPollTime(feedId, retryAfter));
}

/** Returns the feed's id. Its row stays locked, so that it is not deleted as unfollowed. */
export async function findOrCreateFeed(transaction: Database, url: string): Promise<string> {
    const rows = await transaction
        .insert(feeds)
        .values({ url })
        .onConflictDoUpdate({ target: feeds.url, set: { url } })
        .returning({ id: feeds.id });
    return getOnlyRow(rows).id;
}

/** Deletes the feeds that no source refers to, with their poll jobs. */
export async function deleteUnfollowedFeeds(transaction: Database): Promise<void> {
    const isUnfollowed = notExists(
        transaction.select().from(sources).where(eq(sources.feedId, feeds.id)),
    );
    // The lock waits for a concurrent follow, whose source the second statement then sees.
    await transaction.select({ id: feeds.id }).from(feeds).where(isUnfollowed).for('update');
    const deletedFeeds = await transaction
        .delete(feeds)
        .where(isUnfollowed)
        .returning({ id: feeds.id });
    await removeJobs(
        transaction,
        'pollFeed',
        deletedFeeds.map(({ id }) => id),
    );
}
