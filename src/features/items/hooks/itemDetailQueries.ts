import { useQuery, type QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import type { Item, ItemDetail } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import {
    useOptimisticQuery,
    type OptimisticQuery,
} from '@/features/items/hooks/useOptimisticQuery';
import { downloadItem, readCachedItem } from '@/features/items/itemFiles';
import { listPageItems, type ItemListData } from '@/features/items/itemPages';
import { PROCESSING_POLL_INTERVAL_MS } from '@/features/items/itemPolling';
import { applyOperations } from '@/features/items/pendingChanges';
import type { Operation } from '@/features/offline/operations';
import { useServices } from '@/services/ServicesProvider';

/** A mounted list is polled, so it has a newer reading position than the item's file. */
function findListedItem(queryClient: QueryClient, itemId: string): Item | undefined {
    return queryClient
        .getQueriesData<ItemListData>({ queryKey: queryKeys.items.lists, type: 'active' })
        .flatMap(([, data]) => listPageItems(data?.pages ?? []))
        .find(({ id }) => id === itemId);
}

// A deleted item stays on screen while its reader closes.
function applyToItem(item: ItemDetail, operations: Operation[]): ItemDetail {
    return applyOperations([item], operations)[0] ?? item;
}

/** A link that redirects to an item the user already has is deleted while it is processing. */
function isDeleted(queryError: Error | null): boolean {
    return hasErrorCode(queryError, 'not_found');
}

/** Returns the item with its text: from the file cache at once, then from the server. */
export function useItemQuery(itemId: string): OptimisticQuery<ItemDetail> {
    const { fileCache } = useServices();

    const query = useQuery({
        queryKey: [...queryKeys.items.details, itemId],
        queryFn: async ({ client, queryKey, signal }) => {
            const cachedItem =
                !client.getQueryData(queryKey) && (await readCachedItem(fileCache, itemId));
            if (cachedItem) {
                // `isSummary` describes the cached text, which the server may since have replaced.
                client.setQueryData(queryKey, {
                    ...cachedItem,
                    ...findListedItem(client, itemId),
                    isSummary: cachedItem.isSummary,
                });
            }
            return downloadItem(fileCache, itemId, signal);
        },
        refetchInterval: ({ state }) =>
            state.data?.status === 'processing' &&
            !isDeleted(state.error) &&
            PROCESSING_POLL_INTERVAL_MS,
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: 0,
        meta: { isPersisted: false },
    });

    const optimisticQuery = useOptimisticQuery(query, applyToItem);
    return isDeleted(query.error) ? { ...optimisticQuery, data: undefined } : optimisticQuery;
}
