import { useIsFocused } from '@react-navigation/native';
import {
    queryOptions,
    useInfiniteQuery,
    useQuery,
    useQueryClient,
    type QueryClient,
    type QueryKey,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { getApi, unwrapResponse } from '@/api/client';
import type { Item } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import {
    useOptimisticQuery,
    type OptimisticQuery,
} from '@/features/items/hooks/useOptimisticQuery';
import { invalidateItems } from '@/features/items/itemCache';
import type { ItemListParams } from '@/features/items/itemFilters';
import {
    createLoadedPage,
    listPageItems,
    mergeFreshPage,
    updatePages,
    type ItemListData,
    type LoadedPage,
} from '@/features/items/itemPages';
import { getPollIntervalMs, IDLE_POLL_INTERVAL_MS } from '@/features/items/itemPolling';
import { collectChangedItems } from '@/features/items/pendingChanges';
import type { Operation } from '@/features/offline/operations';

export interface ItemListQuery extends OptimisticQuery<Item[]> {
    hasNextPage: boolean;
    isFetchNextPageError: boolean;
    loadNextPage: () => void;
}

function getListKey(params: ItemListParams): QueryKey {
    return [...queryKeys.items.lists, params];
}

async function fetchPage(
    params: ItemListParams,
    cursor: string | null | undefined,
    signal: AbortSignal,
): Promise<LoadedPage> {
    const query = { ...params, cursor: cursor ?? undefined };
    return createLoadedPage(
        await unwrapResponse(getApi().GET('/items', { params: { query }, signal })),
    );
}

/** The first page of unread items, which is the newest 50. */
export const newestUnreadQueryOptions = queryOptions({
    queryKey: queryKeys.items.newestUnread,
    queryFn: ({ signal }) => fetchPage({ filter: 'unread' }, null, signal),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data?.items),
    meta: { isPersisted: false },
});

/** Refreshes the first page, and the next page that has a processing or sending item. */
async function pollList(
    queryClient: QueryClient,
    params: ItemListParams,
    signal: AbortSignal,
): Promise<null> {
    const queryKey = getListKey(params);
    const list = queryClient.getQueryData<ItemListData>(queryKey);
    if (!list || queryClient.isFetching({ queryKey, exact: true })) return null;

    const changingPageIndex = list.pages.findIndex(
        ({ items }, index) => index > 0 && getPollIntervalMs(items) < IDLE_POLL_INTERVAL_MS,
    );
    for (const pageIndex of changingPageIndex > 0 ? [0, changingPageIndex] : [0]) {
        const cursor = list.pageParams[pageIndex];
        const freshPage = await fetchPage(params, cursor, signal);
        queryClient.setQueryData<ItemListData>(queryKey, (data) => {
            if (!data || data.pageParams[pageIndex] !== cursor) return undefined;
            const pages = mergeFreshPage(data.pages, pageIndex, freshPage, params);
            return { pages, pageParams: data.pageParams.slice(0, pages.length) };
        });
    }

    void queryClient.invalidateQueries({ queryKey: queryKeys.items.counts });
    return null;
}

/** A `refetchInterval` on the list itself would request every loaded page. */
function useListPolling(params: ItemListParams, items: Item[] | undefined): void {
    useQuery({
        queryKey: [...queryKeys.items.listPolls, params],
        queryFn: ({ client, signal }) => pollList(client, params, signal),
        enabled: useIsFocused(),
        refetchInterval: getPollIntervalMs(items),
        staleTime: 0,
        gcTime: 0,
        meta: { isPersisted: false },
    });
}

export function useItemListQuery({ filter, sourceId }: ItemListParams): ItemListQuery {
    const queryClient = useQueryClient();
    const queryKey = getListKey({ filter, sourceId });
    const query = useInfiniteQuery<LoadedPage, Error, ItemListData, QueryKey, string | null>({
        queryKey,
        queryFn: ({ pageParam, signal }) => fetchPage({ filter, sourceId }, pageParam, signal),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
    });

    const applyToList = useCallback(
        ({ pages }: ItemListData, operations: Operation[]) => {
            const changedItems = collectChangedItems(operations, listPageItems(pages));
            return listPageItems(updatePages(pages, changedItems, { filter, sourceId }));
        },
        [filter, sourceId],
    );
    const optimisticQuery = useOptimisticQuery(query, applyToList);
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
        hasNextPage: query.hasNextPage,
        isFetchNextPageError: query.isFetchNextPageError,
        loadNextPage,
        refetch: refetchFirstPage,
    };
}
