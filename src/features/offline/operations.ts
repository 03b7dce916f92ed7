import type { HighlightInput, Item, ItemChanges } from '@/api/generated/schema';

export interface SaveLinkOperation {
    type: 'saveLink';
    url: string;
    origin: 'link' | 'share';
    queue: boolean;
}

/** `item` is the item before the change, so that a list that has not loaded it can show it. */
export type ItemOperation =
    | { type: 'updateItem' | 'updateProgress'; item: Item; changes: ItemChanges }
    | { type: 'retryItem' | 'deleteItem'; item: Item };

/** A change that the user can make offline. Each is idempotent on the server. */
export type Operation =
    | SaveLinkOperation
    | ItemOperation
    | { type: 'reorderQueue'; itemIds: string[] }
    | { type: 'saveHighlight'; highlightId: string; highlight: HighlightInput }
    | { type: 'deleteHighlight'; highlightId: string; itemId: string };

export type StoredOperation = Operation & { id: string; createdAtMs: number };

export type PendingOperation = StoredOperation & {
    /** `retrying` has failed before and is due for another attempt. */
    status: 'waiting' | 'failed' | 'retrying';
    attemptCount: number;
};

export type PendingSave = PendingOperation & SaveLinkOperation;

/** Identifies what `operation` changes. Operations with one target are sent in order. */
export function getTargetKey(operation: Operation): string {
    if ('item' in operation) return operation.item.id;
    if ('highlightId' in operation) return operation.highlightId;
    return operation.type === 'saveLink' ? operation.url : operation.type;
}

/** Returns one operation with the effect of both, or null. Both must have the same target. */
export function coalesceOperations(previous: Operation, next: Operation): Operation | null {
    if (previous.type === 'updateProgress' && next.type === 'updateProgress') {
        return { ...next, item: previous.item, changes: { ...previous.changes, ...next.changes } };
    }
    if (previous.type === 'saveLink' && next.type === 'saveLink') {
        return { ...next, queue: previous.queue || next.queue };
    }
    return null;
}
