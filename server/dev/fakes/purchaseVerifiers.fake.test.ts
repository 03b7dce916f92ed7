import express from 'express';
import supertest, { type Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import { fetchSubscription } from '../../test/fixtures/subscriptionFixtures.js';
import { replaceDependency } from '../../test/replaceDependency.js';
import { advanceClock, runJobsAfterDays } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import {
    createFakePurchaseToken,
    createFakePurchaseVerifiers,
    createStoreControlRouter,
} from './purchaseVerifiers.fake.js';

const server = await startTestServer();
const controlApp = express().use(
    createStoreControlRouter(server.dependencies.purchaseVerifiers, server.context),
);

function submitToken(user: TestUser, purchaseToken: string): Promise<Response> {
    return user.api.post('/purchases').send({ store: 'google', purchaseToken });
}

function callControlRoute(user: TestUser, path: string): Promise<Response> {
    return supertest(controlApp).post(path).auth(user.token, { type: 'bearer' });
}

describe('fake purchase verifiers', () => {
    it.each([
        ['trial', 'monthly', 'trial'],
        ['active', 'monthly', 'monthly'],
        ['active', 'annual', 'annual'],
        ['expired', 'annual', 'annual'],
    ] as const)(
        'reads a token with status=%s billingPeriod=%s',
        async (status, billingPeriod, plan) => {
            const user = await server.createUser();

            const { body } = await submitToken(
                user,
                createFakePurchaseToken(user.id, status, billingPeriod),
            );

            expect(body).toMatchObject({ status, billingPeriod, plan });
        },
    );

    it('renews a trial after a restart', async () => {
        const user = await server.createUser();
        await submitToken(user, createFakePurchaseToken(user.id, 'trial', 'annual'));
        replaceDependency(server, 'purchaseVerifiers', createFakePurchaseVerifiers());

        await runJobsAfterDays(server, 20);

        expect(await fetchSubscription(user)).toMatchObject({ plan: 'annual', status: 'active' });
    });
});

describe('store control routes', () => {
    it.each([
        ['/store/expire', 'expired'],
        ['/store/grace', 'grace'],
    ])('%s replaces complimentary access with status=%s', async (path, expectedStatus) => {
        const user = await server.createUser({ isSubscribed: true });

        await callControlRoute(user, path);

        expect((await fetchSubscription(user)).status).toBe(expectedStatus);
    });

    it('keeps an expired purchase expired when it is restored', async () => {
        const user = await server.createUser();
        const token = createFakePurchaseToken(user.id, 'active', 'monthly');
        await submitToken(user, token);
        await callControlRoute(user, '/store/expire');

        const { body } = await submitToken(user, token);

        expect(body.status).toBe('expired');
    });

    it('accepts a purchase made after the expiry', async () => {
        const user = await server.createUser();
        await callControlRoute(user, '/store/expire');
        advanceClock({ minutes: 1 });

        const { body } = await submitToken(
            user,
            createFakePurchaseToken(user.id, 'active', 'monthly'),
        );

        expect(body.status).toBe('active');
    });
});
