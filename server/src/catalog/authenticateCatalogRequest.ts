import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import { toStorableText } from '../database/storableText.js';
import { ApiError } from '../http/apiError.js';
import { createRetryAfterHeader } from '../http/rateLimits.js';
import type { ServerContext } from '../serverContext.js';
import { MS_PER_MINUTE } from '../units.js';
import { hashPassword, type CatalogLogin } from './catalogCredentials.js';
import { catalogCredentials, type CatalogCredential } from './catalogTables.js';

const MAX_FAILED_LOGIN_COUNT = 10;
const LOCKOUT_MS = 15 * MS_PER_MINUTE;

/** E-reader keyboards capitalize and append spaces, and the app shows the password in groups. */
function readBasicLogin(request: Request): CatalogLogin {
    const encodedLogin = request.get('authorization')?.match(/^Basic +(\S+)$/i)?.[1] ?? '';
    const [username = '', password = ''] = toStorableText(
        Buffer.from(encodedLogin, 'base64').toString(),
    )
        .replace(/[\s-]/g, '')
        .toLowerCase()
        .split(':');
    return { username, password };
}

function enforceLockout({ lockedUntil }: CatalogCredential): void {
    const remainingMs = (lockedUntil?.getTime() ?? 0) - Date.now();
    if (remainingMs <= 0) return;
    throw new ApiError(
        'rate_limited',
        `The login is locked after ${MAX_FAILED_LOGIN_COUNT} failed attempts`,
        createRetryAfterHeader(remainingMs),
    );
}

function countFailedLogin(credential: CatalogCredential): Partial<CatalogCredential> {
    const failedLoginCount = credential.failedLoginCount + 1;
    return failedLoginCount < MAX_FAILED_LOGIN_COUNT
        ? { failedLoginCount }
        : { failedLoginCount: 0, lockedUntil: new Date(Date.now() + LOCKOUT_MS) };
}

/** Returns the user's id, or null. The row lock makes concurrent guesses count one by one. */
function verifyLogin(
    { config, database }: ServerContext,
    { username, password }: CatalogLogin,
): Promise<string | null> {
    const hasUsername = eq(catalogCredentials.username, username);
    return database.transaction(async (transaction) => {
        const [credential] = await transaction
            .select()
            .from(catalogCredentials)
            .where(hasUsername)
            .for('update');
        if (!credential) return null;
        enforceLockout(credential);

        const isValid = hashPassword(config, password) === credential.passwordHash;
        const changes = isValid
            ? { failedLoginCount: 0, lastUsedAt: new Date() }
            : countFailedLogin(credential);
        await transaction.update(catalogCredentials).set(changes).where(hasUsername);
        return isValid ? credential.userId : null;
    });
}

/** Checks the request's HTTP Basic login and returns the id of its user. */
export async function authenticateCatalogRequest(
    context: ServerContext,
    request: Request,
): Promise<string> {
    const userId = await verifyLogin(context, readBasicLogin(request));
    if (!userId) {
        throw new ApiError(
            'unauthorized',
            'The username or password is missing, wrong or revoked',
            { 'WWW-Authenticate': 'Basic realm="Inkfold"' },
        );
    }
    return userId;
}
