import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IssueCover } from '@/components/IssueCover';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIssuePreviewQuery } from '@/features/issues/hooks/issuePreviewQueries';
import { sumMinutes } from '@/features/issues/sumMinutes';
import { useQueueQuery } from '@/features/items/hooks/queueQueries';
import { useScheduleQuery } from '@/features/schedule/hooks/scheduleQueries';
import { useIsSchedulePaused } from '@/features/schedule/hooks/useIsSchedulePaused';
import { formatRunTime } from '@/features/schedule/scheduleText';
import { formatMinutes, joinMetadata } from '@/i18n/formatters';

const COVER_WIDTH = 40;

interface NextIssueCardProps {
    /** Hides the queue hint, since there is no article to swipe. */
    isListEmpty?: boolean;
}

/** Summarizes the next issue. An empty, unscheduled one shows only if it is the first, as a hint. */
export function NextIssueCard({ isListEmpty = false }: NextIssueCardProps): ReactElement | null {
    const { t } = useTranslation('issues');
    const navigation = useNavigation();
    const { data: preview } = useIssuePreviewQuery();
    const { data: queue } = useQueueQuery();
    const { data: schedule } = useScheduleQuery();
    const isSchedulePaused = useIsSchedulePaused();
    if (!preview || !queue || !schedule) return null;

    const nextRunAt = isSchedulePaused ? null : schedule.nextRunAt;
    const isUnstarted = queue.items.length === 0 && !nextRunAt;
    if (isUnstarted && (preview.number > 1 || isListEmpty)) return null;

    const { title } = preview;
    const { maxMinutes, timezone } = schedule;
    const minutes = sumMinutes(queue.items);
    const heading = nextRunAt
        ? t('nextIssue.scheduled', { title, runTime: formatRunTime(nextRunAt, timezone, 'short') })
        : t(isUnstarted ? 'nextIssue.unstarted' : 'nextIssue.unscheduled', { title });
    const queueSummary = joinMetadata([
        t('nextIssue.queuedCount', { count: queue.items.length }),
        nextRunAt
            ? t('nextIssue.minutes', { minutes, maxMinutes })
            : minutes > 0 && formatMinutes(minutes),
    ]);
    const details = isUnstarted ? t('nextIssue.queueHint') : queueSummary;

    return (
        <Touchable
            role="button"
            aria-label={joinMetadata([heading, details])}
            onPress={() => navigation.navigate('Tabs', { screen: 'Issue' })}
        >
            <Card flexDirection="row" alignItems="center" gap="m" padding="m">
                <IssueCover issueNumber={preview.number} width={COVER_WIDTH} />
                <Box flex={1} gap="xs">
                    <Box>
                        <Text variant="rowLabel">{heading}</Text>
                        <Text variant="metadata">{details}</Text>
                    </Box>
                    {nextRunAt ? (
                        <ProgressBar accessibilityLabel={details} progress={minutes / maxMinutes} />
                    ) : null}
                </Box>
                <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />
            </Card>
        </Touchable>
    );
}
