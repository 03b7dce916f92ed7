import type { ReactElement } from 'react';

import { Box } from '@/components/Box';

interface ProgressBarProps {
    accessibilityLabel: string;
    /** Clamped to the range from 0 to 1. */
    progress: number;
    height?: number;
}

export function ProgressBar({
    accessibilityLabel,
    progress,
    height = 4,
}: ProgressBarProps): ReactElement {
    const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

    return (
        <Box
            accessible
            role="progressbar"
            aria-label={accessibilityLabel}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            height={height}
            borderRadius="round"
            backgroundColor="track"
        >
            <Box
                width={`${percentage}%`}
                height={height}
                borderRadius="round"
                backgroundColor="accent"
            />
        </Box>
    );
}
