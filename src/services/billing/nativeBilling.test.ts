import { waitFor } from '@testing-library/react-native';
import * as expoIap from 'expo-iap';
import { Platform } from 'react-native';

import { startSession } from '@/features/auth/stores/sessionStore';
import type { Plan, StoreTransaction } from '@/services/billing/billing';
import { googlePlay } from '@/services/billing/googlePlay';
import { nativeBilling } from '@/services/billing/nativeBilling';
import { TEST_SESSION } from '@test/fixtures/account';
import { APP_STORE_PRODUCTS, PLAY_PRODUCT, STORE_PURCHASE } from '@test/fixtures/storeProducts';

jest.mock('expo-iap');

const iap = jest.mocked(expoIap);
const isIos = Platform.OS === 'ios';
const purchaseListeners = new Set<(purchase: expoIap.Purchase) => void>();

const MONTHLY_PLAN: Plan = {
    billingPeriod: 'monthly',
    price: 5,
    displayPrice: '$5',
    trial: { unit: 'week', count: 2 },
};
const EXPECTED_TRANSACTION = {
    store: isIos ? 'apple' : 'google',
    purchaseToken: STORE_PURCHASE.purchaseToken,
};
const EXPECTED_RESULT = { status: 'purchased', transactions: [EXPECTED_TRANSACTION] };

function emitPurchase(purchase: expoIap.Purchase): null {
    purchaseListeners.forEach((listener) => listener(purchase));
    return null;
}

beforeEach(() => {
    jest.clearAllMocks();
    startSession(TEST_SESSION);
    iap.fetchProducts.mockResolvedValue(isIos ? APP_STORE_PRODUCTS : [PLAY_PRODUCT]);
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(true);
    iap.getAvailablePurchases.mockResolvedValue([]);
    iap.getPendingTransactionsIOS.mockResolvedValue([]);
    iap.requestPurchase.mockImplementation(async () => emitPurchase(STORE_PURCHASE));
    iap.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
    iap.purchaseUpdatedListener.mockImplementation((listener) => {
        purchaseListeners.add(listener);
        return { remove: () => purchaseListeners.delete(listener) };
    });
});

describe('getProducts', () => {
    it('returns the recurring price and the trial of each plan', async () => {
        expect(await nativeBilling.getProducts()).toEqual({
            monthly: MONTHLY_PLAN,
            annual: { ...MONTHLY_PLAN, billingPeriod: 'annual', price: 40, displayPrice: '$40' },
        });
    });

    it('returns no trial for an ineligible store account', async () => {
        const subscriptionOffers = PLAY_PRODUCT.subscriptionOffers.filter(({ price }) => price > 0);
        if (isIos) iap.isEligibleForIntroOfferIOS.mockResolvedValue(false);
        else iap.fetchProducts.mockResolvedValue([{ ...PLAY_PRODUCT, subscriptionOffers }]);

        expect((await nativeBilling.getProducts()).annual.trial).toBeNull();
    });

    it('names the productId that the store lacks', async () => {
        iap.fetchProducts.mockResolvedValue([]);

        await expect(nativeBilling.getProducts()).rejects.toThrow('productId=app.inkfold.');
    });
});

