import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { toneColors, type Tone } from '@/theme/theme';

interface StatusChipProps {
    label: string;
    tone?: Tone;
}

export function StatusChip({ label, tone = 'neutral' }: StatusChipProps): ReactElement {
    const { foreground, background } = toneColors[tone];

    return (
        <Box
            minHeight={22}
            justifyContent="center"
            paddingHorizontal="s"
            borderRadius="round"
            backgroundColor={background}
        >
            <Text variant="chipLabel" color={foreground}>
                {label}
            </Text>
        </Box>
    );
}
