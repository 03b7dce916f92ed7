import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { IssueContent } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import { loadCachedJson } from '@/features/offline/cachedFiles';
import { useServices } from '@/services/ServicesProvider';

/** An issue's content never changes, so it is downloaded once and then read from its file. */
export function useIssueContentQuery(issueId: string): UseQueryResult<IssueContent> {
    const { fileCache } = useServices();
    const params = { path: { id: issueId } };

    return useQuery({
        queryKey: [...queryKeys.issues.contents, issueId],
        queryFn: ({ signal }) =>
            loadCachedJson(fileCache, `issue-${issueId}.json`, () =>
                unwrapResponse(getApi().GET('/issues/{id}/content', { params, signal })),
            ),
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: Infinity,
        gcTime: 0,
        meta: { isPersisted: false },
    });
}
