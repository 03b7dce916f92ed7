import { parseAtomFeed } from 'feedsmith';
import type supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
    buildAndSend,
    createSubscriberWithQueue,
    insertIssueRows,
} from '../../test/fixtures/issueFixtures.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { createCredential, findCredential, type CatalogLogin } from './catalogCredentials.js';

const server = await startTestServer();

/** The user has no subscription, since reading past issues is free. */
async function createCatalogUser(): Promise<{ user: TestUser; login: CatalogLogin }> {
    const user = await server.createUser();
    return { user, login: await createCredential(server.context, user.id) };
}

function requestCatalog({ username, password }: CatalogLogin, path = '/opds'): supertest.Test {
    return server.api.get(path).auth(username, password);
}

async function fetchFeed(
    login: CatalogLogin,
    path?: string,
): Promise<ReturnType<typeof parseAtomFeed>> {
    const response = await requestCatalog(login, path).responseType('blob').expect(200);
    return parseAtomFeed(String(response.body));
}

async function failLogins(login: CatalogLogin, failureCount: number): Promise<void> {
    const wrongLogin = { ...login, password: 'wrong' };
    await Promise.all(
        Array.from({ length: failureCount }, () => requestCatalog(wrongLogin).expect(401)),
    );
}

describe('the catalog credential', () => {
    it('consists of short lowercase letters and digits', async () => {
        const user = await server.createUser({ isSubscribed: true });

        const response = await user.api.post('/catalog/credential');

        expect(response.body).toEqual({
            url: 'http://localhost:4000/opds',
            username: expect.stringMatching(/^[a-z2-9]{8}$/),
            password: expect.stringMatching(/^[a-z2-9]{12}$/),
        });
    });

    it('is stored without the password', async () => {
        const { user, login } = await createCatalogUser();

        const credential = await findCredential(server.context.database, user.id);

        expect(credential?.passwordHash).not.toContain(login.password);
    });

    it('is listed with its last use', async () => {
        const { user, login } = await createCatalogUser();
        await requestCatalog(login);

        const response = await user.api.get('/catalog');

        expect(response.body.credential).toEqual({
            username: login.username,
            lastUsedAt: expect.any(String),
            createdAt: expect.any(String),
        });
    });

    it('is refused once revoked', async () => {
        const { user, login } = await createCatalogUser();

        await user.api.delete('/catalog/credential');

        expect((await requestCatalog(login)).status).toBe(401);
    });

    it('is refused once replaced', async () => {
        const { user, login } = await createCatalogUser();

        await createCredential(server.context, user.id);

        expect((await requestCatalog(login)).status).toBe(401);
    });

    it('gives no access outside the catalog', async () => {
        const { login } = await createCatalogUser();

        expect((await requestCatalog(login, '/issues')).status).toBe(401);
    });

    it('is accepted with capitals, spaces and hyphens', async () => {
        const { login } = await createCatalogUser();
        const typedLogin = {
            username: `${login.username.toUpperCase()} `,
            password: login.password.replace(/(.{4})(.{4})/, '$1-$2 '),
        };

        expect((await requestCatalog(typedLogin)).status).toBe(200);
    });

    it.each([
        { failureCount: 9, elapsedMinutes: 0, expectedStatus: 200 },
        { failureCount: 10, elapsedMinutes: 0, expectedStatus: 429 },
        { failureCount: 10, elapsedMinutes: 15, expectedStatus: 200 },
    ])(
        'answers $expectedStatus $elapsedMinutes minutes after $failureCount failed logins',
        async ({ failureCount, elapsedMinutes, expectedStatus }) => {
            const { login } = await createCatalogUser();
            await failLogins(login, failureCount);
            advanceClock({ minutes: elapsedMinutes });

            expect((await requestCatalog(login)).status).toBe(expectedStatus);
        },
    );
});

describe('GET /opds', () => {
    it('challenges a request without a login', async () => {
        const response = await server.api.get('/opds');

        expect(response).toMatchObject({
            status: 401,
            headers: { 'www-authenticate': 'Basic realm="Inkfold"' },
        });
    });

    it('refuses a username with a NUL character', async () => {
        expect((await requestCatalog({ username: 'a\0', password: 'b' })).status).toBe(401);
    });

    it('has no entry for a user without issues', async () => {
        const { login } = await createCatalogUser();

        const response = await requestCatalog(login).responseType('blob');

        expect(response.type).toBe('application/atom+xml');
        expect(String(response.body)).not.toContain('<entry');
    });

    it('lists only built issues, newest first', async () => {
        const user = await createSubscriberWithQueue(server);
        await insertIssueRows(server, user, 2);
        await user.api.post('/issues').expect(201);

        const feed = await fetchFeed(await createCredential(server.context, user.id));

        expect(feed.entries).toMatchObject([
            { title: { value: 'Issue 2 (2027-01-09)' } },
            { title: { value: 'Issue 1 (2027-01-09)' } },
        ]);
    });

    it('links to the next page', async () => {
        const { user, login } = await createCatalogUser();
        await insertIssueRows(server, user, 27);
        const nextLink = (await fetchFeed(login)).links?.find(({ rel }) => rel === 'next');

        const nextPage = await fetchFeed(login, nextLink?.href);

        expect(nextPage.entries).toHaveLength(2);
        expect(nextPage.links?.map(({ rel }) => rel)).toEqual(['self', 'start']);
    });

    it('links to both downloads, the cover and its thumbnail', async () => {
        const user = await createSubscriberWithQueue(server);
        await buildAndSend(server, user);
        const login = await createCredential(server.context, user.id);
        const links = (await fetchFeed(login)).entries?.[0]?.links ?? [];

        const responses = await Promise.all(links.map(({ href }) => requestCatalog(login, href)));

        expect(responses.map(({ type }) => type)).toEqual([
            'application/epub+zip',
            'application/pdf',
            'image/jpeg',
            'image/jpeg',
        ]);
    });

    it("answers 404 for another user's issue", async () => {
        const issue = await buildAndSend(server, await createSubscriberWithQueue(server));
        const { login } = await createCatalogUser();

        const response = await requestCatalog(login, `/opds/issues/${issue.id}/epub`);

        expect(response.status).toBe(404);
    });
});
