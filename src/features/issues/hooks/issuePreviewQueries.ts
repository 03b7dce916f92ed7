import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import type { IssuePreview } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import { predictPreview } from '@/features/issues/predictPreview';
import { useQueueQuery } from '@/features/items/hooks/queueQueries';
import { IDLE_POLL_INTERVAL_MS, PROCESSING_POLL_INTERVAL_MS } from '@/features/items/itemPolling';

/** Returns the server's preview. While offline, it follows the queue on this phone instead. */
export function useIssuePreviewQuery(): UseQueryResult<IssuePreview> {
    const isOnline = useIsOnline();
    const { data: queue } = useQueueQuery();

    return useQuery({
        queryKey: queryKeys.issues.preview,
        queryFn: ({ signal }) => unwrapResponse(getApi().GET('/issues/preview', { signal })),
        select: (preview) => (isOnline || !queue ? preview : predictPreview(preview, queue.items)),
        refetchInterval: ({ state }) =>
            state.data?.omittedItems.some(({ reason }) => reason === 'processing')
                ? PROCESSING_POLL_INTERVAL_MS
                : IDLE_POLL_INTERVAL_MS,
    });
}
