import { queryOptions, useQuery } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Queue } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import {
    useOptimisticQuery,
    type OptimisticQuery,
} from '@/features/items/hooks/useOptimisticQuery';
import { getPollIntervalMs } from '@/features/items/itemPolling';
import { applyQueueOperations } from '@/features/items/queueOrder';
import type { Operation } from '@/features/offline/operations';

export const queueQueryOptions = queryOptions({
    queryKey: queryKeys.items.queue,
    queryFn: ({ signal }): Promise<Queue> => unwrapResponse(getApi().GET('/queue', { signal })),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data?.items),
});

function applyToQueue({ items }: Queue, operations: Operation[]): Queue {
    return { items: applyQueueOperations(items, operations) };
}

export function useQueueQuery(): OptimisticQuery<Queue> {
    return useOptimisticQuery(useQuery(queueQueryOptions), applyToQueue);
}
