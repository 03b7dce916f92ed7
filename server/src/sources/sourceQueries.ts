import { and, count, eq, type SQL } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import { deleteUnfollowedFeeds } from '../feeds/feedQueries.js';
import { feeds, type Feed } from '../feeds/feedTables.js';
import { requireRow } from '../http/apiError.js';
import { isUnread } from '../items/itemConditions.js';
import { items } from '../items/itemTables.js';
import { indexSourceTitle } from '../search/searchIndex.js';
import { detachItems } from './detachedItems.js';
import { getFolder } from './folderQueries.js';
import type { SourceChanges, SourceDetail } from './sourceSchemas.js';
import { sources, type Source } from './sourceTables.js';

const MIN_FLAGGED_ERROR_COUNT = 5;
const TITLE_COLLATOR = new Intl.Collator('en', { numeric: true });

function createSourceDetail(source: Source, feed: Feed | null, unreadCount: number): SourceDetail {
    const errorCount = feed?.errorCount ?? 0;
    return {
        ...source,
        url: feed?.url ?? source.url,
        siteUrl: feed?.siteUrl ?? null,
        unreadCount,
        lastFetchedAt: feed?.lastFetchedAt ?? null,
        errorCount,
        isFlagged: errorCount >= MIN_FLAGGED_ERROR_COUNT,
        failingSince: feed?.failingSince ?? null,
        failureCause: feed?.failureCause ?? null,
    };
}

/** Reads the partial index of unread items, so archived and read items cost nothing. */
async function countUnreadItemsBySource(
    database: Database,
    userId: string,
): Promise<Map<string | null, number>> {
    const rows = await database
        .select({ sourceId: items.sourceId, unreadCount: count() })
        .from(items)
        .where(and(eq(items.userId, userId), isUnread))
        .groupBy(items.sourceId);
    return new Map(rows.map((row) => [row.sourceId, row.unreadCount]));
}

/** Returns the user's sources that satisfy `condition`, sorted by title. */
export async function listSources(
    database: Database,
    userId: string,
    condition?: SQL,
): Promise<SourceDetail[]> {
    const rows = await database
        .select({ source: sources, feed: feeds })
        .from(sources)
        .leftJoin(feeds, eq(feeds.id, sources.feedId))
        .where(and(eq(sources.userId, userId), condition));
    const unreadCounts = await countUnreadItemsBySource(database, userId);
    return rows
        .map(({ source, feed }) =>
            createSourceDetail(source, feed, unreadCounts.get(source.id) ?? 0),
        )
        .sort((first, second) => TITLE_COLLATOR.compare(first.title, second.title));
}

export async function getSourceDetail(
    database: Database,
    userId: string,
    sourceId: string,
): Promise<SourceDetail> {
    const rows = await listSources(database, userId, eq(sources.id, sourceId));
    return requireRow(rows, 'source', sourceId);
}

export async function getSource(
    database: Database,
    userId: string,
    sourceId: string,
): Promise<Source> {
    const rows = await database
        .select()
        .from(sources)
        .where(and(eq(sources.userId, userId), eq(sources.id, sourceId)));
    return requireRow(rows, 'source', sourceId);
}

export function updateSource(
    database: Database,
    userId: string,
    sourceId: string,
    changes: SourceChanges,
): Promise<void> {
    return runWithUserLock(database, userId, async (transaction) => {
        const source = await getSource(transaction, userId, sourceId);
        const { muted, folderId, title = source.title } = changes;
        if (folderId) await getFolder(transaction, userId, folderId);
        await transaction
            .update(sources)
            .set({ muted, folderId, title })
            .where(eq(sources.id, sourceId));
        if (title === source.title) return;

        await transaction
            .update(items)
            .set({ sourceTitle: title })
            .where(eq(items.sourceId, sourceId));
        await indexSourceTitle(transaction, sourceId, title);
    });
}

/** The source's items stay. A newsletter's source returns with its next mail. */
export function deleteSource(database: Database, userId: string, sourceId: string): Promise<void> {
    return runWithUserLock(database, userId, async (transaction) => {
        await detachItems(transaction, await getSourceDetail(transaction, userId, sourceId));
        await transaction.delete(sources).where(eq(sources.id, sourceId));
        await deleteUnfollowedFeeds(transaction);
    });
}
