import { retryFailedOperations } from '@/features/offline/operationQueue';
import type { Operation } from '@/features/offline/operations';
import {
    getPendingOperations,
    waitForPendingOperations,
} from '@/features/offline/stores/operationStore';

/** The server's queue differs from the one on screen, so a build would hold the wrong items. */
export class UnsyncedQueueError extends Error {
    override readonly name = 'UnsyncedQueueError';

    constructor(operationCount: number) {
        super(`The server has not confirmed operationCount=${operationCount} queue changes`);
    }
}

function isQueueChange(operation: Operation): boolean {
    if (operation.type === 'reorderQueue') return true;
    if (operation.type === 'deleteItem') return operation.item.state === 'queued';
    if (operation.type !== 'updateItem' || !operation.changes.state) return false;
    return operation.item.state === 'queued' || operation.changes.state === 'queued';
}

/** Resolves once the server has every queue change, or rejects with `UnsyncedQueueError`. */
export async function waitForQueueSync(): Promise<void> {
    await waitForPendingOperations();

    const operationCount = getPendingOperations().filter(isQueueChange).length;
    if (operationCount === 0) return;

    retryFailedOperations();
    throw new UnsyncedQueueError(operationCount);
}
