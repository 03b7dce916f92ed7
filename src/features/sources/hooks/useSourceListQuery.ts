import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { FolderList, SourceList } from '@/api/generated/schema';
import type { QueryStatus } from '@/components/states/QueryFallback';
import { foldersQueryOptions, useFoldersQuery } from '@/features/sources/hooks/folderQueries';
import { sourcesQueryOptions, useSourcesQuery } from '@/features/sources/hooks/sourceQueries';

interface SourceListQuery extends QueryStatus {
    data: (SourceList & FolderList) | undefined;
    refetch: () => Promise<unknown>;
}

/** Combines sources and folders. A tab stays mounted, so stale data is refetched on focus. */
export function useSourceListQuery(): SourceListQuery {
    const queryClient = useQueryClient();
    const sourcesQuery = useSourcesQuery();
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
