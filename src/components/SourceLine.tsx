import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';

interface SourceLineProps {
    source: string;
    /** Stays whole when a long `source` is truncated. */
    suffix: string;
}

export function SourceLine({ source, suffix }: SourceLineProps): ReactElement {
    return (
        <Box flexDirection="row">
            <Text variant="metadata" flexShrink={1} numberOfLines={1}>
                {source}
            </Text>
            <Text variant="metadata" flexShrink={0}>{` · ${suffix}`}</Text>
        </Box>
    );
}
