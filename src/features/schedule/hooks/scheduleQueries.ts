import {
    queryOptions,
    useMutation,
    useQuery,
    useQueryClient,
    type QueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Schedule, ScheduleSettings } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';

const POLL_INTERVAL_MS = 30_000;

const scheduleQueryOptions = queryOptions({
    queryKey: queryKeys.schedule,
    queryFn: ({ signal }) => unwrapResponse(getApi().GET('/schedule', { signal })),
    // A run changes `nextRunAt` and `lastRun`.
    refetchInterval: ({ state }) => (state.data?.enabled ? POLL_INTERVAL_MS : false),
});

export function useScheduleQuery(): UseQueryResult<Schedule> {
    return useQuery(scheduleQueryOptions);
}

export function invalidateSchedule(queryClient: QueryClient): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.schedule });
}

export function useSaveScheduleMutation(): UseMutationResult<Schedule, Error, ScheduleSettings> {
    const queryClient = useQueryClient();
    const { queryKey } = scheduleQueryOptions;

    return useMutation({
        mutationFn: (body) => unwrapResponse(getApi().PUT('/schedule', { body })),
        onSuccess: async (schedule) => {
            await queryClient.cancelQueries({ queryKey });
            queryClient.setQueryData(queryKey, schedule);
        },
    });
}
