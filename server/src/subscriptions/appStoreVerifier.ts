import {
    Environment,
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
} from '@apple/app-store-server-library';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/apiError.js';
import { AppStoreClient, type AppStoreVariables } from './appStoreClient.js';
import { convertAppStorePurchase } from './appStorePurchase.js';
import type { AppStoreVerifier, StorePurchase } from './purchaseVerifier.js';

/** App Review buys in Sandbox. The library's other environments skip the signature check. */
const environmentSchema = z.enum([Environment.PRODUCTION, Environment.SANDBOX]);
const lookupKeySchema = z.tuple([environmentSchema, z.string()]);

/** Reads the environment that a transaction or notification claims; verification confirms it. */
function readEnvironment(signedData: string): z.output<typeof environmentSchema> {
    try {
        const payload = decodeJwt<{ data?: { environment?: unknown } }>(signedData);
        return environmentSchema.parse(payload.environment ?? payload.data?.environment);
    } catch {
        return Environment.PRODUCTION;
    }
}

function throwVerificationError(error: unknown): never {
    if (
        error instanceof VerificationException &&
        error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ) {
        throw new ApiError(
            'invalid_purchase',
            `App Store signature check failed with status=${VerificationStatus[error.status]}`,
        );
    }
    throw error;
}

/** With `enableOnlineChecks`, Apple is asked whether the signing certificates are revoked. */
export function createAppStoreVerifier(
    variables: AppStoreVariables,
    { enableOnlineChecks = true } = {},
): AppStoreVerifier {
    const createSignatureVerifier = (environment: Environment): SignedDataVerifier =>
        new SignedDataVerifier(
            [variables.APP_STORE_ROOT_CERTIFICATE_FILE],
            enableOnlineChecks,
            environment,
            variables.APP_STORE_BUNDLE_ID,
            variables.APP_STORE_APP_ID,
        );
    const signatureVerifiers = {
        [Environment.PRODUCTION]: createSignatureVerifier(Environment.PRODUCTION),
        [Environment.SANDBOX]: createSignatureVerifier(Environment.SANDBOX),
    };

    async function verifyOriginalTransactionId(signedTransaction: string): Promise<string> {
        const transaction = await signatureVerifiers[readEnvironment(signedTransaction)]
            .verifyAndDecodeTransaction(signedTransaction)
            .catch(throwVerificationError);
        if (!transaction.originalTransactionId) {
            throw new ApiError('invalid_purchase', 'The transaction has no originalTransactionId');
        }
        return transaction.originalTransactionId;
    }

    async function fetchPurchase(lookupKey: string): Promise<StorePurchase> {
        const [environment, storePurchaseId] = lookupKeySchema.parse(lookupKey.split(':'));
        const client = new AppStoreClient(variables, environment);
        const { data: groups = [] } = await client.getAllSubscriptionStatuses(storePurchaseId);
        const latest = groups
            .flatMap((group) => group.lastTransactions ?? [])
            .find(({ originalTransactionId }) => originalTransactionId === storePurchaseId);
        if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
            throw new Error(`The App Store returned no transaction for lookupKey=${lookupKey}`);
        }

        const signatureVerifier = signatureVerifiers[environment];
        const purchase = convertAppStorePurchase(
            latest.status,
            await signatureVerifier.verifyAndDecodeTransaction(latest.signedTransactionInfo),
            await signatureVerifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo),
        );
        return { ...purchase, storePurchaseId, lookupKey };
    }

    /** A signed transaction stays valid after a refund, so it only identifies the purchase. */
    async function verifyPurchase(signedTransaction: string): Promise<StorePurchase> {
        const originalTransactionId = await verifyOriginalTransactionId(signedTransaction);
        return fetchPurchase(`${readEnvironment(signedTransaction)}:${originalTransactionId}`);
    }

    async function verifyNotification(signedPayload: string): Promise<string | null> {
        const notification = await signatureVerifiers[readEnvironment(signedPayload)]
            .verifyAndDecodeNotification(signedPayload)
            .catch(throwVerificationError);
        const signedTransaction = notification.data?.signedTransactionInfo;
        return signedTransaction ? verifyOriginalTransactionId(signedTransaction) : null;
    }

    return { verifyPurchase, fetchPurchase, verifyNotification };
}
