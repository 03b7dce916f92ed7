import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Skeleton } from '@/components/states/Skeleton';
import { THUMBNAIL_SIZE } from '@/features/items/components/ItemThumbnail';

interface ItemListSkeletonProps {
    rowCount?: number;
}

export function ItemListSkeleton({ rowCount = 5 }: ItemListSkeletonProps): ReactElement {
    return (
        <Box>
            {Array.from({ length: rowCount }, (_row, index) => (
                <Box
                    key={index}
                    flexDirection="row"
                    alignItems="center"
                    gap="l"
                    paddingVertical="l"
                >
                    <Box flex={1} gap="s">
                        <Skeleton height={12} width="45%" />
                        <Skeleton height={16} width="95%" />
                        <Skeleton height={16} width="65%" />
                        <Skeleton height={16} width="30%" />
                    </Box>
                    <Skeleton height={THUMBNAIL_SIZE} width={THUMBNAIL_SIZE} />
                </Box>
            ))}
        </Box>
    );
}
