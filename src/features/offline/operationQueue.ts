import { randomUUID } from 'expo-crypto';

import { getSession } from '@/features/auth/stores/sessionStore';
import {
    coalesceOperations,
    getTargetKey,
    type Operation,
    type PendingOperation,
    type StoredOperation,
} from '@/features/offline/operations';
import {
    deleteStoredOperation,
    readStoredOperations,
    SIGNED_OUT_OWNER_ID,
    transferSignedOutOperations,
    writeStoredOperation,
} from '@/features/offline/operationStorage';
import {
    getPendingOperations,
    updatePendingOperations,
    useOperationStore,
} from '@/features/offline/stores/operationStore';

function getOwnerId(): string {
    return getSession()?.userId ?? SIGNED_OUT_OWNER_ID;
}

function createStoredOperation(operation: Operation): StoredOperation {
    // createdAtMs orders the queue after a restart, so it increases even if the clock does not.
    const minCreatedAtMs = (getPendingOperations().at(-1)?.createdAtMs ?? 0) + 1;
    return { ...operation, id: randomUUID(), createdAtMs: Math.max(Date.now(), minCreatedAtMs) };
}

function addPendingOperations(storedOperations: StoredOperation[]): void {
    updatePendingOperations((operations) => {
        const knownIds = new Set(operations.map(({ id }) => id));
        const newOperations = storedOperations
            .filter(({ id }) => !knownIds.has(id))
            .map((stored): PendingOperation => ({ ...stored, status: 'waiting', attemptCount: 0 }));
        return [...operations, ...newOperations].sort(
            (first, second) => first.createdAtMs - second.createdAtMs,
        );
    });
}

function removePendingOperation(operationId: string): void {
    updatePendingOperations((operations) => operations.filter(({ id }) => id !== operationId));
}

/** Shows `operation` at once and resolves when it is stored. If storing fails, it is reverted. */
export async function enqueueOperation(operation: Operation): Promise<void> {
    const ownerId = getOwnerId();
    const previous = getPendingOperations().findLast(
        (pending) => getTargetKey(pending) === getTargetKey(operation),
    );
    const coalesced = previous && coalesceOperations(previous, operation);
    const stored = createStoredOperation(coalesced ?? operation);

    // The write starts first, so that it precedes the deletion that follows a successful request.
    const pendingWrite = writeStoredOperation(ownerId, stored);
    if (ownerId !== SIGNED_OUT_OWNER_ID) addPendingOperations([stored]);
    try {
        await pendingWrite;
    } catch (error) {
        removePendingOperation(stored.id);
        throw error;
    }

    if (coalesced) await removeOperation(previous.id, ownerId);
}

export async function removeOperation(operationId: string, ownerId = getOwnerId()): Promise<void> {
    removePendingOperation(operationId);
    await deleteStoredOperation(ownerId, operationId);
}

/** Loads the account's stored operations, and the links shared while signed out. */
export async function loadOperations(): Promise<void> {
    const userId = getOwnerId();
    useOperationStore.setState({ storageStatus: 'loading' });
    const storedQueue = await transferSignedOutOperations(userId)
        .then(() => readStoredOperations(userId))
        .catch(() => null);
    if (getOwnerId() !== userId) return;

    addPendingOperations(storedQueue?.operations ?? []);
    const isComplete = storedQueue?.unreadableIds.length === 0;
    useOperationStore.setState({ storageStatus: isComplete ? 'idle' : 'unreadable' });
}

export function retryFailedOperations(): void {
    updatePendingOperations((operations) =>
        operations.map((operation) =>
            operation.status === 'failed' ? { ...operation, status: 'retrying' } : operation,
        ),
    );
}

export async function discardUnreadableOperations(): Promise<void> {
    const userId = getOwnerId();
    const { unreadableIds } = await readStoredOperations(userId);
    await Promise.all(unreadableIds.map((id) => deleteStoredOperation(userId, id)));
    await loadOperations();
}
