import { and, eq, gte } from 'drizzle-orm';
import pMap from 'p-map';
import type { Database } from '../database/database.js';
import { toSingleLine } from '../database/storableText.js';
import type { FeedFailureCause } from '../feeds/feedFailure.js';
import { findOrCreateNewsletterSource } from '../newsletters/newsletterSources.js';
import type { ServerContext } from '../serverContext.js';
import { attachItems } from '../sources/detachedItems.js';
import { findOrCreateFolder, isUnfiled } from '../sources/folderQueries.js';
import { followFeed, type FollowResult } from '../sources/followFeed.js';
import { sources } from '../sources/sourceTables.js';
import { commitBatch, markBatchStarted } from './importBatches.js';
import {
    createFailedEntry,
    isSourceEntry,
    type ImportFailure,
    type SourceEntry,
} from './importEntries.js';
import type { Import, ImportBatch } from './importTables.js';

const FETCH_CONCURRENCY = 8;
const MAX_NEWSLETTER_KEY_LENGTH = 320;

interface SourceOutcome {
    entry: SourceEntry;
    result: FollowResult;
}

function getFailureReason(cause: FeedFailureCause): ImportFailure['reason'] {
    switch (cause) {
        case 'invalid_url':
        case 'unknown_host':
        case 'not_found':
        case 'not_a_feed':
        case 'too_large':
            return cause;
        case 'gone':
            return 'not_found';
        default:
            return 'blocked';
    }
}

async function addSource(
    context: ServerContext,
    userId: string,
    entry: SourceEntry,
): Promise<FollowResult> {
    const title = entry.title ?? '';
    if (entry.kind === 'feed') {
        return followFeed(context, userId, {
            url: entry.url,
            title,
            muted: entry.muted,
            isImported: true,
        });
    }

    const sourceKey = toSingleLine(entry.url, MAX_NEWSLETTER_KEY_LENGTH);
    const existingCount = await context.database.$count(
        sources,
        and(eq(sources.userId, userId), eq(sources.url, sourceKey)),
    );
    const source = await findOrCreateNewsletterSource(context.database, userId, {
        sourceKey,
        sourceTitle: title,
    });
    return { status: existingCount > 0 ? 'already_followed' : 'added', sourceId: source.id };
}

/** Returns the sources that an interrupted attempt at the batch added but did not count. */
async function listUncountedSourceIds(
    database: Database,
    userId: string,
    { startedAt }: ImportBatch,
): Promise<string[]> {
    if (!startedAt) return [];
    const rows = await database
        .select({ id: sources.id })
        .from(sources)
        .where(and(eq(sources.userId, userId), gte(sources.createdAt, startedAt)));
    return rows.map(({ id }) => id);
}

/** A feed that is listed twice belongs to its first entry, whichever fetch ended first. */
function mapAddedEntries(
    outcomes: SourceOutcome[],
    uncountedSourceIds: string[],
): Map<string, SourceEntry> {
    const newSourceIds = new Set([
        ...uncountedSourceIds,
        ...outcomes.flatMap(({ result }) => (result.status === 'added' ? result.sourceId : [])),
    ]);
    const entriesBySourceId = new Map<string, SourceEntry>();
    for (const { entry, result } of outcomes) {
        if (result.status === 'failed' || entriesBySourceId.has(result.sourceId)) continue;
        if (newSourceIds.has(result.sourceId)) entriesBySourceId.set(result.sourceId, entry);
    }
    return entriesBySourceId;
}

async function initializeAddedSource(
    transaction: Database,
    userId: string,
    sourceId: string,
    { folderName, muted }: SourceEntry,
): Promise<void> {
    const folder =
        folderName && !isUnfiled(folderName)
            ? await findOrCreateFolder(transaction, userId, folderName)
            : null;
    await transaction
        .update(sources)
        .set({ folderId: folder?.id, muted })
        .where(eq(sources.id, sourceId));
}

/** Covers the exported items of a feed that was already followed, or that has moved since. */
async function attachExportedItems(
    transaction: Database,
    { entry, result }: SourceOutcome,
): Promise<void> {
    if (result.status === 'failed') return;
    // The user may already have deleted the source.
    const [source] = await transaction
        .select()
        .from(sources)
        .where(eq(sources.id, result.sourceId));
    if (source) await attachItems(transaction, { ...source, url: entry.url });
}

/** Only an added source is filed, so a failed or skipped one leaves no empty folder. */
export async function importSources(
    context: ServerContext,
    { userId }: Import,
    batch: ImportBatch,
): Promise<void> {
    const { database } = context;
    const uncountedSourceIds = await listUncountedSourceIds(database, userId, batch);
    await markBatchStarted(database, batch);
    const outcomes = await pMap(
        batch.entries.filter(isSourceEntry),
        async (entry) => ({ entry, result: await addSource(context, userId, entry) }),
        { concurrency: FETCH_CONCURRENCY, stopOnError: false },
    );

    const addedEntriesBySourceId = mapAddedEntries(outcomes, uncountedSourceIds);
    const failures = outcomes.flatMap(({ entry, result }) =>
        result.status === 'failed' ? createFailedEntry(getFailureReason(result.cause), entry) : [],
    );

    await commitBatch(database, userId, batch, async (transaction) => {
        for (const [sourceId, entry] of addedEntriesBySourceId) {
            await initializeAddedSource(transaction, userId, sourceId, entry);
        }
        for (const outcome of outcomes) await attachExportedItems(transaction, outcome);
        const addedCount = addedEntriesBySourceId.size;
        return {
            addedCount,
            skippedCount: outcomes.length - addedCount - failures.length,
            failures,
        };
    });
}
