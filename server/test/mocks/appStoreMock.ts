import { generateKeyPairSync } from 'node:crypto';
import {
    AutoRenewStatus,
    Environment,
    Status,
    type JWSRenewalInfoDecodedPayload,
    type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import { readBearerToken } from '../../src/auth/authenticateRequest.js';
import { writeTemporaryFile } from '../temporaryFiles.js';
import { addDays } from '../testClock.js';
import { startTestSite } from '../testSite.js';
import { createAppStoreSigner, type AppStoreSigner } from './appStoreSigner.js';

const BUNDLE_ID = 'app.inkfold';
const APP_ID = 1234567890;
const ISSUER_ID = 'issuer-id';

/** A subscription in the mock store. Tests change its fields to simulate store events. */
export interface AppStoreSubscription {
    status: Status;
    transaction: JWSTransactionDecodedPayload;
    renewal: JWSRenewalInfoDecodedPayload;
}

interface AppStoreMock extends Pick<AppStoreSigner, 'signPayload'> {
    environment: Record<string, string>;
    /** `transaction` overrides the fields of a monthly subscription with 30 days left. */
    createSubscription: (transaction?: JWSTransactionDecodedPayload) => AppStoreSubscription;
    signNotification: (subscription: AppStoreSubscription) => Promise<string>;
}

/** Serves the App Store Server API's subscription statuses, for Production and for Sandbox. */
export async function startAppStoreMock(): Promise<AppStoreMock> {
    const site = await startTestSite();
    const { rootCertificatePem, signPayload } = await createAppStoreSigner();
    const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const subscriptionById = new Map<string, AppStoreSubscription>();

    const createApiRouter = (environment: string): Router =>
        Router().get('/inApps/v1/subscriptions/:id', async (request, response) => {
            await jwtVerify(readBearerToken(request), apiKeys.publicKey, {
                issuer: ISSUER_ID,
                audience: 'appstoreconnect-v1',
            });
            const subscription = subscriptionById.get(request.params.id);
            if (subscription?.transaction.environment !== environment) {
                return response.status(404).json({ errorCode: 4040010 });
            }
            const lastTransaction = {
                status: subscription.status,
                originalTransactionId: request.params.id,
                signedTransactionInfo: await signPayload(subscription.transaction),
                signedRenewalInfo: await signPayload({ ...subscription.renewal, environment }),
            };
            return response.json({ environment, data: [{ lastTransactions: [lastTransaction] }] });
        });

    return {
        environment: {
            APP_STORE_BUNDLE_ID: BUNDLE_ID,
            APP_STORE_APP_ID: String(APP_ID),
            APP_STORE_ISSUER_ID: ISSUER_ID,
            APP_STORE_KEY_ID: 'KEY1234567',
            APP_STORE_KEY_FILE: await writeTemporaryFile(
                apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
            ),
            APP_STORE_ROOT_CERTIFICATE_FILE: await writeTemporaryFile(rootCertificatePem),
            APP_STORE_API_URL: site.serveHandler(createApiRouter(Environment.PRODUCTION)),
            APP_STORE_SANDBOX_API_URL: site.serveHandler(createApiRouter(Environment.SANDBOX)),
        },
        signPayload,
        createSubscription: (transaction) => {
            const originalTransactionId = String(subscriptionById.size + 1);
            const subscription = {
                status: Status.ACTIVE,
                transaction: {
                    originalTransactionId,
                    bundleId: BUNDLE_ID,
                    environment: Environment.PRODUCTION,
                    productId: 'app.inkfold.monthly',
                    expiresDate: addDays(30).getTime(),
                    ...transaction,
                },
                renewal: { autoRenewStatus: AutoRenewStatus.ON },
            };
            subscriptionById.set(originalTransactionId, subscription);
            return subscription;
        },
        signNotification: async ({ transaction }) =>
            signPayload({
                version: '2.0',
                data: {
                    bundleId: BUNDLE_ID,
                    appAppleId: APP_ID,
                    environment: transaction.environment,
                    signedTransactionInfo: await signPayload(transaction),
                },
            }),
    };
}
