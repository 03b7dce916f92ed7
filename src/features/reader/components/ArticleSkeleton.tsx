import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Skeleton } from '@/components/states/Skeleton';

const LAST_LINE_WIDTHS = ['55%', '80%', '35%'] as const;

export function ArticleSkeleton(): ReactElement {
    return (
        <Box gap="xxl" paddingHorizontal="s" paddingTop="xl">
            <Box gap="m">
                <Skeleton height={12} width="28%" />
                <Skeleton height={24} width="92%" />
                <Skeleton height={24} width="64%" />
                <Skeleton height={12} width="44%" />
            </Box>
            {LAST_LINE_WIDTHS.map((lastLineWidth) => (
                <Box key={lastLineWidth} gap="l">
                    <Skeleton height={13} />
                    <Skeleton height={13} width="94%" />
                    <Skeleton height={13} width="98%" />
                    <Skeleton height={13} width={lastLineWidth} />
                </Box>
            ))}
        </Box>
    );
}
