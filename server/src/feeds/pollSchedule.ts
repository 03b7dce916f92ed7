import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '../units.js';

const POLL_INTERVAL_MS = 30 * MS_PER_MINUTE;
/** Keeps a mistaken header from ending a feed's polls. */
const MAX_RETRY_DELAY_MS = 7 * MS_PER_DAY;

/** `Retry-After` holds a number of seconds or an HTTP date. */
function parseRetryDelayMs(retryAfter: string): number {
    const delayMs = /^\d+$/.test(retryAfter)
        ? Number(retryAfter) * MS_PER_SECOND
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
