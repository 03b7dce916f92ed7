import {
    useMutation,
    useQuery,
    useQueryClient,
    type QueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Device, DeviceList, operations } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';

type LinkDeviceBody = operations['linkDevice']['requestBody']['content']['application/json'];

export function useDevicesQuery(): UseQueryResult<DeviceList> {
    return useQuery({
        queryKey: queryKeys.devices,
        queryFn: ({ signal }) => unwrapResponse(getApi().GET('/devices', { signal })),
    });
}

export function invalidateDevices(queryClient: QueryClient): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.devices });
}

/** Links a device, which replaces the previous one of its kind. The caller shows the error. */
export function useLinkDeviceMutation(): UseMutationResult<Device, Error, LinkDeviceBody> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: (body) => unwrapResponse(getApi().POST('/devices', { body })),
        meta: { isErrorHandled: true },
        onSuccess: () => {
            // The server retries the pending deliveries to this kind of device at once.
            void queryClient.invalidateQueries({ queryKey: queryKeys.issues.history });
            return invalidateDevices(queryClient);
        },
    });
}

export function useUnlinkDeviceMutation(): UseMutationResult<unknown, Error, Device> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: ({ id }) =>
            unwrapResponse(getApi().DELETE('/devices/{id}', { params: { path: { id } } })),
        onSuccess: () => invalidateDevices(queryClient),
    });
}

export function useSendTestPageMutation(): UseMutationResult<unknown, Error, Device> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: ({ id }) =>
            unwrapResponse(getApi().POST('/devices/{id}/test', { params: { path: { id } } })),
        // Both outcomes can change the device's status.
        onSettled: () => void invalidateDevices(queryClient),
    });
}
