import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { RowGroup } from '@/components/RowGroup';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import type { ScheduleSectionProps } from '@/features/schedule/components/scheduleSectionProps';

const MIN_MINUTES = 10;
const MAX_MINUTES = 240;
const STEP_MINUTES = 5;

export function LengthSection({ draft, onEdit }: ScheduleSectionProps): ReactElement {
    const { t } = useTranslation('schedule');

    return (
        <RowGroup label={t('length.label')}>
            <Box padding="l" paddingBottom="xs">
                <Text variant="itemTitle">{t('length.value', { count: draft.maxMinutes })}</Text>
                <Slider
                    accessibilityLabel={t('length.slider')}
                    value={draft.maxMinutes}
                    minimumValue={MIN_MINUTES}
                    maximumValue={MAX_MINUTES}
                    step={STEP_MINUTES}
                    onChange={(maxMinutes) => onEdit({ maxMinutes })}
                    leading={
                        <Text aria-hidden variant="metadata">
                            {MIN_MINUTES}
                        </Text>
                    }
                    trailing={
                        <Text aria-hidden variant="metadata">
                            {MAX_MINUTES}
                        </Text>
                    }
                />
            </Box>
        </RowGroup>
    );
}
