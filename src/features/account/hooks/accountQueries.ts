import {
    queryOptions,
    useQuery,
    type QueryClient,
    type UseQueryResult,
} from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Account } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';

export const accountQueryOptions = queryOptions({
    queryKey: queryKeys.account,
    queryFn: ({ signal }) => unwrapResponse(getApi().GET('/account', { signal })),
});

export function useAccountQuery(): UseQueryResult<Account> {
    return useQuery(accountQueryOptions);
}

/** Applies `changes` that the server has confirmed. */
export function updateCachedAccount(queryClient: QueryClient, changes: Partial<Account>): void {
    const { queryKey } = accountQueryOptions;
    queryClient.setQueryData(queryKey, (account) => account && { ...account, ...changes });
    // A request in flight may predate the changes, so it is restarted.
    void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}
