import { onlineManager } from '@tanstack/react-query';

import { ConnectionError } from '@/api/errors';
import type { Item } from '@/api/generated/schema';
import { getSession } from '@/features/auth/stores/sessionStore';
import { removeOperation, retryFailedOperations } from '@/features/offline/operationQueue';
import { getTargetKey, type Operation, type PendingOperation } from '@/features/offline/operations';
import { sendOperation } from '@/features/offline/sendOperation';
import {
    updatePendingOperations,
    useOperationStore,
} from '@/features/offline/stores/operationStore';

export const RETRY_DELAY_MS = 30_000;
/** After this many attempts without a response, an operation fails and stops blocking others. */
const MAX_UNANSWERED_ATTEMPT_COUNT = 3;

/** Stores the server's response. The operation stays applied on screen until this resolves. */
type CommitResult = (operation: Operation, serverItems: Item[]) => Promise<void>;

/** Sends the operations of `userId` one at a time while online. Returns a stop function. */
export function startOperationSync(userId: string, commitResult: CommitResult): () => void {
    let isStopped = false;
    let isSending = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendNextOperation(): Promise<void> {
        const operation = !isStopped && !isSending && findNextOperation(userId);
        if (!operation) return;

        isSending = true;
        try {
            await commitResult(operation, await sendOperation(operation));
            await removeOperation(operation.id, userId);
        } catch (error) {
            recordFailure(operation, error);
            clearTimeout(retryTimer);
            if (!isStopped) retryTimer = setTimeout(retryFailedOperations, RETRY_DELAY_MS);
        }
        isSending = false;
        void sendNextOperation();
    }

    const unsubscribeFromStore = useOperationStore.subscribe(sendNextOperation);
    const unsubscribeFromNetwork = onlineManager.subscribe(sendNextOperation);
    void sendNextOperation();

    return () => {
        isStopped = true;
        clearTimeout(retryTimer);
        unsubscribeFromStore();
        unsubscribeFromNetwork();
    };
}

function findNextOperation(userId: string): PendingOperation | undefined {
    const { operations, storageStatus } = useOperationStore.getState();
    const isSignedIn = getSession()?.userId === userId;
    if (!isSignedIn || storageStatus === 'loading' || !onlineManager.isOnline()) return undefined;

    const failedOperations = operations.filter(({ status }) => status === 'failed');
    const blockedTargetKeys = new Set(failedOperations.map(getTargetKey));
    return operations.find((operation) => !blockedTargetKeys.has(getTargetKey(operation)));
}

function recordFailure(operation: PendingOperation, error: unknown): void {
    const attemptCount = operation.attemptCount + 1;
    const isOffline =
        error instanceof ConnectionError && attemptCount < MAX_UNANSWERED_ATTEMPT_COUNT;
    const status = isOffline ? operation.status : 'failed';

    updatePendingOperations((operations) =>
        operations.map((pending) =>
            pending.id === operation.id ? { ...pending, attemptCount, status } : pending,
        ),
    );
}
