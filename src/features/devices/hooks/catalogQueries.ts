import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Catalog, CatalogLogin } from '@/api/generated/schema';

const CATALOG_QUERY_KEY = ['catalog'];

export function useCatalogQuery(): UseQueryResult<Catalog> {
    return useQuery({
        queryKey: CATALOG_QUERY_KEY,
        queryFn: ({ signal }) => unwrapResponse(getApi().GET('/catalog', { signal })),
    });
}

/** Creates the password, or replaces it. Only this response contains it. */
export function useCreateCatalogPasswordMutation(): UseMutationResult<CatalogLogin, Error, void> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: () => unwrapResponse(getApi().POST('/catalog/credential')),
        gcTime: 0,
        onSuccess: () => void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY }),
    });
}

export function useRevokeCatalogPasswordMutation(): UseMutationResult<unknown, Error, void> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: () => unwrapResponse(getApi().DELETE('/catalog/credential')),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY }),
    });
}
