import { and, desc, eq, not } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../database/database.js';
import { requireRow } from '../http/apiError.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimits.js';
import { computeSha256, generateToken } from '../security/secrets.js';
import type { ServerContext } from '../serverContext.js';
import { assistantTokens, type AssistantToken } from './assistantTables.js';

/** Distinguishes assistant tokens from session tokens, and lets secret scanners find them. */
const TOKEN_PREFIX = 'inkfold_';

const CALLS_PER_TOKEN: RateLimit = {
    name: 'calls per assistant token',
    maxCount: 60,
    windowSeconds: 60,
    errorCode: 'rate_limited',
};

export function isAssistantToken(token: string): boolean {
    return token.startsWith(TOKEN_PREFIX);
}

export async function createAssistantToken(
    database: Database,
    userId: string,
    name: string,
): Promise<AssistantToken & { token: string }> {
    const token = `${TOKEN_PREFIX}${generateToken()}`;
    const rows = await database
        .insert(assistantTokens)
        .values({ userId, name, hash: computeSha256(token) })
        .returning();
    return { ...getOnlyRow(rows), token };
}

export function listAssistantTokens(database: Database, userId: string): Promise<AssistantToken[]> {
    return database
        .select()
        .from(assistantTokens)
        .where(and(eq(assistantTokens.userId, userId), not(assistantTokens.revoked)))
        .orderBy(desc(assistantTokens.createdAt));
}

export async function revokeAssistantToken(
    database: Database,
    userId: string,
    tokenId: string,
): Promise<void> {
    const rows = await database
        .update(assistantTokens)
        .set({ revoked: true })
        .where(and(eq(assistantTokens.userId, userId), eq(assistantTokens.id, tokenId)))
        .returning();
    requireRow(rows, 'assistant token', tokenId);
}

/** Returns the user id of a valid token, records its use and counts it against the rate limit. */
export async function authenticateAssistant(
    context: ServerContext,
    token: string,
): Promise<string | undefined> {
    const [assistantToken] = await context.database
        .update(assistantTokens)
        .set({ lastUsedAt: new Date() })
        .where(and(eq(assistantTokens.hash, computeSha256(token)), not(assistantTokens.revoked)))
        .returning();
    if (assistantToken) await consumeRateLimit(context, CALLS_PER_TOKEN, assistantToken.id);
    return assistantToken?.userId;
}
