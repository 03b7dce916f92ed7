import { getApi, unwrapResponse } from '@/api/client';
import type { Item, ItemDetail } from '@/api/generated/schema';
import type { ChangedItems } from '@/features/items/pendingChanges';
import { createCacheWriter, readCachedJson } from '@/features/offline/cachedFiles';
import type { FileCache } from '@/services/fileCache/fileCache';

// The text has its own file, so that saving the reading position does not rewrite it.
function getFileKeys(itemId: string): { itemKey: string; htmlKey: string } {
    return { itemKey: `item-${itemId}.json`, htmlKey: `article-${itemId}.json` };
}

export async function readCachedItem(
    fileCache: FileCache,
    itemId: string,
): Promise<ItemDetail | null> {
    const { itemKey, htmlKey } = getFileKeys(itemId);
    const [item, html] = await Promise.all([
        readCachedJson<Item>(fileCache, itemKey),
        readCachedJson<string>(fileCache, htmlKey),
    ]);
    return item && html ? { ...item, html } : null;
}

/** Requests the item, and caches it if it has text. */
export async function downloadItem(
    fileCache: FileCache,
    itemId: string,
    signal?: AbortSignal,
): Promise<ItemDetail> {
    const writeFile = createCacheWriter(fileCache);
    const { html, ...item } = await unwrapResponse(
        getApi().GET('/items/{id}', { params: { path: { id: itemId } }, signal }),
    );

    if (html) {
        const { itemKey, htmlKey } = getFileKeys(itemId);
        await writeFile(htmlKey, JSON.stringify(html));
        await writeFile(itemKey, JSON.stringify(item));
    }
    return { ...item, html };
}

/** Updates or deletes the files of the cached items among `changedItems`. It never rejects. */
export async function updateItemFiles(
    fileCache: FileCache,
    changedItems: ChangedItems,
): Promise<void> {
    const writeFile = createCacheWriter(fileCache);

    await Promise.allSettled(
        Array.from(changedItems, async ([itemId, item]) => {
            const { itemKey, htmlKey } = getFileKeys(itemId);
            if (!(await fileCache.readText(itemKey))) return;

            if (item) await writeFile(itemKey, JSON.stringify(item));
            else await Promise.all([fileCache.deleteFile(itemKey), fileCache.deleteFile(htmlKey)]);
        }),
    );
}
