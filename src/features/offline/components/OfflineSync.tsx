import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/features/auth/stores/sessionStore';
import { commitOperation } from '@/features/offline/commitOperation';
import { usePrefetch } from '@/features/offline/hooks/usePrefetch';
import { loadOperations } from '@/features/offline/operationQueue';
import { startOperationSync } from '@/features/offline/operationSync';
import { useServices } from '@/services/ServicesProvider';

/** Sends the account's pending operations and downloads articles for reading offline. */
export function OfflineSync(): null {
    const userId = useSession()?.userId;
    const queryClient = useQueryClient();
    const isRestoringQueries = useIsRestoring();
    const { fileCache } = useServices();

    useEffect(() => {
        if (userId) void loadOperations();
    }, [userId]);

    useEffect(() => {
        if (!userId || isRestoringQueries) return;
        return startOperationSync(userId, (operation, serverItems) =>
            commitOperation({ queryClient, fileCache }, operation, serverItems),
        );
    }, [userId, isRestoringQueries, queryClient, fileCache]);

    usePrefetch();

    return null;
}
