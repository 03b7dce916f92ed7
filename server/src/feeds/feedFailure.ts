import { FETCH_FAILURE_CAUSES, FetchError } from '../fetching/fetchError.js';
import { isResourceLimitError } from '../workers/processPool.js';

export const FEED_FAILURE_CAUSES = [
    ...FETCH_FAILURE_CAUSES,
    'gone',
    'invalid_url',
    'not_a_feed',
] as const;

export type FeedFailureCause = (typeof FEED_FAILURE_CAUSES)[number];

export interface FeedFailure {
    status: 'failed';
    cause: FeedFailureCause;
    isTransient?: boolean;
    /** The value of the response's `Retry-After` header. */
    retryAfter?: string | null;
    /** Set if the response is a web page. Its `url` is the one after redirects. */
    page?: { url: string; linkedFeedUrls: string[] };
}

/** Converts an error of the fetch or the parse that the feed caused, and rethrows any other. */
export function convertToFeedFailure(error: unknown): FeedFailure {
    if (isResourceLimitError(error)) return { status: 'failed', cause: 'too_large' };
    if (!(error instanceof FetchError)) throw error;
    return {
        status: 'failed',
        cause: error.response?.status === 410 ? 'gone' : error.failureCause,
        isTransient: error.isTransient,
        retryAfter: error.response?.retryAfter,
    };
}
