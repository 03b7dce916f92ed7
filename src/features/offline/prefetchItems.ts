import type { Item } from '@/api/generated/schema';
import { downloadItem, readCachedItem } from '@/features/items/itemFiles';
import { trimFileCache } from '@/features/offline/cachedFiles';
import { listImageIds, loadImageUri } from '@/features/offline/cachedImages';
import type { FileCache } from '@/services/fileCache/fileCache';

interface PrefetchOptions {
    /** The items that are cached with all their images. `prefetchItems` adds to it. */
    completeItemIds: Set<string>;
    signal: AbortSignal;
}

/** Caches the text and images of `items`, one request at a time, then trims the cache. */
export async function prefetchItems(
    fileCache: FileCache,
    items: Item[],
    { completeItemIds, signal }: PrefetchOptions,
): Promise<void> {
    const initialCount = completeItemIds.size;

    for (const item of items) {
        if (signal.aborted) break;
        if (item.status !== 'ready' || completeItemIds.has(item.id)) continue;
        // The next run tries a failed item again.
        const isComplete = await prefetchItem(fileCache, item).catch(() => false);
        if (isComplete) completeItemIds.add(item.id);
    }

    if (completeItemIds.size > initialCount) await trimFileCache(fileCache);
}

async function prefetchItem(fileCache: FileCache, item: Item): Promise<boolean> {
    const cachedItem = await readCachedItem(fileCache, item.id);
    const isCurrent = cachedItem?.html && cachedItem.wordCount === item.wordCount;
    const { html, status } = isCurrent ? cachedItem : await downloadItem(fileCache, item.id);
    if (!html) return false;

    if (item.thumbnailImageId) await loadImageUri(fileCache, item.thumbnailImageId);
    for (const imageId of listImageIds(html)) await loadImageUri(fileCache, imageId);
    return status === 'ready';
}
