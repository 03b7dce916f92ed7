import type { BillingPeriod, Store } from '@/api/generated/schema';

export interface TrialDuration {
    unit: 'day' | 'week' | 'month' | 'year';
    count: number;
}

/** A subscription as the store sells it. */
export interface Plan {
    billingPeriod: BillingPeriod;
    /** The recurring price, in the currency of the store account. */
    price: number;
    /** `price` as the store formats it. */
    displayPrice: string;
    /** Null if the store account is not eligible for a free trial. */
    trial: TrialDuration | null;
}

export type Products = Record<BillingPeriod, Plan>;

/** Proof of a purchase. It grants nothing until the server has verified it. */
export interface StoreTransaction {
    store: Store;
    purchaseToken: string;
    /** Call after verification. Until then the store reports the transaction at each launch. */
    finish(): Promise<void>;
}

export type IncompletePurchaseStatus =
    'pending' | 'cancelled' | 'refused' | 'storeUnavailable' | 'alreadyOwned' | 'notOwned';

export type PurchaseResult =
    | { status: 'purchased'; transactions: StoreTransaction[] }
    | { status: IncompletePurchaseStatus };

/** The phone's store. Purchases are made for the signed-in account. */
export interface Billing {
    getProducts(): Promise<Products>;
    /** Where the store allows a choice, a `plan` whose `trial` is null is charged at once. */
    purchase(plan: Plan): Promise<PurchaseResult>;
    switchToAnnual(): Promise<PurchaseResult>;
    restore(): Promise<PurchaseResult>;
    /**
     * Reports the transactions that no call above returns: renewals, approved pending purchases
     * and interrupted ones. Returns a function that unsubscribes.
     */
    onEntitlementChange(listener: (transaction: StoreTransaction) => void): () => void;
}
