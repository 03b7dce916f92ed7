import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { IssuePreview } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import { IDLE_POLL_INTERVAL_MS, PROCESSING_POLL_INTERVAL_MS } from '@/features/items/itemPolling';

export function useIssuePreviewQuery(): UseQueryResult<IssuePreview> {
    return useQuery({
        queryKey: queryKeys.issues.preview,
        queryFn: ({ signal }) => unwrapResponse(getApi().GET('/issues/preview', { signal })),
        refetchInterval: ({ state }) =>
            state.data?.omittedItems.some(({ reason }) => reason === 'processing')
                ? PROCESSING_POLL_INTERVAL_MS
                : IDLE_POLL_INTERVAL_MS,
    });
}
