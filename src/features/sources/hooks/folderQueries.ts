import {
    queryOptions,
    useMutation,
    useQuery,
    useQueryClient,
    type QueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Folder, FolderList } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import { invalidateSchedule } from '@/features/schedule/hooks/scheduleQueries';
import { invalidateSources } from '@/features/sources/hooks/sourceQueries';

export const foldersQueryOptions = queryOptions({
    queryKey: queryKeys.folders,
    queryFn: ({ signal }) => unwrapResponse(getApi().GET('/folders', { signal })),
});

export function useFoldersQuery(): UseQueryResult<FolderList> {
    return useQuery(foldersQueryOptions);
}

export function invalidateFolders(queryClient: QueryClient): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.folders });
}

/** Shows a confirmed change at once. The invalidation replaces any older request in flight. */
function updateCachedFolders(
    queryClient: QueryClient,
    updateFolders: (folders: Folder[]) => Folder[],
): void {
    queryClient.setQueryData(
        foldersQueryOptions.queryKey,
        (data) => data && { folders: updateFolders(data.folders) },
    );
    void invalidateFolders(queryClient);
}

export function useCreateFolderMutation(): UseMutationResult<Folder, Error, string> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: (name) => unwrapResponse(getApi().POST('/folders', { body: { name } })),
        meta: { isErrorHandled: true },
        onSuccess: (folder) => updateCachedFolders(queryClient, (folders) => [...folders, folder]),
    });
}

export function useRenameFolderMutation(id: string): UseMutationResult<Folder, Error, string> {
    const queryClient = useQueryClient();
    const params = { path: { id } };

    return useMutation({
        mutationFn: (name) =>
            unwrapResponse(getApi().PATCH('/folders/{id}', { params, body: { name } })),
        meta: { isErrorHandled: true },
        onSuccess: (renamedFolder) =>
            updateCachedFolders(queryClient, (folders) =>
                folders.map((folder) => (folder.id === id ? renamedFolder : folder)),
            ),
    });
}

export function useDeleteFolderMutation(id: string): UseMutationResult<unknown, Error, void> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: () =>
            unwrapResponse(getApi().DELETE('/folders/{id}', { params: { path: { id } } })),
        onSuccess: () => {
            updateCachedFolders(queryClient, (folders) =>
                folders.filter((folder) => folder.id !== id),
            );
            void invalidateSources(queryClient);
            void invalidateSchedule(queryClient);
        },
    });
}
