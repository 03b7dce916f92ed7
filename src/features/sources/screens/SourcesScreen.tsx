import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function SourcesScreen(): ReactElement {
    const { t } = useTranslation('sources');

    return <TabScreen title={t('sources.title')} />;
}
