import {
    AutoRenewStatus,
    OfferDiscountType,
    Status,
    type JWSRenewalInfoDecodedPayload,
    type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { ApiError } from '../http/apiError.js';
import type { StorePurchase } from './purchaseVerifier.js';

const MONTHLY_PRODUCT_ID = 'app.inkfold.monthly';
const ANNUAL_PRODUCT_ID = 'app.inkfold.annual';

/** Any other status, such as that of a refund, counts as expired. */
const STATUS_BY_APP_STORE_STATUS = new Map<number | undefined, StorePurchase['status']>([
    [Status.ACTIVE, 'active'],
    [Status.BILLING_GRACE_PERIOD, 'grace'],
    [Status.BILLING_RETRY, 'suspended'],
]);

export function convertAppStorePurchase(
    appStoreStatus: number | undefined,
    transaction: JWSTransactionDecodedPayload,
    renewal: JWSRenewalInfoDecodedPayload,
): Omit<StorePurchase, 'storePurchaseId' | 'lookupKey'> {
    const { productId, expiresDate } = transaction;
    if (!expiresDate || (productId !== MONTHLY_PRODUCT_ID && productId !== ANNUAL_PRODUCT_ID)) {
        throw new ApiError('invalid_purchase', `productId=${productId} is not a known plan`);
    }

    const status = STATUS_BY_APP_STORE_STATUS.get(appStoreStatus) ?? 'expired';
    const isTrial = transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL;
    // After a switch to annual, the transaction's product lags behind the renewal's by minutes.
    const isAnnual = [productId, renewal.autoRenewProductId].includes(ANNUAL_PRODUCT_ID);
    const graceEndsAtMs = status === 'grace' ? renewal.gracePeriodExpiresDate : undefined;
    return {
        billingPeriod: isAnnual ? 'annual' : 'monthly',
        status: status === 'active' && isTrial ? 'trial' : status,
        willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
        periodEndsAt: new Date(graceEndsAtMs ?? expiresDate),
        buyerId: transaction.appAccountToken ?? null,
        replacedPurchaseId: null,
        needsAcknowledgement: false,
    };
}
