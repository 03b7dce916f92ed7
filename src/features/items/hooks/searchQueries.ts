import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { SearchResult } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import {
    useOptimisticQuery,
    type OptimisticQuery,
} from '@/features/items/hooks/useOptimisticQuery';
import { applyOperations } from '@/features/items/pendingChanges';

/** The server returns at most this many results. */
export const MAX_RESULT_COUNT = 30;
const GC_TIME_MS = 60_000;

export function useSearchQuery(searchText: string): OptimisticQuery<SearchResult[]> {
    const query = useQuery({
        queryKey: [...queryKeys.items.searches, searchText],
        queryFn: async ({ signal }): Promise<SearchResult[]> => {
            const params = { query: { q: searchText } };
            return (await unwrapResponse(getApi().GET('/search', { params, signal }))).items;
        },
        placeholderData: keepPreviousData,
        // A paused request would leave the previous results on screen for the new text.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: GC_TIME_MS,
        meta: { isPersisted: false },
    });

    return useOptimisticQuery(query, applyOperations<SearchResult>);
}
