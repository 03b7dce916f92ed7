import { and, eq } from 'drizzle-orm';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Database } from '../database/database.js';
import { ApiError } from '../http/apiError.js';
import { identities, type Identity } from './authTables.js';

const LINK_TOKEN_AUDIENCE = 'identity-link';

export async function findIdentityUserId(
    database: Database,
    { provider, subject }: Identity,
): Promise<string | undefined> {
    const [identity] = await database
        .select({ userId: identities.userId })
        .from(identities)
        .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
    return identity?.userId;
}

/** Links `identity` to `userId`. An identity that is already linked keeps its user. */
export async function saveIdentity(
    database: Database,
    userId: string,
    identity: Identity,
): Promise<void> {
    await database
        .insert(identities)
        .values({ ...identity, userId })
        .onConflictDoUpdate({
            target: [identities.provider, identities.subject],
            set: { encryptedRefreshToken: identity.encryptedRefreshToken },
            setWhere: eq(identities.userId, userId),
        });
}

/** A link token carries a verified identity while the user proves an address with a code. */
export function createLinkToken(identity: Identity, key: Uint8Array): Promise<string> {
    return new EncryptJWT({ identity })
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .setAudience(LINK_TOKEN_AUDIENCE)
        .setExpirationTime('1 hour')
        .encrypt(key);
}

export async function readLinkToken(linkToken: string, key: Uint8Array): Promise<Identity> {
    try {
        const { payload } = await jwtDecrypt<{ identity: Identity }>(linkToken, key, {
            audience: LINK_TOKEN_AUDIENCE,
        });
        return payload.identity;
    } catch {
        throw new ApiError('invalid_identity_token', 'linkToken is invalid or has expired');
    }
}
