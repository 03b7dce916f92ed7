import { describe, expect, it } from 'vitest';
import { createBearerAgent } from '../../test/fixtures/signInFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { DEMO_EMAIL } from '../demoAccount.js';

const server = await startTestServer();

describe('fake identity providers', () => {
    it.each(['/auth/google', '/auth/apple'])('signs in to the demo account at %s', async (path) => {
        const { nonce } = (await server.api.post('/auth/apple/nonce')).body;
        const credential = { identityToken: 'fake-identity', authorizationCode: 'any', nonce };

        const { body } = await server.api.post(path).send({ ...credential, timezone: 'UTC' });

        const account = await createBearerAgent(server, body.token).get('/account');
        expect(account.body.email).toBe(DEMO_EMAIL);
    });

    it('signs in directly with an address under inkfold.test', async () => {
        const identityToken = 'fake-identity:reader@e2e.inkfold.test';

        const { body } = await server.api
            .post('/auth/google')
            .send({ identityToken, timezone: 'UTC' });

        expect(body.status).toBe('signed_in');
    });

    it('requires an e-mail code for another address', async () => {
        const identityToken = 'fake-identity:reader@example.org';

        const { body } = await server.api
            .post('/auth/google')
            .send({ identityToken, timezone: 'UTC' });

        expect(body).toMatchObject({ status: 'email_code_required', email: 'reader@example.org' });
    });
});
