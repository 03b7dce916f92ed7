import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { accountQueryOptions, useAccountQuery } from '@/features/account/hooks/accountQueries';
import { openPaywall } from '@/navigation/navigationRef';

/**
 * Returns `requireSubscription`, which runs `action` if the account is entitled. Otherwise it opens
 * Paywall, and runs `action` if the user returns from there with a subscription.
 */
export function useSubscriptionGate(): (action: () => void) => void {
    const queryClient = useQueryClient();
    const { data: account } = useAccountQuery();
    const deferredAction = useRef<(() => void) | null>(null);

    useFocusEffect(
        useCallback(() => {
            const action = deferredAction.current;
            deferredAction.current = null;
            const currentAccount = queryClient.getQueryData(accountQueryOptions.queryKey);
            if (currentAccount?.subscription.isEntitled) action?.();
        }, [queryClient]),
    );

    return (action) => {
        // Until the account has loaded the server decides: its 402 also opens Paywall.
        if (!account || account.subscription.isEntitled) return action();

        deferredAction.current = action;
        openPaywall();
    };
}
