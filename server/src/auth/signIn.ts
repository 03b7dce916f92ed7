import { findOrCreateUser } from '../accounts/accountQueries.js';
import { callExternalService, requireConfigured } from '../externalServices.js';
import { encryptText } from '../security/encryption.js';
import type { ServerContext } from '../serverContext.js';
import type {
    AppleSignInBody,
    GoogleSignInBody,
    ProviderSignIn,
    Session,
    VerifyCodeBody,
} from './authSchemas.js';
import type { Identity } from './authTables.js';
import { createLinkToken, findIdentityUserId, readLinkToken, saveIdentity } from './identities.js';
import type { VerifiedIdentity } from './identityProvider.js';
import { createSession } from './sessions.js';
import { consumeSignInCode } from './signInCodes.js';
import { consumeNonce } from './signInNonces.js';

export async function signInWithCode(
    context: ServerContext,
    { email, code, timezone, linkToken }: VerifyCodeBody,
): Promise<Session> {
    const { config, database } = context;
    const identity = linkToken ? await readLinkToken(linkToken, config.encryptionKey) : null;
    await consumeSignInCode(context, email, code);

    const profile = { email, timezone, authProvider: identity?.provider ?? 'email' };
    const user = await findOrCreateUser(database, profile, config.mailDomain);
    if (identity) await saveIdentity(database, user.id, identity);
    return createSession(database, user.id);
}

/**
 * A provider that does not host an address may have verified it for a previous owner. Such an
 * identity neither joins nor creates the address's account until the user enters a mailed code.
 */
async function signInWithIdentity(
    { config, database }: ServerContext,
    { email, isEmailAuthoritative, ...identity }: Identity & VerifiedIdentity,
    timezone: string,
): Promise<ProviderSignIn> {
    let userId = await findIdentityUserId(database, identity);
    if (!userId) {
        if (!email || !isEmailAuthoritative) {
            const linkToken = await createLinkToken(identity, config.encryptionKey);
            return { status: 'email_code_required', email, linkToken };
        }
        const profile = { email, timezone, authProvider: identity.provider };
        userId = (await findOrCreateUser(database, profile, config.mailDomain)).id;
    }
    await saveIdentity(database, userId, identity);
    return { status: 'signed_in', ...(await createSession(database, userId)) };
}

export async function signInWithGoogle(
    context: ServerContext,
    { identityToken, timezone }: GoogleSignInBody,
): Promise<ProviderSignIn> {
    const google = requireConfigured(context.identityProviders.google, 'Google sign-in');
    const identity = await callExternalService(context.logger, 'provider_unavailable', () =>
        google.verifyToken(identityToken),
    );
    return signInWithIdentity(
        context,
        { ...identity, provider: 'google', encryptedRefreshToken: null },
        timezone,
    );
}

export async function signInWithApple(
    context: ServerContext,
    { identityToken, authorizationCode, nonce, timezone }: AppleSignInBody,
): Promise<ProviderSignIn> {
    const apple = requireConfigured(context.identityProviders.apple, 'Apple sign-in');
    const identity = await callExternalService(context.logger, 'provider_unavailable', () =>
        apple.verifyToken(identityToken, nonce),
    );
    await consumeNonce(context.database, nonce);

    const refreshToken = await callExternalService(context.logger, 'provider_unavailable', () =>
        apple.exchangeAuthorizationCode(authorizationCode),
    );
    const encryptedRefreshToken = await encryptText(refreshToken, context.config.encryptionKey);
    return signInWithIdentity(
        context,
        { ...identity, provider: 'apple', encryptedRefreshToken },
        timezone,
    );
}
