import {
    infiniteQueryOptions,
    useInfiniteQuery,
    useQueryClient,
    type InfiniteData,
    type QueryClient,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getApi, unwrapResponse } from '@/api/client';
import type { Delivery, Issue, IssuePage } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import { invalidateDevices } from '@/features/devices/hooks/deviceQueries';
import { invalidateItems } from '@/features/items/itemCache';
import { IDLE_POLL_INTERVAL_MS, PROCESSING_POLL_INTERVAL_MS } from '@/features/items/itemPolling';
import { invalidateSources } from '@/features/sources/hooks/sourceQueries';

const issueHistoryQueryOptions = infiniteQueryOptions({
    queryKey: queryKeys.issues.history,
    queryFn: ({ pageParam: cursor, signal }) =>
        unwrapResponse(getApi().GET('/issues', { params: { query: { cursor } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listIssues,
    // A schedule or an assistant can add an issue at any time.
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
        listPendingDeliveries(listIssues(state.data)).some(({ nextAttemptAt }) => !nextAttemptAt)
            ? PROCESSING_POLL_INTERVAL_MS
            : IDLE_POLL_INTERVAL_MS,
});

function listIssues(data: InfiniteData<IssuePage> | undefined): Issue[] {
    return data?.pages.flatMap(({ issues }) => issues) ?? [];
}

/** Includes the deliveries of an issue that is still being built. */
function listPendingDeliveries(issues: Issue[] = []): Delivery[] {
    return issues
        .flatMap(({ deliveries }) => deliveries)
        .filter(({ status }) => status === 'pending');
}

/** Polls the issues, and refetches what depends on them after each delivery attempt. */
export function useIssueHistoryQuery(): UseInfiniteQueryResult<Issue[]> {
    const queryClient = useQueryClient();
    const query = useInfiniteQuery(issueHistoryQueryOptions);
    const attemptsKey = listPendingDeliveries(query.data)
        .map(({ id, attempts }) => `${id}:${attempts}`)
        .join();
    const previousAttemptsKey = useRef(attemptsKey);

    useEffect(() => {
        if (attemptsKey !== previousAttemptsKey.current) invalidateIssueOutcomes(queryClient);
        previousAttemptsKey.current = attemptsKey;
    }, [attemptsKey, queryClient]);

    return query;
}

/** Refetches everything that building, delivering or returning an issue changes. */
export function invalidateIssueOutcomes(queryClient: QueryClient): void {
    void invalidateItems(queryClient);
    void invalidateDevices(queryClient);
    void queryClient.invalidateQueries({ queryKey: queryKeys.issues.preview });
    void invalidateSources(queryClient);
}

/** Loads the first page, so that history opens with the newest issue in it. Never rejects. */
export function prefetchIssueHistory(queryClient: QueryClient): Promise<void> {
    return queryClient.prefetchInfiniteQuery({
        ...issueHistoryQueryOptions,
        pages: 1,
        staleTime: 0,
        retry: false,
        networkMode: 'always',
    });
}
