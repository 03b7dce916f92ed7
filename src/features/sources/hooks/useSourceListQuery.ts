import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { FolderList, SourceList } from '@/api/generated/schema';
import type { QueryStatus } from '@/components/states/QueryFallback';
import { IDLE_POLL_INTERVAL_MS } from '@/features/items/itemPolling';
import { foldersQueryOptions, useFoldersQuery } from '@/features/sources/hooks/folderQueries';
import { sourcesQueryOptions } from '@/features/sources/hooks/sourceQueries';

interface SourceListQuery extends QueryStatus {
    data: (SourceList & FolderList) | undefined;
    refetch: () => Promise<unknown>;
}

/** Combines sources and folders. A tab stays mounted, so stale data is refetched on focus. */
export function useSourceListQuery(): SourceListQuery {
    const queryClient = useQueryClient();
    const isFocused = useIsFocused();
    const sourcesQuery = useQuery({
        ...sourcesQueryOptions,
        refetchInterval: isFocused && IDLE_POLL_INTERVAL_MS,
    });
    const foldersQuery = useFoldersQuery();

    useFocusEffect(
        useCallback(() => {
            void queryClient.prefetchQuery(sourcesQueryOptions);
            void queryClient.prefetchQuery(foldersQueryOptions);
        }, [queryClient]),
    );

    return {
        data: sourcesQuery.data &&
            foldersQuery.data && { ...sourcesQuery.data, ...foldersQuery.data },
        error: sourcesQuery.error ?? foldersQuery.error,
        isFetching: sourcesQuery.isFetching || foldersQuery.isFetching,
        refetch: () => Promise.all([sourcesQuery.refetch(), foldersQuery.refetch()]),
    };
}
