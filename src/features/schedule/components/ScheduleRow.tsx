import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useScheduleQuery } from '@/features/schedule/hooks/scheduleQueries';
import { useIsSchedulePaused } from '@/features/schedule/hooks/useIsSchedulePaused';
import { formatScheduleSummary } from '@/features/schedule/scheduleText';

export function ScheduleRow(): ReactElement {
    const { t } = useTranslation('schedule');
    const navigation = useNavigation();
    const { data: schedule } = useScheduleQuery();
    const isPaused = useIsSchedulePaused();

    return (
        <RowGroup>
            <Row
                title={t('schedule.title')}
                subtitle={
                    isPaused ? t('summary.paused') : schedule && formatScheduleSummary(schedule)
                }
                tile={CalendarClock}
                onPress={() => navigation.navigate('Schedule')}
            />
        </RowGroup>
    );
}
