import { and, eq, sql, type SQL } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import { getOnlyRow, type Database } from '../database/database.js';
import { toSingleLine } from '../database/storableText.js';
import { ApiError, requireRow } from '../http/apiError.js';
import { folders, MAX_FOLDER_NAME_LENGTH, type Folder } from './sourceTables.js';

function matchUserFolder(userId: string, folderId: string): SQL | undefined {
    return and(eq(folders.userId, userId), eq(folders.id, folderId));
}

async function findFolderByName(
    database: Database,
    userId: string,
    name: string,
): Promise<Folder | undefined> {
    const [folder] = await database
        .select()
        .from(folders)
        .where(and(eq(folders.userId, userId), sql`lower(${folders.name}) = lower(${name})`));
    return folder;
}

async function insertFolder(transaction: Database, userId: string, name: string): Promise<Folder> {
    const sortOrder = sql`(select coalesce(max(sort_order) + 1, 0) from ${folders} where user_id = ${userId})`;
    return getOnlyRow(
        await transaction.insert(folders).values({ userId, name, sortOrder }).returning(),
    );
}

/** The app shows the sources outside any folder under this name. */
export function isUnfiled(name: string): boolean {
    return name.toLowerCase() === 'unfiled';
}

async function requireAvailableName(
    transaction: Database,
    userId: string,
    name: string,
    renamedFolderId?: string,
): Promise<void> {
    const folder = await findFolderByName(transaction, userId, name);
    if (isUnfiled(name) || (folder && folder.id !== renamedFolderId)) {
        throw new ApiError('folder_name_taken', `A folder with name=${name} exists`);
    }
}

export function listFolders(database: Database, userId: string): Promise<Folder[]> {
    return database
        .select()
        .from(folders)
        .where(eq(folders.userId, userId))
        .orderBy(folders.sortOrder);
}

export async function getFolder(
    database: Database,
    userId: string,
    folderId: string,
): Promise<Folder> {
    const rows = await database.select().from(folders).where(matchUserFolder(userId, folderId));
    return requireRow(rows, 'folder', folderId);
}

export function createFolder(database: Database, userId: string, name: string): Promise<Folder> {
    return runWithUserLock(database, userId, async (transaction) => {
        await requireAvailableName(transaction, userId, name);
        return insertFolder(transaction, userId, name);
    });
}

/** Truncates `importedName` to the length limit and matches it case-insensitively. */
export function findOrCreateFolder(
    database: Database,
    userId: string,
    importedName: string,
): Promise<Folder> {
    const name = toSingleLine(importedName, MAX_FOLDER_NAME_LENGTH) || 'Untitled';
    return runWithUserLock(database, userId, async (transaction) => {
        const folder = await findFolderByName(transaction, userId, name);
        return folder ?? insertFolder(transaction, userId, name);
    });
}

export function renameFolder(
    database: Database,
    userId: string,
    folderId: string,
    name: string,
): Promise<Folder> {
    return runWithUserLock(database, userId, async (transaction) => {
        const folder = await getFolder(transaction, userId, folderId);
        await requireAvailableName(transaction, userId, name, folder.id);
        await transaction.update(folders).set({ name }).where(eq(folders.id, folder.id));
        return { ...folder, name };
    });
}

/** The foreign key moves the folder's sources to Unfiled. */
export async function deleteFolder(
    database: Database,
    userId: string,
    folderId: string,
): Promise<void> {
    const rows = await runWithUserLock(database, userId, (transaction) =>
        transaction.delete(folders).where(matchUserFolder(userId, folderId)).returning(),
    );
    requireRow(rows, 'folder', folderId);
}
