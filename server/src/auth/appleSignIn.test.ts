import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
    createBearerAgent,
    createEmailAddress,
    signInByEmail,
} from '../../test/fixtures/signInFixtures.js';
import { startIdentityProviderMocks } from '../../test/mocks/identityProviderMocks.js';
import { replaceDependency } from '../../test/replaceDependency.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';
import { decryptText } from '../security/encryption.js';
import { identities } from './authTables.js';
import { createIdentityProviders } from './createIdentityProviders.js';

const server = await startTestServer();
const { config, database, logger } = server.context;
const { createAppleCredential, environment, refreshTokenBySubject, signInWithApple } =
    await startIdentityProviderMocks(server);

describe('POST /auth/apple', () => {
    it.each([
        { email: createEmailAddress('icloud.com'), email_verified: true },
        { email: createEmailAddress('privaterelay.appleid.com'), email_verified: 'true' },
    ])(
        'creates an account for an Apple address with email_verified=$email_verified',
        async (claims) => {
            const { body } = await signInWithApple(claims);

            const account = await createBearerAgent(server, body.token).get('/account');
            expect(account.body).toMatchObject({ email: claims.email, authProvider: 'apple' });
        },
    );

    it('creates an account that an e-mail code signs in to as well', async () => {
        const email = createEmailAddress('icloud.com');
        const appleSignIn = await signInWithApple({ email });

        const emailSignIn = await signInByEmail(server, email);

        expect(emailSignIn.body.userId).toBe(appleSignIn.body.userId);
    });

    it.each([{ email: 'reader@example.org' }, { email: undefined }, { email_verified: 'false' }])(
        'requires an e-mail code for %o',
        async (claims) => {
            const { body } = await signInWithApple(claims);

            expect(body.status).toBe('email_code_required');
        },
    );

    it('links an identity without an address to the address that the user confirms', async () => {
        const claims = { sub: randomUUID(), email: undefined };
        const { linkToken } = (await signInWithApple(claims)).body;
        const session = await signInByEmail(server, createEmailAddress(), { linkToken });

        const { body } = await signInWithApple(claims);

        expect(body).toMatchObject({ status: 'signed_in', userId: session.body.userId });
    });

    it.each([
        { iss: 'other-issuer' },
        { aud: 'app.other' },
        { exp: 1 },
        { nonce: 'other' },
        { nonce: undefined },
    ])('refuses %o', async (claims) => {
        const { body } = await signInWithApple(claims);

        expect(body.code).toBe('invalid_identity_token');
    });

    it('refuses a replayed credential', async () => {
        const credential = await createAppleCredential();
        await server.api.post('/auth/apple').send(credential).expect(200);

        const { body } = await server.api.post('/auth/apple').send(credential);

        expect(body.code).toBe('invalid_identity_token');
    });

    it('refuses a nonce that is 15 minutes old', async () => {
        const credential = await createAppleCredential();
        advanceClock({ minutes: 15 });

        const { body } = await server.api.post('/auth/apple').send(credential);

        expect(body.code).toBe('invalid_identity_token');
    });

    it('refuses an authorization code that Apple refuses', async () => {
        const credential = { ...(await createAppleCredential()), authorizationCode: 'expired' };

        const { body } = await server.api.post('/auth/apple').send(credential);

        expect(body.code).toBe('invalid_identity_token');
    });

    it('stores the refresh token encrypted', async () => {
        const sub = randomUUID();

        await signInWithApple({ sub });

        const [identity] = await database
            .select()
            .from(identities)
            .where(eq(identities.subject, sub));
        const refreshToken = await decryptText(
            identity?.encryptedRefreshToken ?? '',
            config.encryptionKey,
        );
        expect(refreshToken).toBe(refreshTokenBySubject.get(sub));
    });
});

describe('DELETE /account with an Apple identity', () => {
    it('revokes the refresh token', async () => {
        const sub = randomUUID();
        const { body } = await signInWithApple({ sub });

        await createBearerAgent(server, body.token).delete('/account').expect(204);

        expect(refreshTokenBySubject.has(sub)).toBe(false);
    });

    it('succeeds when the revocation fails', async () => {
        const { body } = await signInWithApple();
        const failingEnvironment = { ...environment, APPLE_SIGN_IN_URL: `${server.url}/missing` };
        replaceDependency(
            server,
            'identityProviders',
            createIdentityProviders(failingEnvironment, logger),
        );

        const response = await createBearerAgent(server, body.token).delete('/account');

        expect(response.status).toBe(204);
    });
});
