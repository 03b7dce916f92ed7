import type { IdentityProviders, VerifiedIdentity } from '../../src/auth/identityProvider.js';
import { ApiError } from '../../src/http/apiError.js';
import { DEMO_EMAIL } from '../demoAccount.js';

const TOKEN_PATTERN = /^fake-identity(?::(?<email>[\w.+-]+@[\w.-]+))?$/;
const HOSTED_ADDRESS_PATTERN = /[@.]inkfold\.test$/;

/**
 * - `fake-identity` signs in to the demo account.
 * - `fake-identity:<email>` reports that address. The provider hosts inkfold.test and its
 *   subdomains; the first sign-in with any other address asks for a mailed code.
 */
async function verifyToken(identityToken: string): Promise<VerifiedIdentity> {
    const match = TOKEN_PATTERN.exec(identityToken);
    if (!match) {
        throw new ApiError('invalid_identity_token', `identityToken must match ${TOKEN_PATTERN}`);
    }
    const email = match.groups?.email?.toLowerCase() ?? DEMO_EMAIL;
    return { subject: email, email, isEmailAuthoritative: HOSTED_ADDRESS_PATTERN.test(email) };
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
