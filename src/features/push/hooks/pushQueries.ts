import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { PushToken } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import type { PushPermission } from '@/services/push/push';
import { useServices } from '@/services/ServicesProvider';

const REGISTRATION_STALE_TIME_MS = 24 * 60 * 60_000;

export function usePushPermissionQuery(): UseQueryResult<PushPermission> {
    const { push } = useServices();

    return useQuery({
        queryKey: queryKeys.push.permission,
        queryFn: () => push.getPermission(),
        // The user can change it in the system settings whenever the app is in the background.
        staleTime: 0,
        networkMode: 'always',
        meta: { isPersisted: false },
    });
}

/**
 * Uploads the token at each launch and as soon as permission is granted. It is a query so that it
 * waits for a connection, and repeats on return to the foreground after a failure or a day.
 */
export function usePushRegistration(): void {
    const { push } = useServices();
    const { data: permission } = usePushPermissionQuery();

    useQuery({
        queryKey: queryKeys.push.registration,
        queryFn: async ({ signal }) => {
            const token = await push.register();
            if (token) await unwrapResponse(getApi().PUT('/push-token', { body: token, signal }));
            return token;
        },
        enabled: permission === 'granted',
        staleTime: REGISTRATION_STALE_TIME_MS,
        meta: { isPersisted: false },
    });
}

/** Shows the system's permission dialog. Resolves to null if the user refuses. */
export function useEnablePushMutation(): UseMutationResult<PushToken | null, Error, void> {
    const { push } = useServices();
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: () => push.register(),
        onSettled: () =>
            void queryClient.invalidateQueries({ queryKey: queryKeys.push.permission }),
    });
}
