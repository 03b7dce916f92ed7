import { eq } from 'drizzle-orm';
import { escapeUTF8 } from 'entities';
import type { Database } from '../database/database.js';
import type { FeedEntry } from '../extraction/feeds/parsedFeed.js';
import { insertItems, type NewItem } from '../items/insertItems.js';
import type { Item } from '../items/itemTables.js';
import { enqueueJobs } from '../jobs/enqueueJob.js';
import { sources, type Source } from '../sources/sourceTables.js';
import type { FetchedFeed } from './fetchFeed.js';
import { omitDuplicates } from './omitDuplicates.js';
import { registerEntries } from './registerEntries.js';

const FIRST_FOLLOW_INBOX_COUNT = 5;
/** Bounds how long the user's lock is held: 20 MB of feed can hold 400,000 entries. */
const MAX_ENTRY_COUNT = 5000;

/** Returns at most `MAX_ENTRY_COUNT` entries, newest first. One without a date has `arrivedAt`. */
export function listNewestEntries<Entry extends Pick<FeedEntry, 'publishedAt'>>(
    entries: Entry[],
    arrivedAt: Date,
): Entry[] {
    const getTime = ({ publishedAt }: Entry): number => (publishedAt ?? arrivedAt).getTime();
    return entries
        .toSorted((first, second) => getTime(second) - getTime(first))
        .slice(0, MAX_ENTRY_COUNT);
}

/** `index` is the entry's position among the new entries, newest first. */
function createItem(source: Source, entry: FeedEntry, index: number, arrivedAt: Date): NewItem {
    const { url, title, author, isSummary } = entry;
    const publishedAt = entry.publishedAt ?? arrivedAt;
    const isBacklog = source.ingestedContentHash === null && index >= FIRST_FOLLOW_INBOX_COUNT;
    const isArchived = source.muted || isBacklog;
    const suppliedHtml = entry.html ?? (url ? null : `<p>${escapeUTF8(title)}</p>`);
    // Lists sort by `savedAt`: a millisecond per entry keeps their order.
    const savedAt = new Date(arrivedAt.getTime() - index);
    return {
        userId: source.userId,
        sourceId: source.id,
        sourceTitle: source.title,
        origin: 'feed',
        url,
        title,
        author,
        publishedAt,
        isSummary,
        suppliedHtml,
        state: isArchived ? 'archived' : 'inbox',
        isDeferred: isArchived,
        status: isArchived && !suppliedHtml ? 'ready' : 'processing',
        savedAt: isBacklog && publishedAt < savedAt ? publishedAt : savedAt,
    };
}

function listProcessingIds(insertedItems: Item[], state: Item['state']): string[] {
    return insertedItems
        .filter((item) => item.status === 'processing' && item.state === state)
        .map(({ id }) => id);
}

/**
 * Adds an item for each entry that is new to `source`. Call it under the user's lock.
 * With `isInteractive` the user is waiting, so the inbox items bypass the background jobs.
 */
export async function ingestEntries(
    transaction: Database,
    source: Source,
    { kind, contentHash, entries }: FetchedFeed,
    { isInteractive = false } = {},
): Promise<void> {
    await transaction
        .update(sources)
        .set({ kind, ingestedContentHash: contentHash })
        .where(eq(sources.id, source.id));
    const arrivedAt = new Date();
    const newEntries = await registerEntries(
        transaction,
        source.id,
        listNewestEntries(entries, arrivedAt),
    );
    if (newEntries.length === 0) return;

    const newItems = newEntries.map((entry, index) => createItem(source, entry, index, arrivedAt));
    const insertedItems = await insertItems(
        transaction,
        await omitDuplicates(transaction, source, newItems),
    );
    const inboxJobName = isInteractive ? 'processItem' : 'processBackgroundItem';
    await enqueueJobs(transaction, inboxJobName, listProcessingIds(insertedItems, 'inbox'));
    await enqueueJobs(
        transaction,
        'processBackgroundItem',
        listProcessingIds(insertedItems, 'archived'),
    );
}
