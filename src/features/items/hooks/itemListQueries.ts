import {
    queryOptions,
    useInfiniteQuery,
    useQueryClient,
    type QueryClient,
    type QueryKey,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Item } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import { useListPolling } from '@/features/items/hooks/useListPolling';
import {
    useOptimisticQuery,
    type OptimisticQuery,
} from '@/features/items/hooks/useOptimisticQuery';
import { invalidateItems } from '@/features/items/itemCache';
import { isInList, type ItemListParams } from '@/features/items/itemFilters';
import { fetchPage, getListKey } from '@/features/items/itemListRequests';
import {
    createLoadedPage,
    listPageItems,
    updatePages,
    type ItemListData,
    type LoadedPage,
} from '@/features/items/itemPages';
import { getPollIntervalMs } from '@/features/items/itemPolling';
import { collectChangedItems } from '@/features/items/pendingChanges';
import type { Operation } from '@/features/offline/operations';

export interface ItemListQuery extends OptimisticQuery<Item[]> {
    hasNextPage: boolean;
    isFetchNextPageError: boolean;
    loadNextPage: () => void;
}

/** The first page of unread items, which is the newest 50. */
export const newestUnreadQueryOptions = queryOptions({
    queryKey: queryKeys.items.newestUnread,
    queryFn: ({ signal }) => fetchPage({ filter: 'unread' }, null, signal),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data?.items),
    meta: { isPersisted: false },
});

/** Filters the cached inbox, so that a list that was never loaded has rows at once, and offline. */
function createPlaceholderList(queryClient: QueryClient, params: ItemListParams): ItemListData {
    const inbox = queryClient.getQueryData<ItemListData>(getListKey({ filter: 'all' }));
    const items = listPageItems(inbox?.pages ?? []).filter((item) => isInList(item, params));

    return { pages: [createLoadedPage({ items, nextCursor: null })], pageParams: [null] };
}

export function useItemListQuery({ filter, sourceId }: ItemListParams): ItemListQuery {
    const queryClient = useQueryClient();
    const queryKey = getListKey({ filter, sourceId });
    const query = useInfiniteQuery<LoadedPage, Error, ItemListData, QueryKey, string | null>({
        queryKey,
        queryFn: ({ pageParam, signal }) => fetchPage({ filter, sourceId }, pageParam, signal),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        placeholderData: () => createPlaceholderList(queryClient, { filter, sourceId }),
    });

    const applyToList = useCallback(
        ({ pages }: ItemListData, operations: Operation[]) => {
            const changedItems = collectChangedItems(operations, listPageItems(pages));
            return listPageItems(updatePages(pages, changedItems, { filter, sourceId }));
        },
        [filter, sourceId],
    );
    const optimisticQuery = useOptimisticQuery(query, applyToList);
    // An empty placeholder does not imply an empty list.
    const isUnknown = query.isPlaceholderData && !optimisticQuery.data?.length;
    useListPolling({ filter, sourceId }, optimisticQuery.data);

    function loadNextPage(): void {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    }

    function refetchFirstPage(): Promise<void> {
        queryClient.setQueryData<ItemListData>(
            queryKey,
            (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
        );
        return invalidateItems(queryClient);
    }

    return {
        ...optimisticQuery,
        data: isUnknown ? undefined : optimisticQuery.data,
        hasNextPage: query.isPlaceholderData ? !isUnknown : query.hasNextPage,
        isFetchNextPageError: query.isFetchNextPageError,
        loadNextPage,
        refetch: refetchFirstPage,
    };
}
