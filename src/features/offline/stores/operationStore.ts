import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { onSessionEnd } from '@/features/auth/stores/sessionStore';
import type { PendingOperation } from '@/features/offline/operations';

const DEFAULT_WAIT_TIMEOUT_MS = 10_000;

interface OperationState {
    /** The signed-in account's unconfirmed operations, oldest first. */
    operations: PendingOperation[];
    /** `unreadable`: storage may hold operations that are missing from `operations`. */
    storageStatus: 'idle' | 'loading' | 'unreadable';
}

export const useOperationStore = create<OperationState>(() => ({
    operations: [],
    storageStatus: 'idle',
}));

// The stored operations remain, and are loaded when the same account signs in again.
onSessionEnd(() => useOperationStore.setState(useOperationStore.getInitialState()));

export function getPendingOperations(): PendingOperation[] {
    return useOperationStore.getState().operations;
}

export function updatePendingOperations(
    transformOperations: (operations: PendingOperation[]) => PendingOperation[],
): void {
    useOperationStore.setState(({ operations }) => ({
        operations: transformOperations(operations),
    }));
}

export function usePendingOperations(): PendingOperation[] {
    return useOperationStore((state) => state.operations);
}

export function usePendingSaveCount(): number {
    return useOperationStore(
        ({ operations }) => operations.filter(({ type }) => type === 'saveLink').length,
    );
}

/** Resolves once every operation has been sent or has failed, when offline, or after `timeoutMs`. */
export function waitForPendingOperations(timeoutMs = DEFAULT_WAIT_TIMEOUT_MS): Promise<void> {
    return new Promise((resolve) => {
        const timer = setTimeout(stopWaiting, timeoutMs);
        const unsubscribe = useOperationStore.subscribe(checkOperations);
        checkOperations();

        function checkOperations(): void {
            const isWaiting = getPendingOperations().some(({ status }) => status === 'waiting');
            if (!isWaiting || !onlineManager.isOnline()) stopWaiting();
        }

        function stopWaiting(): void {
            clearTimeout(timer);
            unsubscribe();
            resolve();
        }
    });
}
