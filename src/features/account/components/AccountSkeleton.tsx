import type { ReactElement } from 'react';

import { RowGroupSkeleton } from '@/components/states/RowGroupSkeleton';
import { Skeleton } from '@/components/states/Skeleton';

export function AccountSkeleton(): ReactElement {
    return (
        <>
            <Skeleton height={134} borderRadius="card" />
            <RowGroupSkeleton rowCount={3} />
            <RowGroupSkeleton rowCount={2} />
        </>
    );
}
