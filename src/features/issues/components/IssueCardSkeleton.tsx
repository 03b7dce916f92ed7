import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Skeleton } from '@/components/states/Skeleton';

export function IssueCardSkeleton(): ReactElement {
    return (
        <Card flexDirection="row" gap="l">
            <Skeleton width={72} height={98} />
            <Box flex={1} gap="m" paddingTop="xs">
                <Skeleton width="40%" height={16} />
                <Skeleton width="85%" height={12} />
                <Skeleton width="55%" height={12} />
            </Box>
        </Card>
    );
}
