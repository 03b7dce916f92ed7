import { eq } from 'drizzle-orm';
import { users } from '../accounts/accountTables.js';
import type { ServerContext } from '../serverContext.js';
import { getItemDirectory, getUserDirectory } from '../storage/dataFiles.js';
import { enqueueDirectoryDeletion } from '../storage/directoryDeletion.js';
import { items, type Item } from './itemTables.js';

/** Deletes the images that were written after the item or its account was deleted. */
export async function deleteOrphanedFiles(
    { config, database }: ServerContext,
    item: Item,
): Promise<void> {
    if ((await database.$count(items, eq(items.id, item.id))) > 0) return;
    const userCount = await database.$count(users, eq(users.id, item.userId));
    await enqueueDirectoryDeletion(
        database,
        config,
        userCount > 0 ? getItemDirectory(config, item) : getUserDirectory(config, item.userId),
    );
}
