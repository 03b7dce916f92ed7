export interface VerifiedIdentity {
    subject: string;
    /** Lowercase. Apple omits it for some school accounts. */
    email: string | null;
    /** Whether the provider hosts `email`, and so knows who controls it today. */
    isEmailAuthoritative: boolean;
}

export interface GoogleIdentityProvider {
    verifyToken: (identityToken: string) => Promise<VerifiedIdentity>;
}

export interface AppleIdentityProvider {
    verifyToken: (identityToken: string, nonce: string) => Promise<VerifiedIdentity>;
    /** Returns the refresh token, which serves only to revoke the authorization later. */
    exchangeAuthorizationCode: (authorizationCode: string) => Promise<string>;
    revokeRefreshToken: (refreshToken: string) => Promise<void>;
}

/**
 * A provider is null if it is not configured. Its methods reject with `invalid_identity_token`
 * for a bad credential; any other error means that the provider is unavailable.
 */
export interface IdentityProviders {
    google: GoogleIdentityProvider | null;
    apple: AppleIdentityProvider | null;
}
