import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function WelcomeScreen(): ReactElement {
    const { t } = useTranslation('auth');

    return <TabScreen title={t('welcome.title')} />;
}
