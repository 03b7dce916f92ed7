import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { RowGroup } from '@/components/RowGroup';
import { Skeleton } from '@/components/states/Skeleton';

interface RowGroupSkeletonProps {
    rowCount?: number;
}

export function RowGroupSkeleton({ rowCount = 4 }: RowGroupSkeletonProps): ReactElement {
    return (
        <RowGroup>
            {Array.from({ length: rowCount }, (_, index) => (
                <Box
                    key={index}
                    flexDirection="row"
                    alignItems="center"
                    gap="m"
                    paddingHorizontal="l"
                    paddingVertical="m"
                >
                    <Skeleton width={36} height={36} />
                    <Box flex={1} gap="s">
                        <Skeleton width="60%" height={14} />
                        <Skeleton width="40%" height={10} />
                    </Box>
                </Box>
            ))}
        </RowGroup>
    );
}
