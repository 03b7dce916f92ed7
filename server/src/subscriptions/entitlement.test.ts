import { describe, expect, it } from 'vitest';
import type { FakeStatus } from '../../dev/fakes/purchaseVerifiers.fake.js';
import { queueItems } from '../../test/fixtures/issueFixtures.js';
import { createArticlePage } from '../../test/fixtures/itemFixtures.js';
import { createAssistant } from '../../test/fixtures/signInFixtures.js';
import { submitFakePurchase } from '../../test/fixtures/subscriptionFixtures.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { allRoutes } from '../allRoutes.js';

const server = await startTestServer();
const articleUrl = (await startTestSite()).serveContent(createArticlePage());

async function createUserWithPurchase(status: FakeStatus): Promise<TestUser> {
    const user = await server.createUser();
    await submitFakePurchase(user, status);
    await queueItems(server, user);
    return user;
}

describe('subscription gate', () => {
    it.each(['trial', 'active', 'grace'] as const)(
        'allows a build at status=%s',
        async (status) => {
            const user = await createUserWithPurchase(status);

            const response = await user.api.post('/issues');

            expect(response.status).toBe(201);
        },
    );

    it('acceptance check 10: an expired subscription blocks a build but not saving a link', async () => {
        const user = await createUserWithPurchase('expired');

        const buildResponse = await user.api.post('/issues');
        const saveResponse = await user.api.post('/items').send({ url: articleUrl });

        expect(buildResponse).toMatchObject({
            status: 402,
            body: { code: 'subscription_required' },
        });
        expect(saveResponse.status).toBe(201);
    });

    it('covers exactly the operations that send an issue or add a device or token', () => {
        const gatedRoutes = allRoutes.filter((route) => route.requiresSubscription);

        expect(gatedRoutes.map((route) => route.operationId).sort()).toEqual([
            'createAssistantToken',
            'createCatalogCredential',
            'createIssue',
            'linkDevice',
            'resendIssue',
            'sendTestPage',
        ]);
    });

    it.each(['/issues', '/devices', '/assistant-tokens', '/catalog/credential'])(
        'blocks POST %s for a user who never subscribed',
        async (path) => {
            const user = await server.createUser();

            const response = await user.api.post(path);

            expect(response.status).toBe(402);
        },
    );

    it.each(['/items', '/mcp'])("blocks an assistant's POST %s after expiry", async (path) => {
        const user = await createUserWithPurchase('active');
        const assistant = await createAssistant(server, user);
        await submitFakePurchase(user, 'expired');

        const response = await assistant.api.post(path);

        expect(response.status).toBe(402);
    });

    it('allows revoking an assistant token after expiry', async () => {
        const user = await createUserWithPurchase('active');
        const assistant = await createAssistant(server, user);
        await submitFakePurchase(user, 'expired');

        const response = await user.api.delete(`/assistant-tokens/${assistant.id}`);

        expect(response.status).toBe(204);
    });
});
