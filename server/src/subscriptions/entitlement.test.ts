import { describe, expect, it } from 'vitest';
import { createArticlePage, insertReadyItem } from '../../test/fixtures/itemFixtures.js';
import { createAssistant } from '../../test/fixtures/signInFixtures.js';
import { submitFakePurchase } from '../../test/fixtures/subscriptionFixtures.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';

const server = await startTestServer();
const articleUrl = (await startTestSite()).serveContent(createArticlePage());

async function createSubscriberWithQueue(): Promise<TestUser> {
    const user = await server.createUser();
    await submitFakePurchase(user, 'active');
    await insertReadyItem(server, user, { state: 'queued' });
    return user;
}

describe('subscription gate', () => {
    it.each(['trial', 'active', 'grace'] as const)(
        'allows a build at status=%s',
        async (status) => {
            const user = await createSubscriberWithQueue();
            await submitFakePurchase(user, status);

            const response = await user.api.post('/issues');

            expect(response.body.status).toBe('building');
        },
    );

    it('acceptance check 10: an expired subscription blocks a build but not saving a link', async () => {
        const user = await createSubscriberWithQueue();
        await submitFakePurchase(user, 'expired');

        const buildResponse = await user.api.post('/issues');
        const saveResponse = await user.api.post('/items').send({ url: articleUrl });

        expect(buildResponse).toMatchObject({
            status: 402,
            body: { code: 'subscription_required' },
        });
        expect(saveResponse.status).toBe(201);
    });

    it('blocks creating an assistant token without a subscription', async () => {
        const user = await server.createUser();

        const response = await user.api.post('/assistant-tokens').send({ name: 'Laptop' });

        expect(response.status).toBe(402);
    });

    it.each(['/items', '/mcp'])("blocks an assistant's POST %s after expiry", async (path) => {
        const user = await createSubscriberWithQueue();
        const assistant = await createAssistant(server, user);
        await submitFakePurchase(user, 'expired');

        const response = await assistant.api.post(path);

        expect(response.status).toBe(402);
    });

    it('allows revoking an assistant token after expiry', async () => {
        const user = await createSubscriberWithQueue();
        const assistant = await createAssistant(server, user);
        await submitFakePurchase(user, 'expired');

        const response = await user.api.delete(`/assistant-tokens/${assistant.id}`);

        expect(response.status).toBe(204);
    });
});
