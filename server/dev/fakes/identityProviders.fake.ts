import type { IdentityProviders, VerifiedIdentity } from '../../src/auth/identityProvider.js';
import { ApiError } from '../../src/http/apiError.js';
import { DEMO_EMAIL } from '../demoAccount.js';

const TOKEN_PATTERN = /^fake-identity(?::(?<email>[\w.+-]+@[\w.-]+))?$/;

/**
 * - `fake-identity` signs in to the demo account.
 * - `fake-identity:<email>` reports an address that the provider does not host, so its first
 *   sign-in asks for a mailed code.
 */
async function verifyToken(identityToken: string): Promise<VerifiedIdentity> {
    const match = TOKEN_PATTERN.exec(identityToken);
    if (!match) {
        throw new ApiError('invalid_identity_token', `identityToken must match ${TOKEN_PATTERN}`);
    }
    const email = match.groups?.email?.toLowerCase() ?? DEMO_EMAIL;
    return { subject: email, email, isEmailAuthoritative: email === DEMO_EMAIL };
}

export function createFakeIdentityProviders(): IdentityProviders {
    return {
        google: { verifyToken },
        apple: {
            verifyToken,
            exchangeAuthorizationCode: async () => 'fake-refresh-token',
            revokeRefreshToken: async () => undefined,
        },
    };
}
