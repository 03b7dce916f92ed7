import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { FieldError } from '@/components/FieldError';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { getTimeZoneCity } from '@/features/account/timeZones';
import type { ScheduleSectionProps } from '@/features/schedule/components/scheduleSectionProps';
import { WeekdayPicker } from '@/features/schedule/components/WeekdayPicker';
import { isWeekdayMissing } from '@/features/schedule/scheduleDraft';
import { useServices } from '@/services/ServicesProvider';

export function WhenSection({ savedSchedule, draft, onEdit }: ScheduleSectionProps): ReactElement {
    const { t } = useTranslation('schedule');
    const { TimePicker } = useServices();

    return (
        <RowGroup label={t('when.label')}>
            <Box gap="s" paddingHorizontal="s" paddingVertical="m">
                <WeekdayPicker
                    weekdays={draft.weekdays}
                    onChange={(weekdays) => onEdit({ weekdays })}
                />
                {isWeekdayMissing(draft) && (
                    <Box paddingHorizontal="s">
                        <FieldError message={t('when.weekdayRequired')} />
                    </Box>
                )}
            </Box>
            <Row
                title={t('when.time')}
                subtitle={t('when.timeZone', { city: getTimeZoneCity(savedSchedule.timezone) })}
                control={
                    <Box marginRight="xs">
                        <TimePicker
                            accessibilityLabel={t('when.time')}
                            time={draft.time}
                            onChange={(time) => onEdit({ time })}
                        />
                    </Box>
                }
            />
        </RowGroup>
    );
}
