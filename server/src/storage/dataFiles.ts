import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ConfigurationError } from '../config/environment.js';
import type { ServerConfig } from '../config/serverConfig.js';

/** Holds the files of the requests in progress. */
export function getUploadDirectory(config: ServerConfig): string {
    return path.join(config.dataDirectory, 'uploads');
}

export async function createDataDirectory(config: ServerConfig): Promise<void> {
    await mkdir(getUploadDirectory(config), { recursive: true }).catch((error: Error) => {
        throw new ConfigurationError(`DATA_DIRECTORY must be writable (${error.message})`);
    });
}

/** Every file of a user is below this directory, so deleting it deletes them all. */
export function getUserDirectory(config: ServerConfig, userId: string): string {
    return path.join(config.dataDirectory, 'users', userId);
}

/** Holds the item's images and its uploaded original. */
export function getItemDirectory(
    config: ServerConfig,
    item: { id: string; userId: string },
): string {
    return path.join(getUserDirectory(config, item.userId), 'items', item.id);
}

/** Creates the file's directory and resolves once the bytes are flushed to disk. */
export async function writeDataFile(filePath: string, bytes: Uint8Array): Promise<void> {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, bytes, { flush: true });
}

/** Distinguishes a fault of the disk from an error that a file's content causes in a parser. */
export function isSystemError(error: unknown): boolean {
    return error instanceof Error && 'syscall' in error;
}
