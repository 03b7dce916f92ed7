import { describe, expect, it } from 'vitest';
import { addDays } from '../../test/testClock.js';
import { describeSubscription } from './describeSubscription.js';
import type { Subscription } from './subscriptionSchemas.js';
import type { Purchase } from './subscriptionTables.js';

const MONTHLY_PURCHASE: Purchase = {
    id: 'purchase-id',
    userId: 'user-id',
    store: 'apple',
    storePurchaseId: '1',
    lookupKey: 'Production:1',
    billingPeriod: 'monthly',
    status: 'active',
    willRenew: true,
    periodEndsAt: addDays(30),
};

function describePurchase(
    fields: Partial<Purchase>,
    complimentaryEndsAt: Date | null = null,
): Subscription {
    const purchases = [{ ...MONTHLY_PURCHASE, ...fields }];
    return describeSubscription({ purchases, trialEndsAt: null, complimentaryEndsAt }, new Date());
}

describe('describeSubscription', () => {
    it('ends a cancelled purchase at the end of its period', () => {
        const subscription = describePurchase({ willRenew: false, periodEndsAt: new Date() });

        expect(subscription).toMatchObject({ status: 'expired', isEntitled: false });
    });

    it('ends a purchase whose renewal is unconfirmed after a day', () => {
        const subscription = describePurchase({ periodEndsAt: addDays(-1) });

        expect(subscription).toMatchObject({ isEntitled: false, willRenew: false });
    });

    it('distinguishes a suspended purchase from an expired one', () => {
        const subscription = describePurchase({ status: 'suspended' });

        expect(subscription).toMatchObject({ isEntitled: false, isSuspended: true });
    });

    it('reports a suspended purchase rather than a refunded one with a later end', () => {
        const purchases: Purchase[] = [
            { ...MONTHLY_PURCHASE, status: 'expired', periodEndsAt: addDays(300) },
            { ...MONTHLY_PURCHASE, status: 'suspended' },
        ];

        const subscription = describeSubscription(
            { purchases, trialEndsAt: null, complimentaryEndsAt: null },
            new Date(),
        );

        expect(subscription.isSuspended).toBe(true);
    });

    it('offers no trial to a former subscriber', () => {
        const subscription = describePurchase({ status: 'expired' });

        expect(subscription.isTrialEligible).toBe(false);
    });

    it('reports a running purchase rather than longer complimentary access', () => {
        const subscription = describePurchase({}, addDays(365));

        expect(subscription).toMatchObject({ plan: 'monthly', store: 'apple' });
    });

    it('falls back to complimentary access when the purchase expires', () => {
        const subscription = describePurchase({ status: 'expired' }, addDays(365));

        expect(subscription).toMatchObject({
            plan: 'complimentary',
            isEntitled: true,
            store: null,
        });
    });
});
