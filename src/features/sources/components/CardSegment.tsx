import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';

interface CardSegmentProps {
    isFirst: boolean;
    isLast: boolean;
    children: ReactNode;
}

/** One row's part of a `RowGroup` card, for a virtualized list, which cannot nest its cells. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
    const topRadius = isFirst ? 'card' : 'none';
    const bottomRadius = isLast ? 'card' : 'none';

    return (
        <Card
            padding="none"
            borderTopWidth={isFirst ? 1 : 0}
            // Equal heights prevent gaps, since FlashList can ignore a difference of one point.
            style={{ paddingTop: isFirst ? 0 : 1 }}
            borderTopLeftRadius={topRadius}
            borderTopRightRadius={topRadius}
            borderBottomLeftRadius={bottomRadius}
            borderBottomRightRadius={bottomRadius}
        >
            {children}
        </Card>
    );
}
