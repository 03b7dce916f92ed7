import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';

import type { BillingPeriod } from '@/api/generated/schema';
import { requireSession } from '@/features/auth/stores/sessionStore';
import type {
    Billing,
    Products,
    PurchaseResult,
    StoreTransaction,
} from '@/services/billing/billing';

export const FAKE_PURCHASE_OUTCOMES = [
    'purchased',
    'pending',
    'cancelled',
    'refused',
    'expired',
] as const;

export type FakePurchaseOutcome = (typeof FAKE_PURCHASE_OUTCOMES)[number];

const CONFIRMATION_DELAY_MS = 600;
const TRIAL = { unit: 'day', count: 14 } as const;
const PRODUCTS: Products = {
    monthly: { billingPeriod: 'monthly', price: 4.99, displayPrice: '$4.99', trial: TRIAL },
    annual: { billingPeriod: 'annual', price: 39.99, displayPrice: '$39.99', trial: TRIAL },
};

const useOutcomeStore = create<{ outcome: FakePurchaseOutcome }>(() => ({ outcome: 'purchased' }));
const listeners = new Set<(transaction: StoreTransaction) => void>();

/** Sets the outcome of the next purchase or switch. Later ones succeed again. */
export function setNextPurchaseOutcome(outcome: FakePurchaseOutcome): void {
    useOutcomeStore.setState({ outcome });
}

export function useNextPurchaseOutcome(): FakePurchaseOutcome {
    return useOutcomeStore((state) => state.outcome);
}

/** Completes the purchase that ended as `pending`, as a parent or a bank would. */
export async function approvePendingPurchase(): Promise<void> {
    const purchaseToken = await AsyncStorage.getItem(getStorageKey('pending'));
    if (!purchaseToken) return;

    await AsyncStorage.removeItem(getStorageKey('pending'));
    const transaction = await recordPurchase(purchaseToken);
    listeners.forEach((listener) => listener(transaction));
}

/** Each account has its own fake store account, which survives a restart. */
function getStorageKey(tokenKind: 'owned' | 'unfinished' | 'pending'): string {
    return `fakeBilling.${requireSession().userId}.${tokenKind}`;
}

/** Uses the format of server/dev/fakes/purchaseVerifiers.fake.ts. */
function createPurchaseToken(
    status: 'trial' | 'active' | 'expired',
    billingPeriod: BillingPeriod,
): string {
    return ['fake-purchase', status, billingPeriod, requireSession().userId, Date.now()].join(':');
}

function createTransaction(purchaseToken: string): StoreTransaction {
    return {
        store: Platform.OS === 'android' ? 'google' : 'apple',
        purchaseToken,
        finish: async () => AsyncStorage.removeItem(getStorageKey('unfinished')),
    };
}

async function recordPurchase(purchaseToken: string): Promise<StoreTransaction> {
    await AsyncStorage.setItem(getStorageKey('owned'), purchaseToken);
    await AsyncStorage.setItem(getStorageKey('unfinished'), purchaseToken);
    return createTransaction(purchaseToken);
}

async function simulatePurchase(
    status: 'trial' | 'active',
    billingPeriod: BillingPeriod,
): Promise<PurchaseResult> {
    const { outcome } = useOutcomeStore.getState();
    setNextPurchaseOutcome('purchased');
    await new Promise((resolve) => setTimeout(resolve, CONFIRMATION_DELAY_MS));
    if (outcome === 'cancelled' || outcome === 'refused') return { status: outcome };

    const token = createPurchaseToken(outcome === 'expired' ? 'expired' : status, billingPeriod);
    if (outcome === 'pending') {
        await AsyncStorage.setItem(getStorageKey('pending'), token);
        return { status: 'pending' };
    }
    return { status: 'purchased', transactions: [await recordPurchase(token)] };
}

export function createFakeBilling(): Billing {
    return {
        getProducts: async () => PRODUCTS,
        purchase: (plan) => simulatePurchase(plan.trial ? 'trial' : 'active', plan.billingPeriod),
        switchToAnnual: () => simulatePurchase('active', 'annual'),
        async restore() {
            const purchaseToken = await AsyncStorage.getItem(getStorageKey('owned'));
            if (!purchaseToken) return { status: 'notOwned' };
            return { status: 'purchased', transactions: [createTransaction(purchaseToken)] };
        },
        onEntitlementChange(listener) {
            listeners.add(listener);
            void AsyncStorage.getItem(getStorageKey('unfinished')).then((purchaseToken) => {
                if (purchaseToken) listener(createTransaction(purchaseToken));
            });
            return () => listeners.delete(listener);
        },
    };
}
