import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function AccountScreen(): ReactElement {
    const { t } = useTranslation('account');

    return <TabScreen title={t('account.title')} />;
}
