import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { QueryFallback, type QueryStatus } from '@/components/states/QueryFallback';
import { RowGroupSkeleton } from '@/components/states/RowGroupSkeleton';

interface ProductsFallbackProps {
    query: QueryStatus;
}

/** Shows why the store's prices are missing. */
export function ProductsFallback({ query }: ProductsFallbackProps): ReactElement {
    const { t } = useTranslation(['billing', 'common']);

    if (!query.error) {
        return <QueryFallback query={query} skeleton={<RowGroupSkeleton rowCount={2} />} />;
    }

    return (
        <Notice
            tone="error"
            icon={CircleAlert}
            message={t('paywall.plansUnavailable')}
            action={{ label: t('common:actions.retry'), onPress: query.refetch }}
        />
    );
}
