import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Account } from '@/api/generated/schema';

export const accountQueryOptions = queryOptions({
    queryKey: ['account'],
    queryFn: ({ signal }) => unwrapResponse(getApi().GET('/account', { signal })),
});

export function useAccountQuery(): UseQueryResult<Account> {
    return useQuery(accountQueryOptions);
}
