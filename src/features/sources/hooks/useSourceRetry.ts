import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getApi, unwrapResponse } from '@/api/client';
import { showToast } from '@/components/toast/showToast';
import { invalidateItems } from '@/features/items/itemCache';
import { patchCachedSource } from '@/features/sources/hooks/sourceQueries';

interface SourceRetry {
    isRetrying: boolean;
    retrySource: () => void;
}

/** Polls a failing feed now. The state is keyed by `id`, so it survives the recycling of a row. */
export function useSourceRetry(id: string): SourceRetry {
    const { t } = useTranslation('sources');
    const queryClient = useQueryClient();
    const mutationKey = ['retrySource', id];

    const { mutate } = useMutation({
        mutationKey,
        mutationFn: () =>
            unwrapResponse(getApi().POST('/sources/{id}/retry', { params: { path: { id } } })),
        onSuccess: (source) => {
            patchCachedSource(queryClient, source.id, source);
            if (source.failureCause) {
                showToast({ message: t(`failureDetails.${source.failureCause}`), tone: 'error' });
            } else {
                void invalidateItems(queryClient);
                showToast({
                    message: t('retry.success', { title: source.title }),
                    tone: 'success',
                });
            }
        },
    });

    return { isRetrying: useIsMutating({ mutationKey }) > 0, retrySource: () => mutate() };
}
