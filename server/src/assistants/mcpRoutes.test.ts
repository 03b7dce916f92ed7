import {
    Client,
    StreamableHTTPClientTransport,
    type ClientOptions,
} from '@modelcontextprotocol/client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createArticlePage, insertReadyItem } from '../../test/fixtures/itemFixtures.js';
import { createAssistant } from '../../test/fixtures/signInFixtures.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { MAX_TEXT_LENGTH } from './readItemText.js';

const server = await startTestServer();
const articleUrl = (await startTestSite()).serveContent(createArticlePage());

async function connectAssistant(
    options?: ClientOptions,
): Promise<{ user: TestUser; client: Client; tokenId: string }> {
    const user = await server.createUser({ isSubscribed: true });
    const { id, token } = await createAssistant(server, user);
    const client = new Client({ name: 'test-assistant', version: '1.0.0' }, options);
    const requestInit = { headers: { Authorization: `Bearer ${token}` } };
    await client.connect(
        new StreamableHTTPClientTransport(new URL('/mcp', server.url), { requestInit }),
    );
    onTestFinished(() => client.close());
    return { user, client, tokenId: id };
}

async function callTool(
    client: Client,
    name: string,
    input: Record<string, unknown> = {},
): Promise<Record<string, unknown>> {
    const { content, isError } = await client.callTool({ name, arguments: input });
    const text = content.map((block) => (block.type === 'text' ? block.text : '')).join('');
    return { ...JSON.parse(text), isError };
}

describe('/mcp', () => {
    it.each([
        { mode: 'legacy', expectedVersion: '2025-11-25' },
        { mode: 'auto', expectedVersion: '2026-07-28' },
    ] as const)('serves protocol revision $expectedVersion', async ({ mode, expectedVersion }) => {
        const { client } = await connectAssistant({ versionNegotiation: { mode } });

        const result = await callTool(client, 'list_queue');

        expect(client.getNegotiatedProtocolVersion()).toBe(expectedVersion);
        expect(result).toEqual({ items: [], isError: false });
    });

    it('marks exactly the tools that change nothing as read-only', async () => {
        const { client } = await connectAssistant();

        const { tools } = await client.listTools();

        const readOnlyTools = tools.filter((tool) => tool.annotations?.readOnlyHint);
        expect(readOnlyTools.map((tool) => tool.name)).toEqual([
            'search_items',
            'list_items',
            'read_item',
            'list_queue',
            'get_issue',
        ]);
    });

    it('refuses a connected client once its token is revoked', async () => {
        const { user, client, tokenId } = await connectAssistant();
        await user.api.delete(`/assistant-tokens/${tokenId}`);

        const call = callTool(client, 'add_item', { url: articleUrl });

        await expect(call).rejects.toThrow(/unauthorized/i);
    });

    it('refuses a request from a foreign origin', async () => {
        const assistant = await createAssistant(server);

        const response = await assistant.api.post('/mcp').set('Origin', 'https://site.example');

        expect(response.status).toBe(403);
    });

    it('refuses a batch of messages', async () => {
        const assistant = await createAssistant(server);

        const response = await assistant.api
            .post('/mcp')
            .send([{ jsonrpc: '2.0', id: 1, method: 'ping' }]);

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    });

    it('answers 405 to a request for a notification stream', async () => {
        const assistant = await createAssistant(server);

        const response = await assistant.api.get('/mcp').accept('text/event-stream');

        expect(response.status).toBe(405);
    });
});

describe('MCP tools', () => {
    it('search_items returns a match with its snippet', async () => {
        const { user, client } = await connectAssistant();
        const { id } = await insertReadyItem(server, user, { html: '<p>Swifts sleep aloft.</p>' });

        const { items } = await callTool(client, 'search_items', { q: 'swift' });

        expect(items).toMatchObject([{ id, snippet: 'Swifts sleep aloft.' }]);
    });

    it('list_items applies its filter', async () => {
        const { user, client } = await connectAssistant();
        await insertReadyItem(server, user);
        const { id } = await insertReadyItem(server, user, { state: 'archived' });

        const { items } = await callTool(client, 'list_items', { filter: 'archived' });

        expect(items).toMatchObject([{ id }]);
    });

    it('read_item returns plain text', async () => {
        const { user, client } = await connectAssistant();
        const { id } = await insertReadyItem(server, user, {
            html: '<h2>D&amp;D</h2><p>A <em>game</em></p>',
        });

        const result = await callTool(client, 'read_item', { id });

        expect(result).toMatchObject({ text: 'D&D\n\nA game', nextOffset: null });
    });

    it('read_item continues a long text at nextOffset without splitting a character', async () => {
        const { user, client } = await connectAssistant();
        const html = `<p>${'a'.repeat(MAX_TEXT_LENGTH - 1)}🙂end</p>`;
        const { id } = await insertReadyItem(server, user, { html });
        const { nextOffset } = await callTool(client, 'read_item', { id });

        const result = await callTool(client, 'read_item', { id, offset: nextOffset });

        expect(result).toMatchObject({ text: 'end', nextOffset: null });
    });

    it('add_item saves and queues a link with origin=assistant', async () => {
        const { user, client } = await connectAssistant();

        const { id } = await callTool(client, 'add_item', { url: articleUrl, queue: true });

        expect((await user.api.get('/queue')).body.items).toMatchObject([
            { id, origin: 'assistant' },
        ]);
    });

    it.each([
        { name: 'queue_item', state: 'inbox', expectedState: 'queued' },
        { name: 'unqueue_item', state: 'queued', expectedState: 'inbox' },
        { name: 'unqueue_item', state: 'archived', expectedState: 'archived' },
    ] as const)(
        '$name maps state $state to $expectedState',
        async ({ name, state, expectedState }) => {
            const { user, client } = await connectAssistant();
            const { id } = await insertReadyItem(server, user, { state });

            await callTool(client, name, { id });

            expect((await user.api.get(`/items/${id}`)).body.state).toBe(expectedState);
        },
    );

    it('build_issue creates an issue with trigger=assistant, which get_issue reports', async () => {
        const { user, client } = await connectAssistant();
        const item = await insertReadyItem(server, user, { state: 'queued' });

        const { id } = await callTool(client, 'build_issue');

        expect(await callTool(client, 'get_issue', { id })).toMatchObject({
            trigger: 'assistant',
            itemIds: [item.id],
        });
    });

    it('build_issue reports an empty queue as a tool error', async () => {
        const { client } = await connectAssistant();

        const result = await callTool(client, 'build_issue');

        expect(result).toMatchObject({ isError: true, code: 'queue_empty' });
    });

    it.each(['read_item', 'queue_item', 'unqueue_item'])(
        "%s does not find another user's item",
        async (name) => {
            const { client } = await connectAssistant();
            const { id } = await insertReadyItem(server, await server.createUser());

            const result = await callTool(client, name, { id });

            expect(result).toMatchObject({ isError: true, code: 'not_found' });
        },
    );
});
