import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Agent, Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import { serveFeed } from '../../test/fixtures/feedFixtures.js';
import { createPopulatedUser, HIGHLIGHT_BODY } from '../../test/fixtures/populatedUser.js';
import { SATURDAY_SCHEDULE } from '../../test/fixtures/scheduleFixtures.js';
import { createAssistant } from '../../test/fixtures/signInFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import type { Route } from '../http/defineRoute.js';

interface Operation extends Pick<Route, 'method' | 'path' | 'operationId'> {
    security: Record<string, unknown>[];
}

async function readOperations(): Promise<Operation[]> {
    const json = await readFile(new URL('../../openapi.json', import.meta.url), 'utf8');
    const paths: Record<string, Record<string, Operation>> = JSON.parse(json).paths;
    return Object.entries(paths).flatMap(([path, pathItem]) =>
        Object.entries(pathItem).map(([method, operation]) => ({
            ...operation,
            path,
            method: method as Route['method'],
        })),
    );
}

const operations = await readOperations();
const privateOperations = operations.filter(({ security }) => security.length > 0);
const publicOperations = operations.filter(({ security }) => security.length === 0);
const assistantOperations = operations.filter(({ security }) =>
    security.some((schemes) => 'assistantToken' in schemes),
);
const sessionOperations = privateOperations.filter(
    (operation) => !assistantOperations.includes(operation),
);
const idOperations = privateOperations.filter(({ path }) => path.includes('{'));
const listOperations = privateOperations.filter(
    ({ method, path }) => method === 'get' && !path.includes('{'),
);

const server = await startTestServer();
const site = await startTestSite();
const owner = await createPopulatedUser(server, site);
const ownerIds = owner.resourceIds;
await server.runDueJobs();
const otherUser = await server.createUser({ isSubscribed: true });

/** Valid bodies, so that a refusal comes from the ownership check and not from validation. */
const BODY_BY_OPERATION_ID: Record<string, object> = {
    updateItem: { state: 'archived' },
    updateSource: { muted: true },
    renameFolder: { name: 'Renamed' },
    saveHighlight: { ...HIGHLIGHT_BODY, itemId: ownerIds.items },
};

/** Calls `operation` on the owner's resource. */
function callOperation(api: Agent, { method, path, operationId }: Operation): Promise<Response> {
    const url = path.replace('{id}', () => {
        const id = ownerIds[path.split('/')[1] ?? ''];
        if (!id) throw new Error(`createPopulatedUser creates no resource for path=${path}`);
        return id;
    });
    return api[method](url).query({ q: 'river' }).send(BODY_BY_OPERATION_ID[operationId]);
}

function listOperationIds(selectedOperations: Operation[]): string[] {
    return selectedOperations.map(({ operationId }) => operationId).sort();
}

describe('an anonymous caller', () => {
    it.each(privateOperations)('gets 401 from $operationId', async (operation) => {
        const response = await callOperation(server.api, operation);

        expect(response.status).toBe(401);
    });

    it.each(publicOperations.filter(({ path }) => path.startsWith('/opds')))(
        'gets 401 from $operationId, which has its own password',
        async ({ path }) => {
            const response = await server.api.get(path.replace('{id}', `${ownerIds.issues}`));

            expect(response.status).toBe(401);
        },
    );

    it('is admitted only to health, sign-in, store notifications and the OPDS catalog', () => {
        const pathPrefixes = new Set(publicOperations.map(({ path }) => path.split('/')[1]));

        expect(pathPrefixes).toEqual(new Set(['health', 'auth', 'app-store', 'opds']));
    });
});

describe('an assistant token', () => {
    it('is documented for exactly the assistant operations', () => {
        expect(listOperationIds(assistantOperations)).toEqual([
            'createIssue',
            'getIssue',
            'getItem',
            'getQueue',
            'listItems',
            'openMcpStream',
            'saveLink',
            'searchItems',
            'sendMcpMessage',
            'updateItem',
        ]);
    });

    it.each(assistantOperations)('is accepted by $operationId', async (operation) => {
        const assistant = await createAssistant(server, otherUser);

        const response = await callOperation(assistant.api, operation);

        expect([401, 402, 403, 500]).not.toContain(response.status);
    });

    it.each(sessionOperations)('gets 403 from $operationId', async (operation) => {
        const assistant = await createAssistant(server, owner);

        const response = await callOperation(assistant.api, operation);

        expect(response.status).toBe(403);
    });
});

describe('the owner', () => {
    it.each(idOperations.filter(({ method }) => method === 'get'))(
        'gets 200 from $operationId',
        async (operation) => {
            const response = await callOperation(owner.api, operation);

            expect(response.status).toBe(200);
        },
    );
});

describe('another user', () => {
    it.each(idOperations)("gets 404 from $operationId for the owner's id", async (operation) => {
        const response = await callOperation(otherUser.api, operation);

        expect(response.status).toBe(404);
    });

    it.each(listOperations)("sees none of the owner's ids in $operationId", async (operation) => {
        const response = await callOperation(otherUser.api, operation);

        expect(JSON.stringify(response.body)).not.toMatch(
            new RegExp(Object.values(ownerIds).join('|')),
        );
    });

    it("gets no items by filtering on the owner's source", async () => {
        const { body } = await otherUser.api.get('/items').query({ sourceId: ownerIds.sources });

        expect(body.items).toEqual([]);
    });

    it("gets no highlights by filtering on the owner's item", async () => {
        const highlightId = randomUUID();
        await owner.api
            .put(`/highlights/${highlightId}`)
            .send(BODY_BY_OPERATION_ID.saveHighlight)
            .expect(200);

        const response = await otherUser.api.get('/highlights').query({ itemId: ownerIds.items });

        expect(response.text).not.toContain(highlightId);
    });

    it("cannot follow a feed in the owner's folder", async () => {
        const body = { url: serveFeed(site).url, folderId: ownerIds.folders };

        const response = await otherUser.api.post('/sources').send(body);

        expect(response.status).toBe(404);
    });

    it("cannot move a source to the owner's folder", async () => {
        const source = await otherUser.api
            .post('/sources')
            .send({ url: serveFeed(site).url })
            .expect(201);

        const response = await otherUser.api
            .patch(`/sources/${source.body.id}`)
            .send({ folderId: ownerIds.folders });

        expect(response.status).toBe(404);
    });

    it("cannot schedule the owner's folder", async () => {
        const body = { ...SATURDAY_SCHEDULE, folderIds: [ownerIds.folders] };

        const response = await otherUser.api.put('/schedule').send(body);

        expect(response.status).toBe(404);
    });

    it("cannot reorder the owner's queue", async () => {
        const itemPath = `/items/${ownerIds.items}`;
        await owner.api.patch(itemPath).send({ state: 'queued', queuePosition: 7 });

        await otherUser.api.put('/queue').send({ itemIds: [ownerIds.items] });

        expect((await owner.api.get(itemPath)).body.queuePosition).toBe(7);
    });
});
