import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Catalog, CatalogLogin } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';

export function useCatalogQuery(): UseQueryResult<Catalog> {
    return useQuery({
        queryKey: queryKeys.catalog,
        queryFn: ({ signal }) => unwrapResponse(getApi().GET('/catalog', { signal })),
    });
}

/** Creates the password, or replaces it. Only this response contains it. */
export function useCreateCatalogPasswordMutation(): UseMutationResult<CatalogLogin, Error, void> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: () => unwrapResponse(getApi().POST('/catalog/credential')),
        gcTime: 0,
        onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.catalog }),
    });
}

export function useRevokeCatalogPasswordMutation(): UseMutationResult<unknown, Error, void> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: () => unwrapResponse(getApi().DELETE('/catalog/credential')),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.catalog }),
    });
}
