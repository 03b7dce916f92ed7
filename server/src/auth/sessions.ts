import { eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { computeSha256, generateToken } from '../security/secrets.js';
import type { Session } from './authSchemas.js';
import { sessions } from './authTables.js';

export async function createSession(database: Database, userId: string): Promise<Session> {
    const token = generateToken();
    await database.insert(sessions).values({ userId, tokenHash: computeSha256(token) });
    return { token, userId };
}

export async function findSessionUserId(
    database: Database,
    token: string,
): Promise<string | undefined> {
    const [session] = await database
        .select({ userId: sessions.userId })
        .from(sessions)
        .where(eq(sessions.tokenHash, computeSha256(token)));
    return session?.userId;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
    await database.delete(sessions).where(eq(sessions.tokenHash, computeSha256(token)));
}
