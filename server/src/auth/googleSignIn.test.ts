import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
    createBearerAgent,
    createEmailAddress,
    requestSignInCode,
    signInByEmail,
} from '../../test/fixtures/signInFixtures.js';
import { startIdentityProviderMocks } from '../../test/mocks/identityProviderMocks.js';
import { replaceDependency } from '../../test/replaceDependency.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';
import type { Environment } from '../config/environment.js';
import { createIdentityProviders } from './createIdentityProviders.js';

const server = await startTestServer();
const { environment, signInWithGoogle } = await startIdentityProviderMocks(server);

function configureProviders(variables: Environment): void {
    const providers = createIdentityProviders(variables, server.context.logger);
    replaceDependency(server, 'identityProviders', providers);
}

describe('POST /auth/google', () => {
    it('creates an account for a Gmail address', async () => {
        const email = createEmailAddress('gmail.com');

        const { body } = await signInWithGoogle({ email: email.toUpperCase() });

        const account = await createBearerAgent(server, body.token).get('/account');
        expect(account.body).toMatchObject({ email, authProvider: 'google' });
    });

    it('finds the account by subject after the address changed', async () => {
        const sub = randomUUID();
        const firstSignIn = await signInWithGoogle({ sub });

        const { body } = await signInWithGoogle({ sub, email: createEmailAddress() });

        expect(body).toMatchObject({ status: 'signed_in', userId: firstSignIn.body.userId });
    });

    it('joins the existing account of a Workspace address', async () => {
        const user = await server.createUser();

        const { body } = await signInWithGoogle({ email: user.email, hd: 'example.org' });

        expect(body).toMatchObject({ status: 'signed_in', userId: user.id });
    });

    it.each([{ iss: 'accounts.google.com' }, { aud: 'ios-client' }])(
        'accepts %o',
        async (claims) => {
            const { body } = await signInWithGoogle(claims);

            expect(body.status).toBe('signed_in');
        },
    );

    it.each([
        { iss: 'other-issuer' },
        { aud: 'other-client' },
        { exp: 1 },
        { exp: undefined },
        { sub: undefined },
        { email_verified: false },
    ])('refuses %o', async (claims) => {
        const { body } = await signInWithGoogle(claims);

        expect(body.code).toBe('invalid_identity_token');
    });

    it('refuses a token signed with another key', async () => {
        const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

        const { body } = await signInWithGoogle({}, privateKey);

        expect(body.code).toBe('invalid_identity_token');
    });

    it("refuses the fake provider's token", async () => {
        const { body } = await server.api
            .post('/auth/google')
            .send({ identityToken: 'fake-identity', timezone: 'UTC' });

        expect(body.code).toBe('invalid_identity_token');
    });

    it('answers 502 when the key set cannot be loaded', async () => {
        configureProviders({ ...environment, GOOGLE_SIGN_IN_JWKS_URL: `${server.url}/missing` });

        const response = await signInWithGoogle();

        expect(response).toMatchObject({ status: 502, body: { code: 'provider_unavailable' } });
    });

    it('answers 501 when the provider is not configured', async () => {
        configureProviders({});

        const response = await signInWithGoogle();

        expect(response).toMatchObject({ status: 501, body: { code: 'not_configured' } });
    });
});

describe('an identity whose provider does not host its address', () => {
    it('gets no session for the existing account of that address', async () => {
        const { email } = await server.createUser();

        const { body } = await signInWithGoogle({ email });

        expect(body).toEqual({
            status: 'email_code_required',
            email,
            linkToken: expect.any(String),
        });
    });

    it('cannot claim an address before its owner signs up', async () => {
        const claims = { sub: randomUUID(), email: createEmailAddress() };
        await signInWithGoogle(claims);
        await signInByEmail(server, claims.email);

        const { body } = await signInWithGoogle(claims);

        expect(body.status).toBe('email_code_required');
    });

    it('signs in directly once a code has confirmed the address', async () => {
        const user = await server.createUser();
        const claims = { sub: randomUUID(), email: user.email };
        const { linkToken } = (await signInWithGoogle(claims)).body;
        await signInByEmail(server, user.email, { linkToken });

        const { body } = await signInWithGoogle(claims);

        expect(body).toMatchObject({ status: 'signed_in', userId: user.id });
    });

    it('is not linked by the code of another address', async () => {
        const { email } = await server.createUser();
        const claims = { sub: randomUUID(), email };
        const { linkToken } = (await signInWithGoogle(claims)).body;
        const code = await requestSignInCode(server, createEmailAddress());
        await server.api
            .post('/auth/email/verify')
            .send({ email, code, linkToken, timezone: 'UTC' });

        const { body } = await signInWithGoogle(claims);

        expect(body.status).toBe('email_code_required');
    });

    it('cannot use a link token that is an hour old', async () => {
        const email = createEmailAddress();
        const { linkToken } = (await signInWithGoogle({ email })).body;
        advanceClock({ minutes: 60 });

        const { body } = await signInByEmail(server, email, { linkToken });

        expect(body.code).toBe('invalid_identity_token');
    });
});
