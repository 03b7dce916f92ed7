import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { Router, urlencoded } from 'express';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { Response } from 'supertest';
import { createIdentityProviders } from '../../src/auth/createIdentityProviders.js';
import type { Environment } from '../../src/config/environment.js';
import { writeTemporaryFile } from '../temporaryFiles.js';
import type { TestServer } from '../testServer.js';
import { startTestSite } from '../testSite.js';

const APPLE_ISSUER = 'https://appleid.apple.com';
const BUNDLE_ID = 'app.inkfold';
const TEAM_ID = 'TEAM123456';
const SIGNING_KEY_ID = 'signing-key';

interface IdentityProviderMocks {
    environment: Environment;
    /** Apple's refresh tokens that have not been revoked, by subject. */
    refreshTokenBySubject: Map<string, string>;
    /** `claims` override those of a valid token for a new Gmail user. */
    signInWithGoogle: (claims?: JWTPayload, signingKey?: KeyObject) => Promise<Response>;
    /** Returns a body for POST /auth/apple; `claims` override those for a new iCloud user. */
    createAppleCredential: (claims?: JWTPayload) => Promise<Record<string, string>>;
    signInWithApple: (claims?: JWTPayload) => Promise<Response>;
}

/** The authorization code `code:<subject>` is valid; any other is refused. */
function createAppleTokenRouter(
    clientPublicKey: KeyObject,
    refreshTokenBySubject: Map<string, string>,
): Router {
    const router = Router().use(urlencoded(), async ({ body }, _response, next) => {
        await jwtVerify(body.client_secret, clientPublicKey, {
            algorithms: ['ES256'],
            issuer: TEAM_ID,
            subject: body.client_id,
            audience: APPLE_ISSUER,
            requiredClaims: ['iat', 'exp'],
        });
        next();
    });
    router.post('/auth/token', ({ body }, response) => {
        const [, subject] = /^code:(.+)/.exec(body.code) ?? [];
        if (body.grant_type !== 'authorization_code' || !subject) {
            return response.status(400).json({ error: 'invalid_grant' });
        }
        refreshTokenBySubject.set(subject, randomUUID());
        return response.json({ refresh_token: refreshTokenBySubject.get(subject) });
    });
    router.post('/auth/revoke', ({ body }, response) => {
        for (const [subject, token] of refreshTokenBySubject) {
            if (token === body.token) refreshTokenBySubject.delete(subject);
        }
        response.end();
    });
    return router;
}

/** Gives `server` the production identity providers, configured for local mocks. */
export async function startIdentityProviderMocks(
    server: TestServer,
): Promise<IdentityProviderMocks> {
    const site = await startTestSite();
    const providerKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const jwk = { ...providerKeys.publicKey.export({ format: 'jwk' }), kid: SIGNING_KEY_ID };
    const refreshTokenBySubject = new Map<string, string>();
    const providerUrl = site.serveHandler(
        Router()
            .get('/auth/keys', (_request, response) => response.json({ keys: [jwk] }))
            .use(createAppleTokenRouter(clientKeys.publicKey, refreshTokenBySubject)),
    );
    const environment = {
        GOOGLE_SIGN_IN_CLIENT_IDS: 'ios-client, android-client',
        GOOGLE_SIGN_IN_JWKS_URL: `${providerUrl}/auth/keys`,
        APPLE_SIGN_IN_BUNDLE_ID: BUNDLE_ID,
        APPLE_SIGN_IN_TEAM_ID: TEAM_ID,
        APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
        APPLE_SIGN_IN_KEY_FILE: await writeTemporaryFile(
            clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        ),
        APPLE_SIGN_IN_URL: providerUrl,
    };
    server.context.identityProviders = createIdentityProviders(environment, server.context.logger);

    const signToken = (claims: JWTPayload, key = providerKeys.privateKey): Promise<string> =>
        new SignJWT({ email_verified: true, exp: Math.floor(Date.now() / 1000) + 3600, ...claims })
            .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
            .sign(key);

    async function createAppleCredential(claims: JWTPayload = {}): Promise<Record<string, string>> {
        const { nonce } = (await server.api.post('/auth/apple/nonce')).body;
        const sub = claims.sub ?? randomUUID();
        const validClaims = {
            iss: APPLE_ISSUER,
            aud: BUNDLE_ID,
            sub,
            nonce,
            email: `${sub}@icloud.com`,
        };
        const identityToken = await signToken({ ...validClaims, ...claims });
        return { identityToken, nonce, authorizationCode: `code:${sub}`, timezone: 'UTC' };
    }

    return {
        environment,
        refreshTokenBySubject,
        signInWithGoogle: async (claims, signingKey) => {
            const sub = randomUUID();
            const validClaims = {
                iss: 'https://accounts.google.com',
                aud: 'android-client',
                sub,
                email: `${sub}@gmail.com`,
            };
            const identityToken = await signToken({ ...validClaims, ...claims }, signingKey);
            return server.api.post('/auth/google').send({ identityToken, timezone: 'UTC' });
        },
        createAppleCredential,
        signInWithApple: async (claims) => {
            const credential = await createAppleCredential(claims);
            return server.api.post('/auth/apple').send(credential);
        },
    };
}
