import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Switch } from '@/components/Switch';
import { useDevicesQuery } from '@/features/devices/hooks/deviceQueries';
import { LastRunRow } from '@/features/schedule/components/LastRunRow';
import type { ScheduleSectionProps } from '@/features/schedule/components/scheduleSectionProps';
import { useIsSchedulePaused } from '@/features/schedule/hooks/useIsSchedulePaused';
import { hasChanges } from '@/features/schedule/scheduleDraft';
import { formatRunTime } from '@/features/schedule/scheduleText';
import { openPaywall } from '@/navigation/navigationRef';

export function StatusSection({
    savedSchedule,
    draft,
    onEdit,
}: ScheduleSectionProps): ReactElement {
    const { t } = useTranslation('schedule');
    const navigation = useNavigation();
    const isPaused = useIsSchedulePaused();
    const hasNoDevice = useDevicesQuery().data?.devices.length === 0;
    const { nextRunAt, lastRun, timezone } = savedSchedule;
    const { enabled, weekdays, time } = draft;

    function describeNextRun(): string {
        if (!enabled) return t('status.off');
        if (isPaused) return t('status.paused');
        if (!nextRunAt || hasChanges(savedSchedule, { weekdays, time })) return t('status.unsaved');
        return t('status.nextRun', { runTime: formatRunTime(nextRunAt, timezone) });
    }

    return (
        <Box gap="s">
            <RowGroup>
                <Row
                    title={t('status.label')}
                    subtitle={describeNextRun()}
                    tile={CalendarClock}
                    control={
                        <Switch
                            accessibilityLabel={t('status.label')}
                            isOn={enabled}
                            onChange={(isOn) => onEdit({ enabled: isOn })}
                        />
                    }
                />
                {lastRun && <LastRunRow run={lastRun} timeZone={timezone} />}
            </RowGroup>
            {isPaused && (
                <Notice
                    tone="error"
                    message={t('status.planEnded')}
                    action={{ label: t('status.renew'), onPress: openPaywall }}
                />
            )}
            {hasNoDevice && (
                <Notice
                    message={t('status.noDevice')}
                    action={{
                        label: t('status.linkDevice'),
                        onPress: () => navigation.navigate('Devices'),
                    }}
                />
            )}
        </Box>
    );
}
