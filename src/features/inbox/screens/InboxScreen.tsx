import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function InboxScreen(): ReactElement {
    const { t } = useTranslation('inbox');

    return <TabScreen title={t('inbox.title')} />;
}
