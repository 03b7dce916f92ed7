import { rm } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { signInCodes } from '../auth/authTables.js';
import { revokeAppleTokens } from '../auth/revokeAppleTokens.js';
import { revokeTabletLink } from '../devices/tabletLink.js';
import { deleteUnfollowedFeeds } from '../feeds/feedQueries.js';
import type { ServerContext } from '../serverContext.js';
import { getUserDirectory } from '../storage/dataFiles.js';
import { enqueueDirectoryDeletion } from '../storage/directoryDeletion.js';
import { MS_PER_MINUTE } from '../units.js';
import { getUser, runWithUserLock } from './accountQueries.js';
import { users } from './accountTables.js';
import { removeUserJobs } from './removeUserJobs.js';

/** A job that is already running can still write files, so the directory is deleted twice. */
const SECOND_DELETION_DELAY_MS = 30 * MS_PER_MINUTE;

/** The user's other rows, sessions and tokens included, are deleted by foreign key cascade. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
    const { config, database, logger } = context;
    const userDirectory = getUserDirectory(config, userId);
    await Promise.all([revokeAppleTokens(context, userId), revokeTabletLink(context, userId)]);

    await runWithUserLock(database, userId, async (transaction) => {
        const { email } = await getUser(transaction, userId);
        await removeUserJobs(transaction, userId);
        await transaction.delete(users).where(eq(users.id, userId));
        await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
        await deleteUnfollowedFeeds(transaction);
        const runAt = new Date(Date.now() + SECOND_DELETION_DELAY_MS);
        await enqueueDirectoryDeletion(transaction, config, userDirectory, runAt);
    });
    await rm(userDirectory, { recursive: true, force: true }).catch((error: unknown) =>
        logger.warn({ error, userId }, 'Deleting the user directory failed; its job will retry'),
    );
}
