import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function ScheduleScreen(): ReactElement {
    const { t } = useTranslation('schedule');

    return <StackScreen title={t('schedule.title')} />;
}
