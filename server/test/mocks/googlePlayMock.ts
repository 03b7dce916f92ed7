import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { addDays } from '../testClock.js';
import { startTestSite } from '../testSite.js';
import { startGoogleTokenMock } from './googleTokenMock.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.inkfold/purchases';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A subscription in the mock store. Tests change its fields to simulate store events. */
export interface PlaySubscription {
    purchaseToken: string;
    /** Without the prefix `SUBSCRIPTION_STATE_`. */
    state: string;
    productId: string;
    basePlanId: string;
    expiryTime?: Date;
    isTrial?: boolean;
    isAcknowledged?: boolean;
    accountId?: string;
    linkedPurchaseToken?: string;
    /** Requests with this method answer 503. */
    failingMethod?: 'GET' | 'POST';
}

interface GooglePlayMock {
    environment: Record<string, string>;
    /** `fields` override those of an active monthly subscription with 30 days left. */
    createSubscription: (fields?: Partial<PlaySubscription>) => PlaySubscription;
}

function serializeSubscription(subscription: PlaySubscription): object {
    const { state, productId, basePlanId, expiryTime, accountId } = subscription;
    return {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        linkedPurchaseToken: subscription.linkedPurchaseToken,
        externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
        lineItems: [
            {
                productId,
                expiryTime,
                autoRenewingPlan: ['CANCELED', 'EXPIRED'].includes(state)
                    ? {}
                    : { autoRenewEnabled: true },
                offerDetails: { basePlanId },
                offerPhase: subscription.isTrial ? { freeTrial: {} } : { basePrice: {} },
            },
        ],
    };
}

/** Serves the subscription endpoints of the Google Play Developer API. */
export async function startGooglePlayMock(): Promise<GooglePlayMock> {
    const site = await startTestSite();
    const { keyFilePath, findGrantedScope } = await startGoogleTokenMock(site);
    const subscriptionByToken = new Map<string, PlaySubscription>();

    const router = Router().use((request, response, next) =>
        findGrantedScope(request) === SCOPE ? next() : response.sendStatus(401),
    );
    router.get('/subscriptionsv2/tokens/:token', (request, response) => {
        const subscription = subscriptionByToken.get(request.params.token);
        if (!subscription) return response.sendStatus(400);
        if (subscription.failingMethod === 'GET') return response.sendStatus(503);
        return response.json(serializeSubscription(subscription));
    });
    router.post('/subscriptions/:productId/tokens/:action', (request, response) => {
        const [, token = ''] = /^(.+):acknowledge$/.exec(request.params.action) ?? [];
        const subscription = subscriptionByToken.get(token);
        if (subscription?.productId !== request.params.productId) return response.sendStatus(400);
        if (subscription.failingMethod === 'POST') return response.sendStatus(503);
        subscription.isAcknowledged = true;
        return response.sendStatus(204);
    });

    return {
        environment: {
            GOOGLE_PLAY_PACKAGE_NAME: 'app.inkfold',
            GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: keyFilePath,
            GOOGLE_PLAY_API_URL: site.serveHandler(Router().use(PURCHASES_PATH, router)),
        },
        createSubscription: (fields) => {
            const subscription = {
                purchaseToken: randomUUID(),
                state: 'ACTIVE',
                productId: 'app.inkfold.subscription',
                basePlanId: 'monthly',
                expiryTime: addDays(30),
                ...fields,
            };
            subscriptionByToken.set(subscription.purchaseToken, subscription);
            return subscription;
        },
    };
}
