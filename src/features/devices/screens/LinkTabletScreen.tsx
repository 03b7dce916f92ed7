import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function LinkTabletScreen(): ReactElement {
    const { t } = useTranslation('devices');

    return <StackScreen title={t('linkTablet.title')} />;
}
