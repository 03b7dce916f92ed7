import { eq } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import type { ServerContext } from '../serverContext.js';
import { sources, type Source } from '../sources/sourceTables.js';
import { deleteUnfollowedFeeds, recordPollResult } from './feedQueries.js';
import { feeds } from './feedTables.js';
import { fetchFeed, fetchFeedIfModified, type FetchedFeed } from './fetchFeed.js';
import { ingestEntries } from './ingestEntries.js';
import { moveFeed } from './moveFeed.js';

async function updateFollower(
    database: Database,
    follower: Source,
    fetched: FetchedFeed,
): Promise<void> {
    if (follower.ingestedContentHash === fetched.contentHash) return;
    await runWithUserLock(database, follower.userId, async (transaction) => {
        // The user may have muted, renamed or deleted the source during the fetch.
        const [source] = await transaction
            .select()
            .from(sources)
            .where(eq(sources.id, follower.id));
        if (source) await ingestEntries(transaction, source, fetched);
    });
}

/** Fetches a feed once for all of its followers and schedules its next poll. */
export async function pollFeed(context: ServerContext, feedId: string): Promise<void> {
    const { database } = context;
    const [feed] = await database.select().from(feeds).where(eq(feeds.id, feedId));
    if (!feed) return;
    const followers = await database.select().from(sources).where(eq(sources.feedId, feedId));
    if (followers.length === 0) return database.transaction(deleteUnfollowedFeeds);

    // A 304 would withhold the stored version's entries from a follower who lacks that version.
    const areFollowersCurrent = followers.every(
        (follower) => follower.ingestedContentHash === feed.contentHash,
    );
    const result = areFollowersCurrent
        ? await fetchFeedIfModified(context, feed)
        : await fetchFeed(context, feed.url);
    if (result.status === 'fetched') {
        for (const follower of followers) await updateFollower(database, follower, result);
    }

    await database.transaction(async (transaction) => {
        const hasMoved = result.status === 'fetched' && result.url !== feed.url;
        const currentFeedId = hasMoved ? await moveFeed(transaction, feedId, result.url) : feedId;
        await recordPollResult(transaction, currentFeedId, result);
    });
}
