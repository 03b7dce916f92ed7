import type { QueryClient } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import { isTransientError } from '@/api/errors';
import type { BillingPeriod, Subscription } from '@/api/generated/schema';
import { updateCachedAccount } from '@/features/account/hooks/accountQueries';
import { getPlanStatus } from '@/features/billing/planStatus';
import type {
    IncompletePurchaseStatus,
    PurchaseResult,
    StoreTransaction,
} from '@/services/billing/billing';

export type PurchaseOutcome =
    IncompletePurchaseStatus | 'entitled' | 'unverified' | 'suspended' | 'upcoming' | 'expired';

/** Has the server verify `transaction`, and only then finishes it. */
export async function verifyTransaction(
    queryClient: QueryClient,
    transaction: StoreTransaction,
): Promise<Subscription> {
    const body = { store: transaction.store, purchaseToken: transaction.purchaseToken };
    const subscription = await unwrapResponse(getApi().POST('/purchases', { body }));
    // The purchase is recorded either way, and the store reports an unfinished one again.
    await transaction.finish().catch(() => undefined);
    updateCachedAccount(queryClient, { subscription });
    return subscription;
}

function getVerifiedOutcome(
    subscription: Subscription,
    expectedPeriod: BillingPeriod | undefined,
): PurchaseOutcome {
    // While a plan change awaits payment, the store reports the previous plan.
    const isChangePending = expectedPeriod && subscription.billingPeriod !== expectedPeriod;
    if (subscription.isEntitled) return isChangePending ? 'pending' : 'entitled';

    const status = getPlanStatus(subscription);
    return status === 'suspended' || status === 'upcoming' ? status : 'expired';
}

/** Verifies the transactions of `result`. Throws if the server refuses one. */
export async function completePurchase(
    queryClient: QueryClient,
    result: PurchaseResult,
    expectedPeriod?: BillingPeriod,
): Promise<PurchaseOutcome> {
    if (result.status !== 'purchased') return result.status;

    let outcome: PurchaseOutcome = 'notOwned';
    try {
        for (const transaction of result.transactions) {
            const subscription = await verifyTransaction(queryClient, transaction);
            outcome = getVerifiedOutcome(subscription, expectedPeriod);
        }
        return outcome;
    } catch (error) {
        if (isTransientError(error)) return 'unverified';
        throw error;
    }
}
