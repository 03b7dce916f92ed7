import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { SearchResponse } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import {
    useOptimisticQuery,
    type OptimisticQuery,
} from '@/features/items/hooks/useOptimisticQuery';
import { applyOperations } from '@/features/items/pendingChanges';
import type { Operation } from '@/features/offline/operations';

const GC_TIME_MS = 60_000;

function applyToResults(response: SearchResponse, operations: Operation[]): SearchResponse {
    return { ...response, items: applyOperations(response.items, operations) };
}

export function useSearchQuery(searchText: string): OptimisticQuery<SearchResponse> {
    const query = useQuery({
        queryKey: [...queryKeys.items.searches, searchText],
        queryFn: ({ signal }): Promise<SearchResponse> => {
            const params = { query: { q: searchText } };
            return unwrapResponse(getApi().GET('/search', { params, signal }));
        },
        placeholderData: keepPreviousData,
        // A paused request would leave the previous results on screen for the new text.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: GC_TIME_MS,
        meta: { isPersisted: false },
    });

    return useOptimisticQuery(query, applyToResults);
}
