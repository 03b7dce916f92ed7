import { randomInt } from 'node:crypto';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { ApiError } from '../http/apiError.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../http/rateLimits.js';
import { computeHmac } from '../security/secrets.js';
import type { ServerContext } from '../serverContext.js';
import { MS_PER_MINUTE } from '../units.js';
import { signInCodes } from './authTables.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const CODES_PER_EMAIL: RateLimit = {
    name: 'codes per e-mail address',
    maxCount: 5,
    windowSeconds: 3600,
    errorCode: 'too_many_codes',
};
const CODES_PER_CLIENT: RateLimit = {
    name: 'codes per client address',
    maxCount: 100,
    windowSeconds: 3600,
    errorCode: 'too_many_codes',
};

function hashCode(context: ServerContext, email: string, code: string): string {
    return computeHmac(`${email}:${code}`, context.config.encryptionKey);
}

async function mailCode(context: ServerContext, email: string, code: string): Promise<void> {
    const { config, logger, mailTransport } = context;
    try {
        await mailTransport.sendMail({
            from: { name: 'Inkfold', address: `sign-in@${config.mailDomain}` },
            to: email,
            subject: `${code} is your Inkfold code`,
            text: `Enter ${code} in the Inkfold app to sign in. The code works for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this message.`,
        });
    } catch (error) {
        logger.error({ error }, 'Sending a sign-in code failed');
        await refundRateLimit(context, CODES_PER_EMAIL, email);
        throw new ApiError('mail_unavailable', 'The mail relay did not accept the sign-in code');
    }
}

export async function sendSignInCode(
    context: ServerContext,
    email: string,
    clientAddress: string,
): Promise<void> {
    await consumeRateLimit(context, CODES_PER_CLIENT, clientAddress);
    await consumeRateLimit(context, CODES_PER_EMAIL, email);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    // Mailing comes first, so that a failure leaves the previous code and its attempts unchanged.
    await mailCode(context, email, code);

    const values = {
        codeHash: hashCode(context, email, code),
        attemptCount: 0,
        expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MS_PER_MINUTE),
    };
    await context.database.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date()));
    await context.database
        .insert(signInCodes)
        .values({ email, ...values })
        .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/** Throws unless `code` is the current code of `email`, which then becomes invalid. */
export async function consumeSignInCode(
    context: ServerContext,
    email: string,
    code: string,
): Promise<void> {
    // Counting before comparing keeps concurrent guesses within the limit.
    const [signInCode] = await context.database
        .update(signInCodes)
        .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
        .where(and(eq(signInCodes.email, email), gt(signInCodes.expiresAt, new Date())))
        .returning();
    if (!signInCode) throw new ApiError('expired_code', 'The code has expired or was already used');
    if (signInCode.attemptCount > MAX_ATTEMPT_COUNT) {
        throw new ApiError(
            'too_many_code_attempts',
            `The limit is ${MAX_ATTEMPT_COUNT} attempts per code`,
        );
    }

    const { rowCount } = await context.database
        .delete(signInCodes)
        .where(
            and(
                eq(signInCodes.email, email),
                eq(signInCodes.codeHash, hashCode(context, email, code)),
            ),
        );
    if (rowCount === 0) throw new ApiError('invalid_code', 'The code is incorrect');
}
