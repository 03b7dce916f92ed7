import {
    AutoRenewStatus,
    Environment,
    OfferDiscountType,
    Status,
    type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import { fetchSubscription } from '../../test/fixtures/subscriptionFixtures.js';
import { startAppStoreMock, type AppStoreSubscription } from '../../test/mocks/appStoreMock.js';
import { createAppStoreSigner } from '../../test/mocks/appStoreSigner.js';
import { addDays, runJobsAfterDays } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { appStoreVariablesSchema } from './appStoreClient.js';
import { createAppStoreVerifier } from './appStoreVerifier.js';

const server = await startTestServer();
const appStore = await startAppStoreMock();
const untrustedSigner = await createAppStoreSigner();
server.context.purchaseVerifiers.apple = createAppStoreVerifier(
    appStoreVariablesSchema.parse(appStore.environment),
    // The generated certificates have no OCSP responder.
    { enableOnlineChecks: false },
);

async function submitTransaction(
    user: TestUser,
    { transaction }: AppStoreSubscription,
    signPayload = appStore.signPayload,
): Promise<Response> {
    const purchaseToken = await signPayload(transaction);
    return user.api.post('/purchases').send({ store: 'apple', purchaseToken });
}

async function createSubscriber(
    transaction: JWSTransactionDecodedPayload = {},
): Promise<{ user: TestUser; subscription: AppStoreSubscription }> {
    const user = await server.createUser();
    const subscription = appStore.createSubscription({ appAccountToken: user.id, ...transaction });
    await submitTransaction(user, subscription);
    return { user, subscription };
}

async function deliverNotification(subscription: AppStoreSubscription): Promise<void> {
    const signedPayload = await appStore.signNotification(subscription);
    await server.api.post('/app-store/notifications').send({ signedPayload }).expect(200);
    await server.runDueJobs();
}

describe('POST /purchases with an App Store transaction', () => {
    it.each([Environment.PRODUCTION, Environment.SANDBOX])(
        'activates a purchase made in %s',
        async (environment) => {
            const periodEndsAt = addDays(30);

            const { user } = await createSubscriber({
                environment,
                expiresDate: periodEndsAt.getTime(),
            });

            expect(await fetchSubscription(user)).toMatchObject({
                plan: 'monthly',
                status: 'active',
                isEntitled: true,
                store: 'apple',
                willRenew: true,
                periodEndsAt: periodEndsAt.toISOString(),
            });
        },
    );

    it('starts the trial of a free offer', async () => {
        const trialEndsAt = addDays(14);

        const { user } = await createSubscriber({
            offerDiscountType: OfferDiscountType.FREE_TRIAL,
            expiresDate: trialEndsAt.getTime(),
        });

        expect(await fetchSubscription(user)).toMatchObject({
            plan: 'trial',
            status: 'trial',
            billingPeriod: 'monthly',
            isTrialEligible: false,
            trialEndsAt: trialEndsAt.toISOString(),
        });
    });

    it('acceptance check 11: the plan is annual once the App Store confirms the switch', async () => {
        const { user, subscription } = await createSubscriber();
        subscription.renewal.autoRenewProductId = 'app.inkfold.annual';

        await submitTransaction(user, subscription);

        expect(await fetchSubscription(user)).toMatchObject({ plan: 'annual', status: 'active' });
    });

    it('grants nothing for the signed transaction of a refunded purchase', async () => {
        const subscription = appStore.createSubscription();
        subscription.status = Status.REVOKED;

        const { body } = await submitTransaction(await server.createUser(), subscription);

        expect(body).toMatchObject({ status: 'expired', isEntitled: false });
    });

    it('moves a purchase to the account that resubscribed with the same Apple account', async () => {
        const { user: previousUser, subscription } = await createSubscriber();
        const buyer = await server.createUser();
        subscription.transaction.appAccountToken = buyer.id;

        await submitTransaction(buyer, subscription);

        expect((await fetchSubscription(buyer)).isEntitled).toBe(true);
        expect((await fetchSubscription(previousUser)).isEntitled).toBe(false);
    });

    it.each([{ bundleId: 'app.other' }, { productId: 'app.inkfold.other' }])(
        'refuses %o',
        async (transaction) => {
            const subscription = appStore.createSubscription(transaction);

            const { body } = await submitTransaction(await server.createUser(), subscription);

            expect(body.code).toBe('invalid_purchase');
        },
    );

    it.each(Object.values(Environment))(
        'refuses an untrusted certificate chain that claims environment=%s',
        async (environment) => {
            const subscription = appStore.createSubscription({ environment });

            const { body } = await submitTransaction(
                await server.createUser(),
                subscription,
                untrustedSigner.signPayload,
            );

            expect(body.code).toBe('invalid_purchase');
        },
    );
});

describe('POST /app-store/notifications', () => {
    it('extends access to the end of a grace period', async () => {
        const { user, subscription } = await createSubscriber();
        const graceEndsAt = addDays(46);
        subscription.status = Status.BILLING_GRACE_PERIOD;
        subscription.renewal.gracePeriodExpiresDate = graceEndsAt.getTime();

        await deliverNotification(subscription);

        expect(await fetchSubscription(user)).toMatchObject({
            status: 'grace',
            isEntitled: true,
            periodEndsAt: graceEndsAt.toISOString(),
        });
    });

    it.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'] as const)(
        'ends access at status %s',
        async (statusName) => {
            const { user, subscription } = await createSubscriber({
                environment: Environment.SANDBOX,
            });
            subscription.status = Status[statusName];

            await deliverNotification(subscription);

            expect(await fetchSubscription(user)).toMatchObject({
                plan: 'monthly',
                status: 'expired',
                isEntitled: false,
            });
        },
    );

    it('keeps access after renewal is turned off', async () => {
        const { user, subscription } = await createSubscriber();
        subscription.renewal.autoRenewStatus = AutoRenewStatus.OFF;

        await deliverNotification(subscription);

        expect(await fetchSubscription(user)).toMatchObject({ isEntitled: true, willRenew: false });
    });

    it('answers 200 for a purchase that no account has submitted', async () => {
        const signedPayload = await appStore.signNotification(appStore.createSubscription());

        const response = await server.api.post('/app-store/notifications').send({ signedPayload });

        expect(response.status).toBe(200);
    });

    it('refuses an untrusted certificate chain', async () => {
        const signedPayload = await untrustedSigner.signPayload({
            data: { bundleId: 'app.inkfold', environment: Environment.SANDBOX },
        });

        const response = await server.api.post('/app-store/notifications').send({ signedPayload });

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_purchase' } });
    });
});

describe('refreshPurchase with the App Store', () => {
    it('records a renewal whose notification never arrived', async () => {
        const { user, subscription } = await createSubscriber();
        const renewedUntil = addDays(60);
        subscription.transaction.expiresDate = renewedUntil.getTime();

        await runJobsAfterDays(server, 30);

        expect((await fetchSubscription(user)).periodEndsAt).toBe(renewedUntil.toISOString());
    });
});
