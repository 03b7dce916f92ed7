import type { ReactElement } from 'react';

import { Box, type BoxProps } from '@/components/Box';

export function Card(props: BoxProps): ReactElement {
    return (
        <Box
            padding="l"
            borderRadius="card"
            borderWidth={1}
            borderColor="outline"
            backgroundColor="surface"
            {...props}
        />
    );
}
