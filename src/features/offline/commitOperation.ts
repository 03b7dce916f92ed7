import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Item } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import { writeChangedItems, writeUnreadCount } from '@/features/items/itemCache';
import { updateItemFiles } from '@/features/items/itemFiles';
import type { ChangedItems } from '@/features/items/pendingChanges';
import type { Operation } from '@/features/offline/operations';
import type { FileCache } from '@/services/fileCache/fileCache';

/** The queries that the server derives from items. */
const DERIVED_QUERY_KEYS = [
    queryKeys.items.counts,
    queryKeys.items.newestUnread,
    queryKeys.issues.preview,
    queryKeys.sources,
];

interface Caches {
    queryClient: QueryClient;
    fileCache: FileCache;
}

/** Writes the result of a confirmed operation to every cache that shows its target. */
export async function commitOperation(
    { queryClient, fileCache }: Caches,
    operation: Operation,
    serverItems: Item[],
): Promise<void> {
    if (operation.type === 'saveHighlight') {
        return refetchHighlights(queryClient, operation.highlight.itemId);
    }
    if (operation.type === 'deleteHighlight') {
        return refetchHighlights(queryClient, operation.itemId);
    }

    const changedItems: ChangedItems = new Map(serverItems.map((item) => [item.id, item]));
    if ('item' in operation && serverItems.length === 0) changedItems.set(operation.item.id, null);
    await updateItemFiles(fileCache, changedItems);

    await waitForFetches(queryClient, queryKeys.items.all);
    // A next-page request that started meanwhile ends by restoring the pages it started with.
    await waitForFetches(queryClient, queryKeys.items.lists);
    writeChangedItems(queryClient, changedItems);
    writeUnreadCount(queryClient, operation);
    for (const queryKey of listOutdatedQueryKeys(operation)) {
        void queryClient.invalidateQueries({ queryKey });
    }
}

function listOutdatedQueryKeys(operation: Operation): QueryKey[] {
    if (operation.type === 'updateProgress' && !operation.changes.isRead) return [];
    if (operation.type === 'deleteItem') return [...DERIVED_QUERY_KEYS, queryKeys.highlights.all];
    return DERIVED_QUERY_KEYS;
}

async function refetchHighlights(queryClient: QueryClient, itemId: string): Promise<void> {
    await waitForFetches(queryClient, queryKeys.highlights.all);
    await queryClient.invalidateQueries({ queryKey: queryKeys.highlights.all });
    // The article may be closed now and opened next without a connection.
    await queryClient.refetchQueries({
        queryKey: [...queryKeys.highlights.byItem, itemId],
        type: 'inactive',
    });
}

/** Waits for the requests now in flight, whose responses may predate the operation. */
function waitForFetches(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
    const queryCache = queryClient.getQueryCache();
    let queries = queryCache.findAll({ queryKey });

    return new Promise((resolve) => {
        const unsubscribe = queryCache.subscribe(resolveIfSettled);
        resolveIfSettled();

        function resolveIfSettled(): void {
            queries = queries.filter(({ state }) => state.fetchStatus === 'fetching');
            if (queries.length > 0) return;
            unsubscribe();
            resolve();
        }
    });
}
