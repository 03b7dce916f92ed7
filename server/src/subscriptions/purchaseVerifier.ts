import type { Purchase } from './subscriptionTables.js';

export interface StorePurchase extends Omit<Purchase, 'id' | 'userId' | 'store'> {
    /** The user id that the app attached when buying; null for a purchase made in the store. */
    buyerId: string | null;
    /** The `storePurchaseId` of the purchase that this one supersedes. */
    replacedPurchaseId: string | null;
    needsAcknowledgement: boolean;
}

/**
 * Its methods reject with `invalid_purchase` for input that the store does not confirm; any
 * other error means that the store is unavailable.
 */
export interface PurchaseVerifier {
    /** Returns the current state of the purchase that the app received as `purchaseToken`. */
    verifyPurchase: (purchaseToken: string) => Promise<StorePurchase>;
    fetchPurchase: (lookupKey: string) => Promise<StorePurchase>;
    /** Google Play refunds a purchase that stays unacknowledged for three days. */
    acknowledgePurchase?: (lookupKey: string) => Promise<void>;
}

export interface AppStoreVerifier extends PurchaseVerifier {
    /** Returns the `storePurchaseId` that a server notification is about, if any. */
    verifyNotification: (signedPayload: string) => Promise<string | null>;
}

/** A verifier is null if its store is not configured. */
export interface PurchaseVerifiers {
    apple: AppStoreVerifier | null;
    google: PurchaseVerifier | null;
}
