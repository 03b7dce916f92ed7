import { useQuery } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { ItemCounts } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import {
    useOptimisticQuery,
    type OptimisticQuery,
} from '@/features/items/hooks/useOptimisticQuery';
import { adjustItemCounts } from '@/features/items/pendingChanges';

export function useItemCountsQuery(): OptimisticQuery<ItemCounts> {
    const query = useQuery({
        queryKey: queryKeys.items.counts,
        queryFn: ({ signal }) => unwrapResponse(getApi().GET('/items/counts', { signal })),
    });

    return useOptimisticQuery(query, adjustItemCounts);
}
