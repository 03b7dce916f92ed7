import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function TimeZoneScreen(): ReactElement {
    const { t } = useTranslation('account');

    return <StackScreen title={t('timeZone.title')} />;
}
