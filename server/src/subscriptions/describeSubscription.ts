import { MS_PER_DAY } from '../units.js';
import type { Subscription } from './subscriptionSchemas.js';
import type { Purchase } from './subscriptionTables.js';

/** A renewing purchase stays valid this long while its store has yet to confirm the renewal. */
const RENEWAL_TOLERANCE_MS = MS_PER_DAY;

interface SubscriptionRecord {
    /** Sorted by `periodEndsAt`, latest first. */
    purchases: Purchase[];
    trialEndsAt: Date | null;
    complimentaryEndsAt: Date | null;
}

type Access = Omit<Subscription, 'trialEndsAt' | 'isTrialEligible'>;

const NO_ACCESS: Access = {
    plan: 'none',
    status: 'expired',
    isEntitled: false,
    store: null,
    billingPeriod: null,
    willRenew: false,
    isSuspended: false,
    periodEndsAt: null,
    accessStartsAt: null,
};

function describePurchase(purchase: Purchase, trialEndsAt: Date | null, now: Date): Access {
    const { status, store, billingPeriod, willRenew, periodEndsAt } = purchase;
    const plan = status === 'trial' ? 'trial' : billingPeriod;
    const expiredAccess: Access = { ...NO_ACCESS, plan, store, billingPeriod, periodEndsAt };
    const toleranceMs = willRenew ? RENEWAL_TOLERANCE_MS : 0;
    const hasPassed = (time: Date): boolean => time.getTime() + toleranceMs <= now.getTime();

    if (status === 'suspended') return { ...expiredAccess, isSuspended: true };
    if (status === 'expired' || status === 'replaced' || hasPassed(periodEndsAt)) {
        return expiredAccess;
    }
    // Stores grant one trial per store account, so a user with two of those can start a second.
    if (status === 'trial' && trialEndsAt && hasPassed(trialEndsAt)) {
        return { ...expiredAccess, willRenew, accessStartsAt: willRenew ? periodEndsAt : null };
    }
    return { ...expiredAccess, status, willRenew, isEntitled: true };
}

function describeComplimentaryAccess(periodEndsAt: Date, now: Date): Access {
    const isEntitled = periodEndsAt > now;
    const status = isEntitled ? 'active' : 'expired';
    return { ...NO_ACCESS, plan: 'complimentary', status, isEntitled, periodEndsAt };
}

/** Reports what entitles the user. A purchase goes first, because the user can manage it. */
export function describeSubscription(
    { purchases, trialEndsAt, complimentaryEndsAt }: SubscriptionRecord,
    now: Date,
): Subscription {
    const candidates = purchases.map((purchase) => describePurchase(purchase, trialEndsAt, now));
    if (complimentaryEndsAt) candidates.push(describeComplimentaryAccess(complimentaryEndsAt, now));

    const access =
        candidates.find(({ isEntitled }) => isEntitled) ??
        candidates.find(({ isSuspended, willRenew }) => isSuspended || willRenew) ??
        candidates[0] ??
        NO_ACCESS;
    return { ...access, trialEndsAt, isTrialEligible: !trialEndsAt && purchases.length === 0 };
}
