import { eq } from 'drizzle-orm';
import { signInCodes } from '../auth/authTables.js';
import { revokeAppleTokens } from '../auth/revokeAppleTokens.js';
import type { ServerContext } from '../serverContext.js';
import { getUserDirectory } from '../storage/dataFiles.js';
import { enqueueDirectoryDeletion } from '../storage/directoryDeletion.js';
import { getUser, runWithUserLock } from './accountQueries.js';
import { users } from './accountTables.js';

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
    const { config, database } = context;
    await revokeAppleTokens(context, userId);

    await runWithUserLock(database, userId, async (transaction) => {
        const { email } = await getUser(transaction, userId);
        await transaction.delete(users).where(eq(users.id, userId));
        await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
        await enqueueDirectoryDeletion(transaction, config, getUserDirectory(config, userId));
    });
}
