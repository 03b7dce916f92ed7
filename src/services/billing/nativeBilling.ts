import {
    ErrorCode,
    finishTransaction,
    getAvailablePurchases,
    initConnection,
    purchaseErrorListener,
    purchaseUpdatedListener,
    requestPurchase,
    restorePurchases,
    type Purchase,
} from 'expo-iap';
import { AppState, Platform } from 'react-native';
import * as v from 'valibot';

import { requireSession } from '@/features/auth/stores/sessionStore';
import { appStore } from '@/services/billing/appStore';
import type {
    Billing,
    IncompletePurchaseStatus,
    PurchaseResult,
    StoreTransaction,
} from '@/services/billing/billing';
import { googlePlay } from '@/services/billing/googlePlay';
import type { PurchaseRequest } from '@/services/billing/storefront';

const STATUS_BY_ERROR_CODE: Partial<Record<string, IncompletePurchaseStatus>> = {
    [ErrorCode.UserCancelled]: 'cancelled',
    [ErrorCode.DeferredPayment]: 'pending',
    [ErrorCode.Pending]: 'pending',
    [ErrorCode.AlreadyOwned]: 'alreadyOwned',
    [ErrorCode.ItemNotOwned]: 'notOwned',
    [ErrorCode.BillingUnavailable]: 'refused',
    [ErrorCode.IapNotAvailable]: 'refused',
    [ErrorCode.PurchaseError]: 'refused',
    [ErrorCode.UserError]: 'refused',
};

const storeErrorSchema = v.object({ code: v.string() });
const storefront = Platform.OS === 'ios' ? appStore : googlePlay;

/** While true, a purchase event is the result of `presentPurchaseDialog`. */
let isDialogOpen = false;

/** Omits purchases that await payment. */
function createTransactions(purchases: Purchase[]): StoreTransaction[] {
    return purchases.flatMap((purchase) => {
        const { purchaseState, purchaseToken } = purchase;
        if (purchaseState === 'pending' || !purchaseToken) return [];
        return {
            store: storefront.store,
            purchaseToken,
            finish: () => finishTransaction({ purchase, isConsumable: false }),
        };
    });
}

function presentPurchaseDialog(request: PurchaseRequest): Promise<Purchase[]> {
    const subscriptions: { remove(): void }[] = [];
    isDialogOpen = true;

    return new Promise<Purchase[]>((resolve, reject) => {
        subscriptions.push(
            purchaseUpdatedListener((purchase) => resolve([purchase])),
            purchaseErrorListener(reject),
        );
        // iOS emits no event for a transaction that it has already reported, but returns it.
        requestPurchase({ type: 'subs', request }).then((result) => {
            const purchases = [result ?? []].flat();
            if (purchases.length > 0) resolve(purchases);
        }, reject);
    }).finally(() => {
        subscriptions.forEach((subscription) => subscription.remove());
        isDialogOpen = false;
    });
}

/** Connects to the store and converts the purchases or the error of `operation` to a result. */
async function runStoreOperation(operation: () => Promise<Purchase[]>): Promise<PurchaseResult> {
    try {
        await initConnection();
        const purchases = await operation();
        if (purchases.length === 0) return { status: 'notOwned' };

        const transactions = createTransactions(purchases);
        return transactions.length > 0
            ? { status: 'purchased', transactions }
            : { status: 'pending' };
    } catch (error) {
        if (!v.is(storeErrorSchema, error)) throw error;
        return { status: STATUS_BY_ERROR_CODE[error.code] ?? 'storeUnavailable' };
    }
}

function onEntitlementChange(listener: (transaction: StoreTransaction) => void): () => void {
    let isSubscribed = true;

    function reportPurchases(purchases: Purchase[]): void {
        if (!isSubscribed || isDialogOpen) return;
        for (const transaction of createTransactions(purchases)) listener(transaction);
    }

    async function reportUnsyncedPurchases(): Promise<void> {
        try {
            await initConnection();
            reportPurchases(await storefront.listUnsyncedPurchases());
        } catch {
            // The store keeps them until the app next enters the foreground.
        }
    }

    const subscriptions = [
        purchaseUpdatedListener((purchase) => reportPurchases([purchase])),
        AppState.addEventListener('change', (state) => {
            if (state === 'active') void reportUnsyncedPurchases();
        }),
    ];
    void reportUnsyncedPurchases();

    return () => {
        isSubscribed = false;
        subscriptions.forEach((subscription) => subscription.remove());
    };
}

export const nativeBilling: Billing = {
    async getProducts() {
        await initConnection();
        return storefront.getProducts();
    },
    purchase: (plan) =>
        runStoreOperation(async () => {
            const { userId } = requireSession();
            return presentPurchaseDialog(await storefront.createPurchaseRequest(userId, plan));
        }),
    switchToAnnual: () =>
        runStoreOperation(async () => {
            // If another store account pays for the monthly plan, this would add a second plan.
            const [currentPurchase] = await getAvailablePurchases();
            if (!currentPurchase) return [];

            const { userId } = requireSession();
            const request = await storefront.createUpgradeRequest(userId, currentPurchase);
            return presentPurchaseDialog(request);
        }),
    restore: () =>
        runStoreOperation(async () => {
            await restorePurchases();
            return getAvailablePurchases();
        }),
    onEntitlementChange,
};
