import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { useFittedCoverWidth } from '@/components/useFittedCoverWidth';
import { PreviewCover } from '@/features/issues/components/PreviewCover';
import { useIssuePreviewQuery } from '@/features/issues/hooks/issuePreviewQueries';
import { useScheduleQuery } from '@/features/schedule/hooks/scheduleQueries';
import { useIsSchedulePaused } from '@/features/schedule/hooks/useIsSchedulePaused';
import { hasSelectedFolder } from '@/features/schedule/scheduleDraft';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

const COVER_CONSTRAINTS = { reservedHeight: 470, minWidth: 64, maxWidth: 176 };
const MAX_MESSAGE_WIDTH = 288;

export function EmptyQueue(): ReactElement {
    const { t } = useTranslation('issues');
    const { data: preview } = useIssuePreviewQuery();
    const { data: schedule } = useScheduleQuery();
    const isSchedulePaused = useIsSchedulePaused();
    const coverWidth = useFittedCoverWidth(COVER_CONSTRAINTS);
    const isFilledBySchedule =
        schedule?.enabled && !isSchedulePaused && hasSelectedFolder(schedule);

    return (
        <Box flexGrow={1} alignItems="center" justifyContent="center" gap="xs">
            {preview && <PreviewCover preview={preview} width={coverWidth} />}
            <Text
                role="heading"
                variant="sheetTitle"
                textAlign="center"
                marginTop="m"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
                {t('queue.emptyTitle')}
            </Text>
            <Text color="onSurfaceVariant" textAlign="center" maxWidth={MAX_MESSAGE_WIDTH}>
                {t(isFilledBySchedule ? 'queue.emptyScheduledMessage' : 'queue.emptyMessage')}
            </Text>
        </Box>
    );
}
