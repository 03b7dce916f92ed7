import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement, type ReactNode } from 'react';

import { createQueryClient } from '@/api/queryClient';
import { createPersistOptions } from '@/api/queryPersistence';
import type { Session } from '@/features/auth/stores/sessionStore';

interface AccountQueryProviderProps {
    /** Null while signed out. Read once: use its token as the element's `key` too. */
    session: Session | null;
    children: ReactNode;
}

/** Provides a query client that holds, restores and persists the data of one account. */
export function AccountQueryProvider({
    session,
    children,
}: AccountQueryProviderProps): ReactElement {
    const [queryClient] = useState(createQueryClient);
    const [persistOptions] = useState(() => createPersistOptions(session));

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
