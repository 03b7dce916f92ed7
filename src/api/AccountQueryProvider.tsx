import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement, type ReactNode } from 'react';

import { createQueryClient } from '@/api/queryClient';
import { createPersistOptions } from '@/api/queryPersistence';

interface AccountQueryProviderProps {
    /** Undefined while signed out. Read once: use it as the element's `key` too. */
    userId: string | undefined;
    children: ReactNode;
}

/** Provides a query client that holds, restores and persists the data of one account. */
export function AccountQueryProvider({
    userId,
    children,
}: AccountQueryProviderProps): ReactElement {
    const [queryClient] = useState(createQueryClient);
    const [persistOptions] = useState(() => createPersistOptions(userId));

    // Writes are throttled, so restored data can lack the last changes before the app closed.
    function refreshRestoredQueries(): void {
        void queryClient.invalidateQueries();
    }

    return (
        <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            onSuccess={refreshRestoredQueries}
        >
            {children}
        </PersistQueryClientProvider>
    );
}
