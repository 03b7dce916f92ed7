const POLL_INTERVAL_MS = 30 * 60_000;
/** Keeps a mistaken header from ending a feed's polls. */
const MAX_RETRY_DELAY_MS = 7 * 24 * 60 * 60_000;

/** `Retry-After` holds a number of seconds or an HTTP date. */
function parseRetryDelayMs(retryAfter: string): number {
    const delayMs = /^\d+$/.test(retryAfter)
        ? Number(retryAfter) * 1000
        : Date.parse(retryAfter) - Date.now();
    return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_DELAY_MS) : 0;
}

/**
 * Each feed is polled at a fixed offset into the interval, taken from its random id. That spreads
 * the polls evenly, also after an import or downtime.
 */
export function getNextPollTime(feedId: string, retryAfter?: string | null): Date {
    const earliestTime = Date.now() + parseRetryDelayMs(retryAfter ?? '0');
    const offsetMs = Number.parseInt(feedId.slice(0, 8), 16) % POLL_INTERVAL_MS;
    const elapsedMs = (earliestTime - offsetMs) % POLL_INTERVAL_MS;
    return new Date(earliestTime - elapsedMs + POLL_INTERVAL_MS);
}
