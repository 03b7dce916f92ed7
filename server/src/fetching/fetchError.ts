export const FETCH_FAILURE_CAUSES = [
    'not_found',
    'unknown_host',
    'blocked',
    'private_address',
    'timed_out',
    'unreachable',
    'too_large',
    'too_many_redirects',
] as const;

export type FetchFailureCause = (typeof FETCH_FAILURE_CAUSES)[number];

export class FetchError extends Error {
    constructor(
        readonly failureCause: FetchFailureCause,
        message: string,
        /** Set if the server answered with an error status. */
        readonly response?: { status: number; retryAfter: string | null },
    ) {
        super(message);
    }

    /** Whether the same request may succeed later. */
    get isTransient(): boolean {
        return this.failureCause === 'timed_out' || this.failureCause === 'unreachable';
    }
}

export function classifyErrorStatus(status: number): FetchFailureCause {
    if (status === 404 || status === 410) return 'not_found';
    if (status === 408 || status === 429 || status >= 500) return 'unreachable';
    return 'blocked';
}

/** Converts a rejection of `fetch`, which wraps the connection's error as its `cause`. */
export function convertToFetchError(error: Error, url: string): FetchError {
    const rootError: NodeJS.ErrnoException = error.cause instanceof Error ? error.cause : error;
    if (rootError instanceof FetchError) return rootError;

    const message = `Request failed for url=${url}: ${rootError.message}`;
    if (rootError.name === 'TimeoutError' || rootError.code === 'UND_ERR_CONNECT_TIMEOUT') {
        return new FetchError('timed_out', message);
    }
    return new FetchError(rootError.code === 'ENOTFOUND' ? 'unknown_host' : 'unreachable', message);
}
