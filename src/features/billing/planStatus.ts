import type { Subscription } from '@/api/generated/schema';

export type PlanStatus =
    | 'free'
    | 'trial'
    | 'renewing'
    | 'complimentary'
    | 'ending'
    | 'grace'
    | 'suspended'
    | 'upcoming'
    | 'expired';

/** Reduces the fields of `subscription` to the one status that the user sees. */
export function getPlanStatus(subscription: Subscription): PlanStatus {
    if (subscription.plan === 'none') return 'free';
    if (subscription.isSuspended) return 'suspended';
    if (subscription.accessStartsAt) return 'upcoming';
    if (!subscription.isEntitled) return 'expired';
    if (subscription.plan === 'complimentary') return 'complimentary';
    if (subscription.status === 'grace') return 'grace';
    if (!subscription.willRenew) return 'ending';
    return subscription.status === 'trial' ? 'trial' : 'renewing';
}
