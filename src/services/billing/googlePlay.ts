import {
    fetchProducts,
    getAvailablePurchases,
    type RequestSubscriptionAndroidProps,
    type SubscriptionOffer,
} from 'expo-iap';

import type { BillingPeriod } from '@/api/generated/schema';
import type { Plan } from '@/services/billing/billing';
import { getTrialDuration, type Storefront } from '@/services/billing/storefront';

/** Its base plan IDs are the values of `BillingPeriod`. */
const PRODUCT_ID = 'app.inkfold.subscription';

interface PlanOffers {
    baseOffer: SubscriptionOffer;
    trialOffer: SubscriptionOffer | undefined;
}

/** Google Play lists only the offers for which the store account is eligible. */
async function fetchOffers(): Promise<SubscriptionOffer[]> {
    const [product] = (await fetchProducts({ skus: [PRODUCT_ID], type: 'subs' })) ?? [];
    return product?.subscriptionOffers ?? [];
}

function selectOffers(offers: SubscriptionOffer[], billingPeriod: BillingPeriod): PlanOffers {
    const planOffers = offers.filter((offer) => offer.basePlanIdAndroid === billingPeriod);
    // Every other offer has a free or discounted phase before the recurring one.
    const baseOffer = planOffers.find(
        (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    if (!baseOffer) {
        throw new Error(
            `Google Play has no basePlanId=${billingPeriod} in productId=${PRODUCT_ID}`,
        );
    }
    return { baseOffer, trialOffer: planOffers.find(getTrialDuration) };
}

function createPlan(offers: SubscriptionOffer[], billingPeriod: BillingPeriod): Plan {
    const { baseOffer, trialOffer } = selectOffers(offers, billingPeriod);
    const { price, displayPrice } = baseOffer;
    return { billingPeriod, price, displayPrice, trial: getTrialDuration(trialOffer) };
}

function createRequest(userId: string, offer: SubscriptionOffer): RequestSubscriptionAndroidProps {
    const offerToken = offer.offerTokenAndroid;
    if (!offerToken) throw new Error(`The offer with id=${offer.id} has no offerToken`);
    return {
        skus: [PRODUCT_ID],
        subscriptionOffers: [{ sku: PRODUCT_ID, offerToken }],
        obfuscatedAccountId: userId,
    };
}

export const googlePlay: Storefront = {
    store: 'google',
    async getProducts() {
        const offers = await fetchOffers();
        return { monthly: createPlan(offers, 'monthly'), annual: createPlan(offers, 'annual') };
    },
    async createPurchaseRequest(userId, { billingPeriod, trial }) {
        const { baseOffer, trialOffer } = selectOffers(await fetchOffers(), billingPeriod);
        return { google: createRequest(userId, trial && trialOffer ? trialOffer : baseOffer) };
    },
    async createUpgradeRequest(userId, { purchaseToken }) {
        const { baseOffer } = selectOffers(await fetchOffers(), 'annual');
        return {
            google: {
                ...createRequest(userId, baseOffer),
                purchaseToken,
                subscriptionProductReplacementParams: {
                    oldProductId: PRODUCT_ID,
                    replacementMode: 'charge-full-price',
                },
            },
        };
    },
    // Google Play does not notify the server, so finished purchases are included.
    listUnsyncedPurchases: () => getAvailablePurchases(),
};
