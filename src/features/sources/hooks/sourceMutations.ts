import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Source, SourceChanges } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import { showToast } from '@/components/toast/showToast';
import { invalidateItems } from '@/features/items/itemCache';
import {
    invalidateSources,
    patchCachedSource,
    removeCachedSource,
} from '@/features/sources/hooks/sourceQueries';
import { clearFeedDraft } from '@/features/sources/stores/feedDraftStore';
import { i18n } from '@/i18n/i18n';

const UPDATE_MUTATION_KEY = ['updateSource'];

interface SourceUpdate {
    source: Source;
    changes: Pick<SourceChanges, 'muted' | 'folderId'>;
}

/** `unsubscribe` also asks the newsletter's publisher to stop sending it. */
export type RemovalKind = 'unfollow' | 'remove' | 'unsubscribe';

function patchSource(id: string, body: SourceChanges): Promise<Source> {
    return unwrapResponse(getApi().PATCH('/sources/{id}', { params: { path: { id } }, body }));
}

export function useFollowFeedMutation(): UseMutationResult<Source, Error, string> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: (url) => unwrapResponse(getApi().POST('/sources', { body: { url } })),
        meta: { isErrorHandled: true },
        onSuccess: ({ title }, url) => {
            clearFeedDraft(url);
            void invalidateSources(queryClient);
            void invalidateItems(queryClient);
            showToast({ message: i18n.t('sources:follow.success', { title }), tone: 'success' });
        },
    });
}

/** Mutes or moves a source optimistically. The scope sends updates in the order of their calls. */
export function useUpdateSourceMutation(): UseMutationResult<Source, Error, SourceUpdate> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationKey: UPDATE_MUTATION_KEY,
        scope: { id: 'updateSource' },
        mutationFn: ({ source, changes }) => patchSource(source.id, changes),
        onMutate: async ({ source, changes }) => {
            await queryClient.cancelQueries({ queryKey: queryKeys.sources });
            patchCachedSource(queryClient, source.id, changes);
        },
        onError: (_error, { source }) => patchCachedSource(queryClient, source.id, source),
        onSettled: () => {
            // An earlier refetch would revert the updates that are still pending.
            const isLastUpdate = queryClient.isMutating({ mutationKey: UPDATE_MUTATION_KEY }) === 1;
            if (isLastUpdate) void invalidateSources(queryClient);
        },
    });
}

export function useRenameSourceMutation(id: string): UseMutationResult<Source, Error, string> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: (title) => patchSource(id, { title }),
        meta: { isErrorHandled: true },
        onSuccess: (source) => {
            patchCachedSource(queryClient, id, source);
            void invalidateSources(queryClient);
            void invalidateItems(queryClient);
            void queryClient.invalidateQueries({ queryKey: queryKeys.issues.preview });
        },
    });
}

export function useRemoveSourceMutation(
    id: string,
): UseMutationResult<unknown, Error, RemovalKind> {
    const queryClient = useQueryClient();
    const params = { path: { id } };

    return useMutation({
        mutationFn: (kind) =>
            kind === 'unsubscribe'
                ? unwrapResponse(getApi().POST('/sources/{id}/unsubscribe', { params }))
                : unwrapResponse(getApi().DELETE('/sources/{id}', { params })),
        onSuccess: () => removeCachedSource(queryClient, id),
        onSettled: () => void invalidateSources(queryClient),
    });
}
