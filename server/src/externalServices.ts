import type { Logger } from 'pino';
import { ApiError, type ErrorCode } from './http/apiError.js';

export const EXTERNAL_SERVICE_TIMEOUT_MS = 10_000;

/** Returns the client of an optional configuration group, which is null if the group is unset. */
export function requireConfigured<Client>(client: Client | null, serviceName: string): Client {
    if (client === null) {
        throw new ApiError('not_configured', `${serviceName} is not configured on this server`);
    }
    return client;
}

/** Passes on an `ApiError`, which is a refusal of the input; reports any other as `errorCode`. */
export async function callExternalService<Result>(
    logger: Logger,
    errorCode: Extract<ErrorCode, `${string}_unavailable`>,
    sendRequest: () => Promise<Result>,
): Promise<Result> {
    try {
        return await sendRequest();
    } catch (error) {
        if (error instanceof ApiError) throw error;
        logger.error({ error, errorCode }, 'Request to an external service failed');
        throw new ApiError(errorCode, 'The external service failed or timed out; retry later');
    }
}
