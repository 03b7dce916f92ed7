import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { verifyTransaction } from '@/features/billing/completePurchase';
import { useServices } from '@/services/ServicesProvider';

/** Verifies renewed, approved and interrupted purchases, from launch and after each reconnection. */
export function EntitlementSync(): null {
    const { billing } = useServices();
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();

    useEffect(() => {
        if (!isOnline) return;

        return billing.onEntitlementChange((transaction) => {
            // After a failure the transaction stays unfinished, so the store reports it again.
            verifyTransaction(queryClient, transaction).catch(() => undefined);
        });
    }, [billing, queryClient, isOnline]);

    return null;
}
