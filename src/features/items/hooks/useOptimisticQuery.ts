import { useMemo } from 'react';

import type { Operation } from '@/features/offline/operations';
import { useOperationStore, usePendingOperations } from '@/features/offline/stores/operationStore';

export interface OptimisticQuery<Data> {
    data: Data | undefined;
    error: Error | null;
    isFetching: boolean;
    refetch: () => Promise<unknown>;
}

/**
 * Applies the pending operations to the data of `query`. The query cache holds only what the server
 * has confirmed, so a refetch cannot revert a pending change. `applyOperations` must be stable.
 */
export function useOptimisticQuery<Data, Result>(
    { data: serverData, error, isFetching, refetch }: OptimisticQuery<Data>,
    applyOperations: (data: Data, operations: Operation[]) => Result,
): OptimisticQuery<Result> {
    const operations = usePendingOperations();
    const isLoadingOperations = useOperationStore((state) => state.storageStatus === 'loading');
    const data = useMemo(
        () => (serverData === undefined ? undefined : applyOperations(serverData, operations)),
        [serverData, operations, applyOperations],
    );

    // At start-up, restored data would show for a moment without its stored changes.
    if (isLoadingOperations) return { data: undefined, error: null, isFetching: true, refetch };
    return { data, error, isFetching, refetch };
}
