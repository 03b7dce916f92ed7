import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';

interface RowGroupProps {
    label?: string;
    /** Shown below the card. */
    footnote?: string;
    children: ReactNode;
}

/** A card with a divider between its direct children. */
export function RowGroup({ label, footnote, children }: RowGroupProps): ReactElement {
    const rows = Children.toArray(children).filter(isValidElement);

    return (
        <Box gap="s">
            {label ? <SectionLabel label={label} /> : null}
            <Card padding="none" overflow="hidden">
                {rows.map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Divider />}
                        {row}
                    </Fragment>
                ))}
            </Card>
            {footnote ? (
                <Text variant="metadata" paddingHorizontal="xs">
                    {footnote}
                </Text>
            ) : null}
        </Box>
    );
}
