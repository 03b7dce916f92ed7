import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { EmptyState } from '@/components/states/EmptyState';
import { ErrorState } from '@/components/states/ErrorState';
import { LoadingState } from '@/components/states/LoadingState';
import { RowGroupSkeleton } from '@/components/states/RowGroupSkeleton';

export interface QueryStatus {
    error: unknown;
    isFetching: boolean;
    refetch: () => unknown;
}

interface QueryFallbackProps {
    query: QueryStatus;
    skeleton?: ReactNode;
}

/** Shows why `query` has no data: it is offline, failed or loading. */
export function QueryFallback({
    query,
    skeleton = <RowGroupSkeleton />,
}: QueryFallbackProps): ReactElement {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const queryClient = useQueryClient();

    // refetch() joins the request in flight while a query has no data; a reset starts a new one.
    function restartPendingQueries(): void {
        void queryClient.resetQueries({
            type: 'active',
            predicate: ({ state }) => state.status === 'pending',
        });
    }

    if (!isOnline && !query.isFetching) {
        return (
            <EmptyState
                icon={CloudOff}
                tone="neutral"
                title={t('offline.title')}
                message={t('offline.message')}
            />
        );
    }
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;

    return <LoadingState skeleton={skeleton} onRetry={restartPendingQueries} />;
}
