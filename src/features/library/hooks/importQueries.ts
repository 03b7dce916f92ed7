import {
    useQuery,
    useQueryClient,
    type QueryClient,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { getApi, unwrapResponse } from '@/api/client';
import type { Import, ImportList } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import { invalidateItems } from '@/features/items/itemCache';
import { isRunning } from '@/features/library/importProgress';
import { invalidateFolders } from '@/features/sources/hooks/folderQueries';
import { invalidateSources } from '@/features/sources/hooks/sourceQueries';

const DETAIL_POLL_INTERVAL_MS = 700;
const LIST_POLL_INTERVAL_MS = 2_000;

function getDetailKey(importId: string): string[] {
    return [...queryKeys.imports.details, importId];
}

/** Polls while the import runs. */
export function useImportQuery(id: string): UseQueryResult<Import> {
    const query = useQuery({
        queryKey: getDetailKey(id),
        queryFn: ({ signal }) =>
            unwrapResponse(getApi().GET('/imports/{id}', { params: { path: { id } }, signal })),
        refetchInterval: ({ state }) => isRunning(state.data) && DETAIL_POLL_INTERVAL_MS,
        meta: { isPersisted: false },
    });
    useInvalidationAfterImport(isRunning(query.data));
    return query;
}

/** Polls while any of the imports runs. */
export function useRecentImportsQuery(): UseQueryResult<ImportList> {
    const query = useQuery({
        queryKey: queryKeys.imports.list,
        queryFn: ({ signal }) => unwrapResponse(getApi().GET('/imports', { signal })),
        refetchInterval: ({ state }) =>
            state.data?.imports.some(isRunning) && LIST_POLL_INTERVAL_MS,
        meta: { isPersisted: false },
    });
    useInvalidationAfterImport(query.data?.imports.some(isRunning) ?? false);
    return query;
}

export function cacheStartedImport(queryClient: QueryClient, startedImport: Import): void {
    queryClient.setQueryData(getDetailKey(startedImport.id), startedImport);
    void queryClient.invalidateQueries({ queryKey: queryKeys.imports.list });
}

/** Refetches what an import adds, once it completes or its observer unmounts. */
function useInvalidationAfterImport(isImportRunning: boolean): void {
    const queryClient = useQueryClient();

    useEffect(() => {
        if (!isImportRunning) return;
        return () => {
            void invalidateSources(queryClient);
            void invalidateFolders(queryClient);
            void invalidateItems(queryClient);
            void queryClient.invalidateQueries({ queryKey: queryKeys.imports.list });
        };
    }, [isImportRunning, queryClient]);
}
