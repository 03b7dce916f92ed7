import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduleRun } from '@/api/generated/schema';
import { Row } from '@/components/Row';
import { formatRunTime } from '@/features/schedule/scheduleText';

interface LastRunRowProps {
    run: ScheduleRun;
    timeZone: string;
}

export function LastRunRow({
    run: { result, issue, ranAt },
    timeZone,
}: LastRunRowProps): ReactElement {
    const { t } = useTranslation('schedule');
    const navigation = useNavigation();

    return (
        <Row
            title={issue ? t('lastRun.issue', { number: issue.number }) : t(`lastRun.${result}`)}
            subtitle={t('lastRun.time', { runTime: formatRunTime(ranAt, timeZone) })}
            tile={History}
            onPress={issue ? () => navigation.navigate('IssueHistory') : undefined}
        />
    );
}
