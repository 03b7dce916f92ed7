import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryClient } from '@tanstack/react-query';

import type { Item } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import type { ItemListParams } from '@/features/items/itemFilters';
import { fetchPage, getListKey } from '@/features/items/itemListRequests';
import { mergeFreshPage, type ItemListData } from '@/features/items/itemPages';
import { getPollIntervalMs, IDLE_POLL_INTERVAL_MS } from '@/features/items/itemPolling';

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
export function useListPolling(params: ItemListParams, items: Item[] | undefined): void {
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
