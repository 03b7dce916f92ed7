import { eq } from 'drizzle-orm';
import type { ServerConfig } from '../config/serverConfig.js';
import { getOnlyRow, type Database } from '../database/database.js';
import { computeHmac, generateReadableSecret } from '../security/secrets.js';
import type { ServerContext } from '../serverContext.js';
import { catalogCredentials, type CatalogCredential } from './catalogTables.js';

const USERNAME_LENGTH = 8;
const PASSWORD_LENGTH = 12;

export interface CatalogLogin {
    username: string;
    password: string;
}

export function hashPassword(config: ServerConfig, password: string): string {
    return computeHmac(`catalog:${password}`, config.encryptionKey);
}

export async function findCredential(
    database: Database,
    userId: string,
): Promise<CatalogCredential | null> {
    const [credential] = await database
        .select()
        .from(catalogCredentials)
        .where(eq(catalogCredentials.userId, userId));
    return credential ?? null;
}

/** Creates the user's credential, or replaces its password and keeps its username. */
export async function createCredential(
    { config, database }: ServerContext,
    userId: string,
): Promise<CatalogLogin> {
    const password = generateReadableSecret(PASSWORD_LENGTH);
    const values = {
        passwordHash: hashPassword(config, password),
        failedLoginCount: 0,
        lockedUntil: null,
        lastUsedAt: null,
        createdAt: new Date(),
    };
    const rows = await database
        .insert(catalogCredentials)
        .values({ ...values, userId, username: generateReadableSecret(USERNAME_LENGTH) })
        .onConflictDoUpdate({ target: catalogCredentials.userId, set: values })
        .returning();
    return { username: getOnlyRow(rows).username, password };
}

export async function revokeCredential(database: Database, userId: string): Promise<void> {
    await database.delete(catalogCredentials).where(eq(catalogCredentials.userId, userId));
}
