import { and, eq, or } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import { getOnlyRow, type Database } from '../database/database.js';
import { toSingleLine } from '../database/storableText.js';
import { discoverFeed } from '../feeds/discoverFeed.js';
import type { FeedFailure } from '../feeds/feedFailure.js';
import { findOrCreateFeed, recordPollResult } from '../feeds/feedQueries.js';
import { feeds } from '../feeds/feedTables.js';
import { fetchFeed, type FetchedFeed } from '../feeds/fetchFeed.js';
import { ingestEntries } from '../feeds/ingestEntries.js';
import { getSiteHost, parseLink } from '../items/parseLink.js';
import type { ServerContext } from '../serverContext.js';
import { attachItems } from './detachedItems.js';
import { getFolder } from './folderQueries.js';
import { MAX_SOURCE_TITLE_LENGTH, sources } from './sourceTables.js';

interface FollowRequest {
    /** As the user typed it. */
    url: string;
    /** Default: the feed's own title. */
    title?: string;
    folderId?: string | null;
    muted?: boolean;
    /** An imported address must be the feed's own, and is added also after a transient failure. */
    isImported?: boolean;
}

export type FollowResult = { status: 'added' | 'already_followed'; sourceId: string } | FeedFailure;

/** Also reads `feed://example.org/rss` and `feed:https://example.org/rss`. */
function parseFeedAddress(address: string): string | null {
    const url = parseLink(address.replace(/^\s*feed:\/\/(?!https?:)/i, 'http://'));
    return url?.replace(/#.*/, '') ?? null;
}

/** Matches both the URL that a source was followed at and the one that its feed has moved to. */
async function findSourceId(
    database: Database,
    userId: string,
    url: string,
): Promise<string | undefined> {
    const feedId = database.select({ id: feeds.id }).from(feeds).where(eq(feeds.url, url));
    const [source] = await database
        .select({ id: sources.id })
        .from(sources)
        .where(
            and(eq(sources.userId, userId), or(eq(sources.url, url), eq(sources.feedId, feedId))),
        );
    return source?.id;
}

async function addSource(
    transaction: Database,
    userId: string,
    { folderId, muted, isImported, ...request }: FollowRequest,
    result: FetchedFeed | FeedFailure,
): Promise<FollowResult> {
    const fetched = result.status === 'fetched' ? result : null;
    const url = fetched?.url ?? request.url;
    const existingSourceId = await findSourceId(transaction, userId, url);
    if (existingSourceId) return { status: 'already_followed', sourceId: existingSourceId };
    if (folderId) await getFolder(transaction, userId, folderId);

    const feedId = await findOrCreateFeed(transaction, url);
    await recordPollResult(transaction, feedId, result);
    const title =
        toSingleLine(request.title || fetched?.title || '', MAX_SOURCE_TITLE_LENGTH) ||
        getSiteHost(url);
    const source = getOnlyRow(
        await transaction
            .insert(sources)
            .values({ userId, feedId, folderId, url, title, muted, kind: fetched?.kind ?? 'rss' })
            .returning(),
    );
    await attachItems(transaction, source);
    if (fetched) await ingestEntries(transaction, source, fetched, { isInteractive: !isImported });
    return { status: 'added', sourceId: source.id };
}

/** Fetches the feed, so call it outside a transaction. */
export async function followFeed(
    context: ServerContext,
    userId: string,
    request: FollowRequest,
): Promise<FollowResult> {
    const url = parseFeedAddress(request.url);
    if (!url) return { status: 'failed', cause: 'invalid_url' };
    const sourceId = await findSourceId(context.database, userId, url);
    if (sourceId) return { status: 'already_followed', sourceId };

    const result = request.isImported
        ? await fetchFeed(context, url)
        : await discoverFeed(context, url);
    if (result.status === 'failed' && !(request.isImported && result.isTransient)) {
        return { status: 'failed', cause: result.cause };
    }
    return runWithUserLock(context.database, userId, (transaction) =>
        addSource(transaction, userId, { ...request, url }, result),
    );
}
