import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../serverContext.js';
import { isResourceLimitError } from '../workers/processPool.js';
import { completeItem } from './completeItem.js';
import { deleteOrphanedFiles } from './deleteOrphanedFiles.js';
import { registerFinalUrl } from './duplicates.js';
import { failItem } from './failItem.js';
import { itemContents, items, type Item } from './itemTables.js';
import { loadArticle } from './loadArticle.js';

// With the job queue's backoff, these attempts span 10 seconds and about 6 minutes.
const MAX_FETCH_ATTEMPT_COUNT = 3;
const MAX_ATTEMPT_COUNT = 7;

async function loadAndStoreArticle(
    context: ServerContext,
    item: Item,
    suppliedHtml: string | null,
    attemptNumber: number,
): Promise<void> {
    const result = await loadArticle(context, item, suppliedHtml);
    if (!result.ok) {
        if (result.isTransient && attemptNumber < MAX_FETCH_ATTEMPT_COUNT) {
            throw new Error(`Fetch failed with cause=${result.cause} for itemId=${item.id}`);
        }
        return failItem(context, item, result.cause);
    }
    if (result.finalUrl) {
        const { isDuplicate } = await registerFinalUrl(context.database, item, result.finalUrl);
        if (isDuplicate) return;
    }
    await completeItem(context, { ...item, isSummary: result.isSummary ?? false }, result.value);
}

/** Takes a processing item to ready or failed. It throws to have the job retried. */
export async function processItem(
    context: ServerContext,
    itemId: string,
    attemptNumber: number,
): Promise<void> {
    const [row] = await context.database
        .select({ item: items, suppliedHtml: itemContents.suppliedHtml })
        .from(items)
        .innerJoin(itemContents, eq(itemContents.itemId, items.id))
        .where(and(eq(items.id, itemId), eq(items.status, 'processing')));
    if (!row) return;

    try {
        await loadAndStoreArticle(context, row.item, row.suppliedHtml, attemptNumber);
    } catch (error) {
        // A shutdown also kills worker processes, so one death does not yet implicate the input.
        if (isResourceLimitError(error) && attemptNumber > 1) {
            await failItem(context, row.item, 'too_large');
        } else if (attemptNumber >= MAX_ATTEMPT_COUNT) {
            await failItem(context, row.item, 'internal_error');
        } else throw error;
    } finally {
        await deleteOrphanedFiles(context, row.item);
    }
}
