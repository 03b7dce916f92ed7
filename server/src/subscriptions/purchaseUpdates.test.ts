import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import { fetchSubscription } from '../../test/fixtures/subscriptionFixtures.js';
import { startGooglePlayMock, type PlaySubscription } from '../../test/mocks/googlePlayMock.js';
import { addDays, runJobsAfter, runJobsAfterDays } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { createPurchaseVerifiers } from './createPurchaseVerifiers.js';

const server = await startTestServer();
const play = await startGooglePlayMock();
server.context.purchaseVerifiers = createPurchaseVerifiers(play.environment, server.context.logger);

function submitPurchase(user: TestUser, { purchaseToken }: PlaySubscription): Promise<Response> {
    return user.api.post('/purchases').send({ store: 'google', purchaseToken });
}

async function createSubscriber(
    fields: Partial<PlaySubscription> = {},
): Promise<{ user: TestUser; subscription: PlaySubscription }> {
    const user = await server.createUser();
    const subscription = play.createSubscription({ accountId: user.id, ...fields });
    await submitPurchase(user, subscription);
    await server.runDueJobs();
    return { user, subscription };
}

describe('POST /purchases', () => {
    it('acknowledges a purchase', async () => {
        const { subscription } = await createSubscriber();

        expect(subscription.isAcknowledged).toBe(true);
    });

    it('changes nothing when a purchase is restored', async () => {
        const { user, subscription } = await createSubscriber({ isTrial: true });
        const expectedSubscription = await fetchSubscription(user);

        const { body } = await submitPurchase(user, subscription);

        expect(body).toEqual(expectedSubscription);
    });

    it('answers 502 when the store fails', async () => {
        const subscription = play.createSubscription({ failingMethod: 'GET' });

        const response = await submitPurchase(await server.createUser(), subscription);

        expect(response).toMatchObject({ status: 502, body: { code: 'store_unavailable' } });
    });

    it('refuses a purchase that names another account as its buyer', async () => {
        const buyer = await server.createUser();
        const subscription = play.createSubscription({ accountId: buyer.id });

        const { body } = await submitPurchase(await server.createUser(), subscription);

        expect(body.code).toBe('purchase_owned_by_other_account');
    });

    it('binds a purchase without a buyer to one of two concurrent claimants', async () => {
        const users = [await server.createUser(), await server.createUser()];
        const subscription = play.createSubscription();

        const responses = await Promise.all(
            users.map((user) => submitPurchase(user, subscription)),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    it('restores the purchase of a deleted account to a new account', async () => {
        const { user: deletedUser, subscription } = await createSubscriber();
        await deletedUser.api.delete('/account');

        const { body } = await submitPurchase(await server.createUser(), subscription);

        expect(body.isEntitled).toBe(true);
    });

    it("grants nothing for an account's second trial", async () => {
        const { user, subscription } = await createSubscriber({ isTrial: true });
        subscription.state = 'EXPIRED';
        await runJobsAfterDays(server, 40);
        const secondTrial = play.createSubscription({ isTrial: true });

        const { body } = await submitPurchase(user, secondTrial);

        expect(body).toMatchObject({
            isEntitled: false,
            accessStartsAt: secondTrial.expiryTime?.toISOString(),
        });
    });
});

describe('a switch from monthly to annual', () => {
    function createAnnualSuccessor({ purchaseToken, isTrial }: PlaySubscription): PlaySubscription {
        return play.createSubscription({
            basePlanId: 'annual',
            linkedPurchaseToken: purchaseToken,
            isTrial,
        });
    }

    it('acceptance check 11: the plan is annual once Google Play confirms the switch', async () => {
        const { user, subscription } = await createSubscriber();

        await submitPurchase(user, createAnnualSuccessor(subscription));

        expect(await fetchSubscription(user)).toMatchObject({ plan: 'annual', status: 'active' });
    });

    it('continues a running trial', async () => {
        const { user, subscription } = await createSubscriber({ isTrial: true });

        const { body } = await submitPurchase(user, createAnnualSuccessor(subscription));

        expect(body).toMatchObject({ status: 'trial', billingPeriod: 'annual', isEntitled: true });
    });

    it('keeps the monthly plan while the annual payment is pending', async () => {
        const { user, subscription } = await createSubscriber();
        const successor = createAnnualSuccessor(subscription);
        successor.state = 'PENDING';

        const { body } = await submitPurchase(user, successor);

        expect(body).toMatchObject({ plan: 'monthly', isEntitled: true });
    });

    it('grants nothing for the replaced purchase after its successor is refunded', async () => {
        const { user, subscription } = await createSubscriber();
        const successor = createAnnualSuccessor(subscription);
        await submitPurchase(user, successor);
        successor.state = 'EXPIRED';
        await runJobsAfterDays(server, 1);

        const { body } = await submitPurchase(user, subscription);

        expect(body.isEntitled).toBe(false);
    });
});

describe('refreshPurchase', () => {
    it('turns a trial into a paid plan at its first renewal', async () => {
        const { user, subscription } = await createSubscriber({ isTrial: true });
        Object.assign(subscription, { isTrial: false, expiryTime: addDays(60) });

        await runJobsAfterDays(server, 30);

        expect(await fetchSubscription(user)).toMatchObject({ plan: 'monthly', status: 'active' });
    });

    it('notices a refund within a day', async () => {
        const { user, subscription } = await createSubscriber();
        subscription.state = 'EXPIRED';

        await runJobsAfterDays(server, 1);

        expect(await fetchSubscription(user)).toMatchObject({ plan: 'monthly', isEntitled: false });
    });

    it('activates a pending purchase once it is paid', async () => {
        const { user, subscription } = await createSubscriber({
            state: 'PENDING',
            expiryTime: undefined,
        });
        Object.assign(subscription, { state: 'ACTIVE', expiryTime: addDays(30) });

        await runJobsAfterDays(server, 1);

        expect((await fetchSubscription(user)).isEntitled).toBe(true);
    });

    it('keeps access when the store fails at the renewal time', async () => {
        const { user, subscription } = await createSubscriber();
        subscription.failingMethod = 'GET';

        await runJobsAfterDays(server, 30);

        expect((await fetchSubscription(user)).isEntitled).toBe(true);
    });

    it('retries a failed acknowledgement', async () => {
        const { subscription } = await createSubscriber({ failingMethod: 'POST' });
        subscription.failingMethod = undefined;

        await runJobsAfter(server, [15]);

        expect(subscription.isAcknowledged).toBe(true);
    });
});
