import { SignJWT } from 'jose';
import { z } from 'zod';
import { EXTERNAL_SERVICE_TIMEOUT_MS } from '../externalServices.js';
import { MS_PER_SECOND } from '../units.js';
import type { ServiceAccount } from './serviceAccount.js';

/** A token is replaced this long before it expires, so that it outlasts the call that uses it. */
const EXPIRY_MARGIN_MS = 60_000;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

interface AccessToken {
    value: string;
    expiresAtMs: number;
}

async function requestAccessToken(account: ServiceAccount, scope: string): Promise<AccessToken> {
    const assertion = await new SignJWT({ scope })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(account.email)
        .setAudience(account.tokenUrl)
        .setIssuedAt()
        .setExpirationTime('1 hour')
        .sign(account.privateKey);
    const response = await fetch(account.tokenUrl, {
        method: 'POST',
        body: new URLSearchParams({
            grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
            assertion,
        }),
        signal: AbortSignal.timeout(EXTERNAL_SERVICE_TIMEOUT_MS),
    });
    if (!response.ok) {
        throw new Error(
            `Access token request for scope=${scope} failed with status=${response.status}: ${await response.text()}`,
        );
    }

    const body = tokenResponseSchema.parse(await response.json());
    return { value: body.access_token, expiresAtMs: Date.now() + body.expires_in * MS_PER_SECOND };
}

/** Returns a function that yields an access token for `scope`, cached until it nears expiry. */
export function createAccessTokenProvider(
    account: ServiceAccount,
    scope: string,
): () => Promise<string> {
    let cachedToken: AccessToken | undefined;
    return async () => {
        if (!cachedToken || cachedToken.expiresAtMs - EXPIRY_MARGIN_MS <= Date.now()) {
            cachedToken = await requestAccessToken(account, scope);
        }
        return cachedToken.value;
    };
}
