import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Skeleton } from '@/components/states/Skeleton';

const LAST_LINE_WIDTHS = ['70%', '40%'] as const;

export function HighlightListSkeleton(): ReactElement {
    return (
        <Box gap="s">
            <Box gap="s" paddingTop="m" paddingBottom="s">
                <Skeleton height={12} width="45%" />
                <Skeleton height={16} width="75%" />
            </Box>
            {LAST_LINE_WIDTHS.map((lastLineWidth) => (
                <Card key={lastLineWidth} gap="m" padding="l">
                    <Skeleton height={13} />
                    <Skeleton height={13} width="94%" />
                    <Skeleton height={13} width={lastLineWidth} />
                </Card>
            ))}
        </Box>
    );
}
