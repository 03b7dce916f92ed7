import { randomUUID } from 'node:crypto';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { ApiError } from '../http/apiError.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimits.js';
import type { ServerContext } from '../serverContext.js';
import { MS_PER_MINUTE } from '../units.js';
import { signInNonces } from './authTables.js';

const NONCE_LIFETIME_MS = 15 * MS_PER_MINUTE;

const NONCES_PER_CLIENT: RateLimit = {
    name: 'nonces per client address',
    maxCount: 100,
    windowSeconds: 3600,
    errorCode: 'rate_limited',
};

export async function createNonce(context: ServerContext, clientAddress: string): Promise<string> {
    await consumeRateLimit(context, NONCES_PER_CLIENT, clientAddress);

    const nonce = randomUUID();
    await context.database.delete(signInNonces).where(lte(signInNonces.expiresAt, new Date()));
    await context.database
        .insert(signInNonces)
        .values({ nonce, expiresAt: new Date(Date.now() + NONCE_LIFETIME_MS) });
    return nonce;
}

/** Accepts each nonce once, so that an identity token cannot be replayed. */
export async function consumeNonce(database: Database, nonce: string): Promise<void> {
    const { rowCount } = await database
        .delete(signInNonces)
        .where(and(eq(signInNonces.nonce, nonce), gt(signInNonces.expiresAt, new Date())));
    if (rowCount === 0) {
        throw new ApiError('invalid_identity_token', `nonce=${nonce} is unknown, expired or used`);
    }
}
