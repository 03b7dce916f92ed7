import type { Item } from '@/api/generated/schema';

export const PROCESSING_POLL_INTERVAL_MS = 1_500;
const SENDING_POLL_INTERVAL_MS = 5_000;
export const IDLE_POLL_INTERVAL_MS = 20_000;

/** Returns the shortest interval that any of `items` needs. */
export function getPollIntervalMs(items: Item[] = []): number {
    if (items.some(({ status }) => status === 'processing')) return PROCESSING_POLL_INTERVAL_MS;
    if (items.some(({ reservedIssueId }) => reservedIssueId)) return SENDING_POLL_INTERVAL_MS;
    return IDLE_POLL_INTERVAL_MS;
}
