import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { CronTask } from '../jobs/jobDefinition.js';
import { computeSha256 } from '../security/secrets.js';
import type { ServerContext } from '../serverContext.js';
import { MS_PER_SECOND } from '../units.js';
import { ApiError, type ErrorCode } from './apiError.js';
import { rateLimits } from './rateLimitTables.js';

export interface RateLimit {
    /** Completes "The limit is 5 …", for example "sign-in codes per address". */
    name: string;
    maxCount: number;
    windowSeconds: number;
    errorCode: ErrorCode;
}

function createLimiter({ database }: ServerContext, limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
    });
}

export function createRetryAfterHeader(delayMs: number): Record<string, string> {
    return { 'Retry-After': String(Math.ceil(delayMs / MS_PER_SECOND)) };
}

/** Counts one use of `limit` by `subject`, across server processes, and throws above the limit. */
export async function consumeRateLimit(
    context: ServerContext,
    limit: RateLimit,
    subject: string,
): Promise<void> {
    try {
        await createLimiter(context, limit).consume(computeSha256(subject));
    } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
            limit.errorCode,
            `The limit is ${limit.maxCount} ${limit.name} in ${limit.windowSeconds} seconds`,
            createRetryAfterHeader(rejection.msBeforeNext),
        );
    }
}

/** Decrements the counter of `subject`, so that a request that failed in an outage is not counted. */
export async function refundRateLimit(
    context: ServerContext,
    limit: RateLimit,
    subject: string,
): Promise<void> {
    await createLimiter(context, limit).reward(computeSha256(subject));
}

export const deleteExpiredRateLimitsTask: CronTask = {
    name: 'deleteExpiredRateLimits',
    cronPattern: '0 * * * *',
    runTask: async ({ database }) => {
        await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    },
};
