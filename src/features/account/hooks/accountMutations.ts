import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { Account } from '@/api/generated/schema';
import { showToast } from '@/components/toast/showToast';
import { updateCachedAccount } from '@/features/account/hooks/accountQueries';
import { endSession, requireSession } from '@/features/auth/stores/sessionStore';
import { deleteStoredOperations } from '@/features/offline/operationStorage';
import { invalidateSchedule } from '@/features/schedule/hooks/scheduleQueries';
import { i18n } from '@/i18n/i18n';

export function useChangeTimeZoneMutation(): UseMutationResult<Account, Error, string> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: (timezone: string) =>
            unwrapResponse(getApi().PATCH('/account', { body: { timezone } })),
        onSuccess: (account) => {
            updateCachedAccount(queryClient, account);
            void invalidateSchedule(queryClient);
        },
    });
}

export function useReplaceAddressMutation(): UseMutationResult<Account, Error, void> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: () => unwrapResponse(getApi().POST('/account/forwarding-address')),
        onSuccess: (account) => updateCachedAccount(queryClient, account),
    });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
    return useMutation({
        mutationFn: async () => {
            const { userId } = requireSession();
            await unwrapResponse(getApi().DELETE('/account'));
            endSession();
            await deleteStoredOperations(userId);
        },
        // The screen has unmounted by now, so it cannot confirm the deletion itself.
        onSuccess: () => showToast({ message: i18n.t('account:deleteAccount.deleted') }),
    });
}
