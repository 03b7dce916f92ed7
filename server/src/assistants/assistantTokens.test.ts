import type { Agent } from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createArticlePage } from '../../test/fixtures/itemFixtures.js';
import { createAssistant, createBearerAgent } from '../../test/fixtures/signInFixtures.js';
import { advanceClock, setClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { allRoutes } from '../allRoutes.js';
import { startHttpServer } from '../http/startHttpServer.js';
import { closeServerContext, openServerContext } from '../serverContext.js';
import { assistantTokens } from './assistantTables.js';

const server = await startTestServer();
const articleUrl = (await startTestSite()).serveContent(createArticlePage());

async function sendAcceptedCalls(api: Agent, callCount: number): Promise<void> {
    await Promise.all(Array.from({ length: callCount }, () => api.get('/queue').expect(200)));
}

/** Starts a server that shares only the database with `server`. */
async function startSecondServer(): Promise<{ url: string }> {
    const context = await openServerContext(server.context.config, server.dependencies);
    const listener = await startHttpServer(context, allRoutes);
    onTestFinished(async () => {
        await listener.close();
        await closeServerContext(context);
    });
    return { url: `http://127.0.0.1:${listener.port}` };
}

describe('assistant tokens', () => {
    it('lists a token without its secret', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const { id } = await createAssistant(server, user);

        const { body } = await user.api.get('/assistant-tokens');

        expect(body).toEqual({
            tokens: [{ id, name: 'Laptop', lastUsedAt: null, createdAt: expect.any(String) }],
            serverUrl: 'http://localhost:4000',
            mcpUrl: 'http://localhost:4000/mcp',
        });
    });

    it('does not store the secret', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const { token } = await createAssistant(server, user);

        const rows = await server.context.database.select().from(assistantTokens);

        expect(JSON.stringify(rows)).not.toContain(token.replace('inkfold_', ''));
    });

    it('records the time of the last use', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const assistant = await createAssistant(server, user);
        advanceClock({ minutes: 5 });

        await assistant.api.get('/search?q=river');

        const { body } = await user.api.get('/assistant-tokens');
        expect(body.tokens).toMatchObject([{ lastUsedAt: new Date().toISOString() }]);
    });

    it('saves a link with origin=assistant', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const assistant = await createAssistant(server, user);

        await assistant.api.post('/items').send({ url: articleUrl });

        expect((await user.api.get('/items')).body.items).toMatchObject([{ origin: 'assistant' }]);
    });

    it('acceptance check 12: a revoked token gets 401 and creates no item', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const assistant = await createAssistant(server, user);
        await user.api.delete(`/assistant-tokens/${assistant.id}`);

        const response = await assistant.api.post('/items').send({ url: articleUrl });

        expect(response.status).toBe(401);
        expect((await user.api.get('/items')).body.items).toEqual([]);
    });

    it('omits a revoked token from the list', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const assistant = await createAssistant(server, user);

        await user.api.delete(`/assistant-tokens/${assistant.id}`);

        expect((await user.api.get('/assistant-tokens')).body.tokens).toEqual([]);
    });
});

describe('assistant rate limit', () => {
    it('answers 429 with Retry-After to the 61st call in a minute, across servers', async () => {
        const assistant = await createAssistant(server);
        setClock(Date.now());
        await sendAcceptedCalls(assistant.api, 30);
        await sendAcceptedCalls(createBearerAgent(await startSecondServer(), assistant.token), 30);
        advanceClock({ minutes: 0.25 });

        const response = await assistant.api.get('/queue');

        expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '45' } });
    });

    it('accepts calls again in the next minute', async () => {
        const assistant = await createAssistant(server);
        await sendAcceptedCalls(assistant.api, 60);
        advanceClock({ minutes: 1 });

        const response = await assistant.api.get('/queue');

        expect(response.status).toBe(200);
    });

    it('counts each token of a user separately', async () => {
        const user = await server.createUser({ isSubscribed: true });
        await sendAcceptedCalls((await createAssistant(server, user)).api, 60);
        const secondAssistant = await createAssistant(server, user);

        const response = await secondAssistant.api.get('/queue');

        expect(response.status).toBe(200);
    });
});
