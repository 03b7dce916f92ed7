import { z } from 'zod';
import { baseUrlSchema } from '../config/environment.js';
import { EXTERNAL_SERVICE_TIMEOUT_MS } from '../externalServices.js';
import { createAccessTokenProvider } from '../google/accessTokens.js';
import { serviceAccountFileSchema } from '../google/serviceAccount.js';
import { ApiError } from '../http/apiError.js';
import type { PurchaseVerifier, StorePurchase } from './purchaseVerifier.js';
import { billingPeriodEnum } from './subscriptionTables.js';

/** Its base plans have the ids "monthly" and "annual". */
const PRODUCT_ID = 'app.inkfold.subscription';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const INVALID_TOKEN_STATUSES = [400, 404, 410];

export const googlePlayVariablesSchema = z.object({
    GOOGLE_PLAY_PACKAGE_NAME: z.string(),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
    GOOGLE_PLAY_API_URL: baseUrlSchema.default('https://androidpublisher.googleapis.com'),
});

const lineItemSchema = z.object({
    productId: z.string(),
    /** Absent while the first payment is pending. */
    expiryTime: z.coerce.date().default(() => new Date()),
    autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    offerDetails: z.object({ basePlanId: z.string() }).optional(),
    offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

const playPurchaseSchema = z.object({
    subscriptionState: z.string(),
    acknowledgementState: z.string(),
    linkedPurchaseToken: z.string().optional(),
    externalAccountIdentifiers: z
        .object({ obfuscatedExternalAccountId: z.string().optional() })
        .optional(),
    lineItems: z.array(lineItemSchema),
});

function convertState(
    subscriptionState: string,
    { expiryTime, offerPhase }: z.output<typeof lineItemSchema>,
): StorePurchase['status'] {
    const runningStatus = offerPhase?.freeTrial ? 'trial' : 'active';
    switch (subscriptionState) {
        case 'SUBSCRIPTION_STATE_ACTIVE':
            return runningStatus;
        case 'SUBSCRIPTION_STATE_CANCELED':
            return expiryTime > new Date() ? runningStatus : 'expired';
        case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
            return 'grace';
        case 'SUBSCRIPTION_STATE_PENDING':
        case 'SUBSCRIPTION_STATE_ON_HOLD':
        case 'SUBSCRIPTION_STATE_PAUSED':
            return 'suspended';
        default:
            return 'expired';
    }
}

function convertPurchase(
    purchaseToken: string,
    purchase: z.output<typeof playPurchaseSchema>,
): StorePurchase {
    const lineItem = purchase.lineItems.find(({ productId }) => productId === PRODUCT_ID);
    const billingPeriod = billingPeriodEnum.enumValues.find(
        (basePlanId) => basePlanId === lineItem?.offerDetails?.basePlanId,
    );
    if (!lineItem || !billingPeriod) {
        throw new ApiError(
            'invalid_purchase',
            `The purchase has no base plan of productId=${PRODUCT_ID}`,
        );
    }

    const status = convertState(purchase.subscriptionState, lineItem);
    return {
        storePurchaseId: purchaseToken,
        lookupKey: purchaseToken,
        billingPeriod,
        status,
        willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
        periodEndsAt: lineItem.expiryTime,
        buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        replacedPurchaseId: purchase.linkedPurchaseToken ?? null,
        needsAcknowledgement:
            purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' &&
            (status === 'trial' || status === 'active'),
    };
}

export function createGooglePlayVerifier(
    variables: z.output<typeof googlePlayVariablesSchema>,
): PurchaseVerifier {
    const getAccessToken = createAccessTokenProvider(
        variables.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
        SCOPE,
    );
    const purchasesUrl = `${variables.GOOGLE_PLAY_API_URL}/androidpublisher/v3/applications/${variables.GOOGLE_PLAY_PACKAGE_NAME}/purchases`;

    async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
        const response = await fetch(`${purchasesUrl}${path}`, {
            method,
            headers: { Authorization: `Bearer ${await getAccessToken()}` },
            signal: AbortSignal.timeout(EXTERNAL_SERVICE_TIMEOUT_MS),
        });
        if (response.ok) return response;
        if (INVALID_TOKEN_STATUSES.includes(response.status)) {
            throw new ApiError(
                'invalid_purchase',
                `Google Play refused purchaseToken with status=${response.status}`,
            );
        }
        throw new Error(`Google Play answered status=${response.status}: ${await response.text()}`);
    }

    async function fetchPurchase(purchaseToken: string): Promise<StorePurchase> {
        const path = `/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
        const response = await sendRequest('GET', path);
        return convertPurchase(purchaseToken, playPurchaseSchema.parse(await response.json()));
    }

    async function acknowledgePurchase(purchaseToken: string): Promise<void> {
        const path = `/subscriptions/${PRODUCT_ID}/tokens/${encodeURIComponent(purchaseToken)}`;
        await sendRequest('POST', `${path}:acknowledge`);
    }

    return { verifyPurchase: fetchPurchase, fetchPurchase, acknowledgePurchase };
}
