import type { Purchase, RequestSubscriptionPropsByPlatforms, SubscriptionOffer } from 'expo-iap';

import type { Store } from '@/api/generated/schema';
import type { Plan, Products, TrialDuration } from '@/services/billing/billing';

export type PurchaseRequest = RequestSubscriptionPropsByPlatforms;

/** The part of billing that differs between the App Store and Google Play. */
export interface Storefront {
    store: Store;
    getProducts(): Promise<Products>;
    createPurchaseRequest(userId: string, plan: Plan): Promise<PurchaseRequest>;
    createUpgradeRequest(userId: string, currentPurchase: Purchase): Promise<PurchaseRequest>;
    /** Returns the purchases whose current state the server may lack. */
    listUnsyncedPurchases(): Promise<Purchase[]>;
}

export function getTrialDuration(offer: SubscriptionOffer | undefined): TrialDuration | null {
    if (offer?.paymentMode !== 'free-trial' || !offer.period) return null;

    const { unit, value } = offer.period;
    return unit === 'unknown' ? null : { unit, count: value };
}
