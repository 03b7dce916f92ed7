import type { QueryClient } from '@tanstack/react-query';

import type { ItemCounts, ItemDetail, Queue, SearchResult } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import type { ItemListParams } from '@/features/items/itemFilters';
import { updatePages, type ItemListData } from '@/features/items/itemPages';
import { adjustItemCounts, updateItems, type ChangedItems } from '@/features/items/pendingChanges';
import { updateQueue } from '@/features/items/queueOrder';
import type { Operation } from '@/features/offline/operations';

/** Refetches items after the server has changed them, for example by building an issue. */
export function invalidateItems(queryClient: QueryClient): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.items.all });
}

/** Unlike `setQueriesData`, it leaves a stale query stale: the rest of its data is no newer. */
function patchQueries<Data>(
    queryClient: QueryClient,
    keyPrefix: readonly string[],
    patchData: (data: Data, queryKey: readonly unknown[]) => Data | undefined,
): void {
    for (const [queryKey, data] of queryClient.getQueriesData<Data>({ queryKey: keyPrefix })) {
        const state = queryClient.getQueryState(queryKey);
        if (!data || !state) continue;
        const updatedAt = state.dataUpdatedAt;
        queryClient.setQueryData(queryKey, patchData(data, queryKey), { updatedAt });
        if (state.isInvalidated) {
            void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
        }
    }
}

/** Writes the server's version of items to every loaded query, without a refetch. */
export function writeChangedItems(queryClient: QueryClient, changedItems: ChangedItems): void {
    patchQueries<ItemListData>(queryClient, queryKeys.items.lists, (data, queryKey) => ({
        ...data,
        pages: updatePages(data.pages, changedItems, queryKey.at(-1) as ItemListParams),
    }));
    patchQueries<Queue>(queryClient, queryKeys.items.queue, ({ items }) => ({
        items: updateQueue(items, changedItems),
    }));
    patchQueries<SearchResult[]>(queryClient, queryKeys.items.searches, (results) =>
        updateItems(results, changedItems),
    );
    patchQueries<ItemDetail>(queryClient, queryKeys.items.details, (item) =>
        updateItems([item], changedItems).at(0),
    );
}

export function writeUnreadCount(queryClient: QueryClient, operation: Operation): void {
    patchQueries<ItemCounts>(queryClient, queryKeys.items.counts, (counts) =>
        adjustItemCounts(counts, [operation]),
    );
}
