import { MutationCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';
import { showToast } from '@/components/toast/showToast';

declare module '@tanstack/react-query' {
    interface Register {
        /** `isPersisted: false` keeps a query, such as an article body, out of AsyncStorage. */
        queryMeta: { isPersisted?: boolean };
        /** `isErrorHandled: true` disables the error toast, for a form with inline errors. */
        mutationMeta: { isErrorHandled?: boolean };
    }
}

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: {
                staleTime: STALE_TIME_MS,
                // Garbage collection would also remove a query from the offline cache.
                gcTime: Infinity,
                retry: (retryCount, error) =>
                    retryCount < MAX_RETRY_COUNT && isTransientError(error),
            },
            // An offline mutation fails at once instead of running at some later time.
            mutations: { networkMode: 'always' },
        },
        mutationCache: new MutationCache({
            onError: (error, _variables, _context, mutation) => {
                if (!mutation.meta?.isErrorHandled) showErrorToast(error);
            },
        }),
    });
}

function showErrorToast(error: Error): void {
    const hasOpenedPaywall = hasErrorCode(error, 'subscription_required');
    if (!hasOpenedPaywall) showToast({ message: getErrorMessage(error), tone: 'error' });
}
