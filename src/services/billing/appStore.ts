import {
    fetchProducts,
    getPendingTransactionsIOS,
    isEligibleForIntroOfferIOS,
    type ProductOrSubscription,
} from 'expo-iap';

import type { BillingPeriod } from '@/api/generated/schema';
import type { Plan } from '@/services/billing/billing';
import {
    getTrialDuration,
    type PurchaseRequest,
    type Storefront,
} from '@/services/billing/storefront';

const PRODUCT_IDS = { monthly: 'app.inkfold.monthly', annual: 'app.inkfold.annual' };

async function createPlan(
    products: ProductOrSubscription[],
    billingPeriod: BillingPeriod,
): Promise<Plan> {
    const productId = PRODUCT_IDS[billingPeriod];
    const product = products.find(({ id }) => id === productId);
    if (product?.platform !== 'ios' || product.type !== 'subs' || !product.price) {
        throw new Error(`The App Store has no subscription with productId=${productId}`);
    }

    const { price, displayPrice, subscriptionGroupIdIOS: groupId, subscriptionOffers } = product;
    const introductoryOffer = subscriptionOffers?.find(({ type }) => type === 'introductory');
    const isEligible = groupId ? await isEligibleForIntroOfferIOS(groupId) : false;
    const trial = isEligible ? getTrialDuration(introductoryOffer) : null;
    return { billingPeriod, price, displayPrice, trial };
}

function createRequest(userId: string, billingPeriod: BillingPeriod): PurchaseRequest {
    return { apple: { sku: PRODUCT_IDS[billingPeriod], appAccountToken: userId } };
}

export const appStore: Storefront = {
    store: 'apple',
    async getProducts() {
        const skus = Object.values(PRODUCT_IDS);
        const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
        return {
            monthly: await createPlan(products, 'monthly'),
            annual: await createPlan(products, 'annual'),
        };
    },
    createPurchaseRequest: async (userId, plan) => createRequest(userId, plan.billingPeriod),
    // Both products are in one subscription group, so buying one replaces the other.
    createUpgradeRequest: async (userId) => createRequest(userId, 'annual'),
    listUnsyncedPurchases: () => getPendingTransactionsIOS(),
};
