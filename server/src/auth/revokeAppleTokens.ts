import { eq } from 'drizzle-orm';
import { requireConfigured } from '../externalServices.js';
import { decryptText } from '../security/encryption.js';
import type { ServerContext } from '../serverContext.js';
import { identities } from './authTables.js';

/** Ends the user's Apple authorizations. A failure is only logged, so it blocks no deletion. */
export async function revokeAppleTokens(
    { config, database, identityProviders, logger }: ServerContext,
    userId: string,
): Promise<void> {
    const rows = await database.select().from(identities).where(eq(identities.userId, userId));
    for (const encryptedToken of rows.flatMap((row) => row.encryptedRefreshToken ?? [])) {
        try {
            const apple = requireConfigured(identityProviders.apple, 'Apple sign-in');
            await apple.revokeRefreshToken(await decryptText(encryptedToken, config.encryptionKey));
        } catch (error) {
            logger.warn({ error, userId }, 'Revoking an Apple refresh token failed');
        }
    }
}