describe('purchase', () => {
    it('requests the plan for the signed-in account', async () => {
        await nativeBilling.purchase(MONTHLY_PLAN);

        const apple = { sku: 'app.inkfold.monthly', appAccountToken: TEST_SESSION.userId };
        const google = {
            skus: [PLAY_PRODUCT.id],
            subscriptionOffers: [{ sku: PLAY_PRODUCT.id, offerToken: 'monthly-trial' }],
            obfuscatedAccountId: TEST_SESSION.userId,
        };
        expect(iap.requestPurchase).toHaveBeenCalledWith({
            type: 'subs',
            request: isIos ? { apple } : { google },
        });
    });

    it('selects the Google Play base offer when plan.trial is null', async () => {
        iap.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);

        const { google } = await googlePlay.createPurchaseRequest(TEST_SESSION.userId, {
            ...MONTHLY_PLAN,
            trial: null,
        });

        expect(google?.subscriptionOffers).toMatchObject([{ offerToken: 'monthly-base' }]);
    });

    it('returns the transaction unfinished', async () => {
        const result = await nativeBilling.purchase(MONTHLY_PLAN);

        expect(result).toMatchObject(EXPECTED_RESULT);
        expect(iap.finishTransaction).not.toHaveBeenCalled();
    });

    it('returns a transaction for which the store emits no event', async () => {
        iap.requestPurchase.mockResolvedValue(STORE_PURCHASE);

        expect(await nativeBilling.purchase(MONTHLY_PLAN)).toMatchObject(EXPECTED_RESULT);
    });

    it('returns no transaction while purchaseState is pending', async () => {
        iap.requestPurchase.mockImplementation(async () =>
            emitPurchase({ ...STORE_PURCHASE, purchaseState: 'pending' }),
        );

        expect(await nativeBilling.purchase(MONTHLY_PLAN)).toEqual({ status: 'pending' });
    });

    it.each([
        ['user-cancelled', 'cancelled'],
        ['deferred-payment', 'pending'],
        ['purchase-error', 'refused'],
        ['already-owned', 'alreadyOwned'],
        ['network-error', 'storeUnavailable'],
    ])('maps a rejection with code=%s to status=%s', async (code, status) => {
        iap.requestPurchase.mockRejectedValue(Object.assign(new Error(code), { code }));

        expect(await nativeBilling.purchase(MONTHLY_PLAN)).toEqual({ status });
    });

    it('returns the status of an error event', async () => {
        iap.requestPurchase.mockImplementation(async () => {
            const emitError = iap.purchaseErrorListener.mock.lastCall?.[0];
            emitError?.(
                Object.assign(new Error('Cancelled'), { code: expoIap.ErrorCode.UserCancelled }),
            );
            return [];
        });

        expect(await nativeBilling.purchase(MONTHLY_PLAN)).toEqual({ status: 'cancelled' });
    });
});

describe('switchToAnnual', () => {
    it('requests the annual plan as a replacement of the current purchase', async () => {
        iap.getAvailablePurchases.mockResolvedValue([STORE_PURCHASE]);

        await nativeBilling.switchToAnnual();

        const apple = { sku: 'app.inkfold.annual' };
        const google = {
            purchaseToken: STORE_PURCHASE.purchaseToken,
            subscriptionOffers: [{ offerToken: 'annual-base' }],
            subscriptionProductReplacementParams: {
                oldProductId: PLAY_PRODUCT.id,
                replacementMode: 'charge-full-price',
            },
        };
        expect(iap.requestPurchase.mock.lastCall).toMatchObject([
            { request: isIos ? { apple } : { google } },
        ]);
    });

    it('requests nothing when the store account has no subscription', async () => {
        expect(await nativeBilling.switchToAnnual()).toEqual({ status: 'notOwned' });
        expect(iap.requestPurchase).not.toHaveBeenCalled();
    });
});

describe('restore', () => {
    it('returns the purchases that are available after synchronizing with the store', async () => {
        iap.restorePurchases.mockImplementation(async () => {
            iap.getAvailablePurchases.mockResolvedValue([STORE_PURCHASE]);
        });

        expect(await nativeBilling.restore()).toMatchObject(EXPECTED_RESULT);
    });
});

describe('onEntitlementChange', () => {
    const listener = jest.fn<void, [StoreTransaction]>();
    let unsubscribe: () => void;

    afterEach(() => unsubscribe());

    it('reports a transaction that an earlier launch left unfinished', async () => {
        const listUnfinished = isIos ? iap.getPendingTransactionsIOS : iap.getAvailablePurchases;
        listUnfinished.mockResolvedValue([{ ...STORE_PURCHASE, transactionId: STORE_PURCHASE.id }]);

        unsubscribe = nativeBilling.onEntitlementChange(listener);

        await waitFor(() => expect(listener.mock.lastCall).toMatchObject([EXPECTED_TRANSACTION]));
    });

    it('reports a renewal whose finish function finishes it in the store', async () => {
        unsubscribe = nativeBilling.onEntitlementChange(listener);
        emitPurchase(STORE_PURCHASE);

        await listener.mock.lastCall?.[0].finish();

        expect(iap.finishTransaction).toHaveBeenCalledWith({
            purchase: STORE_PURCHASE,
            isConsumable: false,
        });
    });

    it('omits the transaction that purchase returns', async () => {
        unsubscribe = nativeBilling.onEntitlementChange(listener);

        await nativeBilling.purchase(MONTHLY_PLAN);

        expect(listener).not.toHaveBeenCalled();
    });
});
