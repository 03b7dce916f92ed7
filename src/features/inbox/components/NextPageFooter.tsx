import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Box } from '@/components/Box';
import { Notice } from '@/components/Notice';
import { ItemListSkeleton } from '@/features/inbox/components/ItemListSkeleton';
import type { ItemListQuery } from '@/features/items/hooks/itemListQueries';

interface NextPageFooterProps {
    query: Pick<ItemListQuery, 'isFetchNextPageError' | 'loadNextPage'>;
}

export function NextPageFooter({ query }: NextPageFooterProps): ReactElement {
    const { t } = useTranslation(['inbox', 'common']);
    const isOnline = useIsOnline();

    function renderStatus(): ReactElement {
        if (!isOnline) return <Notice icon={CloudOff} message={t('list.nextPageOffline')} />;
        if (!query.isFetchNextPageError) return <ItemListSkeleton rowCount={1} />;

        const retryAction = { label: t('common:actions.retry'), onPress: query.loadNextPage };
        return <Notice tone="error" message={t('list.nextPageFailed')} action={retryAction} />;
    }

    return <Box padding="l">{renderStatus()}</Box>;
}
