import * as v from 'valibot';

import type { ErrorCode } from '@/api/generated/schema';

export const HTTP_STATUS = { unauthorized: 401, paymentRequired: 402, internalServerError: 500 };

const errorBodySchema = v.object({
    code: v.custom<ErrorCode>((code) => typeof code === 'string'),
});

/** The server answered with an error status. */
export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly status: number;
    /** Undefined when the body is not the API's, such as the error page of a proxy. */
    readonly code: ErrorCode | undefined;

    constructor(status: number, body: unknown) {
        const code = v.is(errorBodySchema, body) ? body.code : undefined;
        super(`Request failed with status=${status} code=${code}`);
        this.status = status;
        this.code = code;
    }
}

/** The server did not answer: there is no network, it is unreachable, or the request timed out. */
export class ConnectionError extends Error {
    override readonly name = 'ConnectionError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
    return error instanceof ApiError && error.code === code;
}

/** Returns true if repeating the same request may succeed. */
export function isTransientError(error: unknown): boolean {
    if (error instanceof ApiError) return error.status >= HTTP_STATUS.internalServerError;
    return error instanceof ConnectionError;
}
