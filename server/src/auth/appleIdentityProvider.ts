import { SignJWT } from 'jose';
import { z } from 'zod';
import { baseUrlSchema } from '../config/environment.js';
import { privateKeyFileSchema } from '../config/fileVariables.js';
import { EXTERNAL_SERVICE_TIMEOUT_MS } from '../externalServices.js';
import { ApiError } from '../http/apiError.js';
import { emailSchema } from './authSchemas.js';
import type { AppleIdentityProvider } from './identityProvider.js';
import { createClaimsVerifier, getEmailDomain } from './identityTokens.js';

const APPLE_ISSUER = 'https://appleid.apple.com';
const APPLE_MAIL_DOMAINS = [
    'icloud.com',
    'me.com',
    'mac.com',
    'privaterelay.appleid.com',
    'private.icloud.com',
];

export const appleSignInVariablesSchema = z.object({
    APPLE_SIGN_IN_BUNDLE_ID: z.string(),
    APPLE_SIGN_IN_TEAM_ID: z.string(),
    APPLE_SIGN_IN_KEY_ID: z.string(),
    APPLE_SIGN_IN_KEY_FILE: privateKeyFileSchema,
    APPLE_SIGN_IN_URL: baseUrlSchema.default(APPLE_ISSUER),
});

type AppleSignInVariables = z.output<typeof appleSignInVariablesSchema>;

const claimsSchema = z.object({
    sub: z.string(),
    nonce: z.string(),
    email: emailSchema.nullable().catch(null),
    email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

const tokenResponseSchema = z.object({ refresh_token: z.string(), error: z.string() }).partial();

async function postAuthenticatedForm(
    variables: AppleSignInVariables,
    path: string,
    fields: Record<string, string>,
): Promise<Response> {
    const clientId = variables.APPLE_SIGN_IN_BUNDLE_ID;
    const clientSecret = await new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: variables.APPLE_SIGN_IN_KEY_ID })
        .setIssuer(variables.APPLE_SIGN_IN_TEAM_ID)
        .setSubject(clientId)
        .setAudience(APPLE_ISSUER)
        .setIssuedAt()
        .setExpirationTime('5 minutes')
        .sign(variables.APPLE_SIGN_IN_KEY_FILE);
    return fetch(`${variables.APPLE_SIGN_IN_URL}${path}`, {
        method: 'POST',
        body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret }),
        signal: AbortSignal.timeout(EXTERNAL_SERVICE_TIMEOUT_MS),
    });
}

async function exchangeAuthorizationCode(
    variables: AppleSignInVariables,
    code: string,
): Promise<string> {
    const response = await postAuthenticatedForm(variables, '/auth/token', {
        grant_type: 'authorization_code',
        code,
    });
    const body = tokenResponseSchema.parse(await response.json());
    if (body.error === 'invalid_grant') {
        throw new ApiError('invalid_identity_token', 'authorizationCode has expired or was used');
    }
    if (!body.refresh_token) {
        throw new Error(`Code exchange failed with status=${response.status} error=${body.error}`);
    }
    return body.refresh_token;
}

async function revokeRefreshToken(variables: AppleSignInVariables, token: string): Promise<void> {
    const response = await postAuthenticatedForm(variables, '/auth/revoke', {
        token,
        token_type_hint: 'refresh_token',
    });
    if (!response.ok) throw new Error(`Token revocation failed with status=${response.status}`);
}

export function createAppleIdentityProvider(
    variables: AppleSignInVariables,
): AppleIdentityProvider {
    const verifyClaims = createClaimsVerifier({
        jwksUrl: `${variables.APPLE_SIGN_IN_URL}/auth/keys`,
        issuer: APPLE_ISSUER,
        audience: variables.APPLE_SIGN_IN_BUNDLE_ID,
        claimsSchema,
    });
    return {
        verifyToken: async (identityToken, expectedNonce) => {
            const { sub, nonce, email, email_verified } = await verifyClaims(identityToken);
            if (nonce !== expectedNonce) {
                throw new ApiError('invalid_identity_token', 'identityToken has another nonce');
            }
            const isAppleAddress = APPLE_MAIL_DOMAINS.includes(getEmailDomain(email ?? ''));
            return { subject: sub, email, isEmailAuthoritative: email_verified && isAppleAddress };
        },
        exchangeAuthorizationCode: (code) => exchangeAuthorizationCode(variables, code),
        revokeRefreshToken: (token) => revokeRefreshToken(variables, token),
    };
}
