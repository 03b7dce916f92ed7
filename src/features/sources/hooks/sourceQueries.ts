import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Source } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';

export const sourcesQueryOptions = queryOptions({
    queryKey: queryKeys.sources,
    queryFn: ({ signal }) => unwrapResponse(getApi().GET('/sources', { signal })),
});

/** Returns undefined while the list loads and after the source is deleted. */
export function useSource(sourceId: string): Source | undefined {
    return useQuery(sourcesQueryOptions).data?.sources.find(({ id }) => id === sourceId);
}

export function invalidateSources(queryClient: QueryClient): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.sources });
}

function updateCachedSources(
    queryClient: QueryClient,
    updateSources: (sources: Source[]) => Source[],
): void {
    queryClient.setQueryData(
        sourcesQueryOptions.queryKey,
        (data) => data && { sources: updateSources(data.sources) },
    );
}

export function patchCachedSource(
    queryClient: QueryClient,
    sourceId: string,
    changes: Partial<Source>,
): void {
    updateCachedSources(queryClient, (sources) =>
        sources.map((source) => (source.id === sourceId ? { ...source, ...changes } : source)),
    );
}

export function removeCachedSource(queryClient: QueryClient, sourceId: string): void {
    updateCachedSources(queryClient, (sources) => sources.filter(({ id }) => id !== sourceId));
}
