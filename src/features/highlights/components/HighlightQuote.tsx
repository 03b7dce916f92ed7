import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { fontFamilies } from '@/theme/fonts';

interface HighlightQuoteProps {
    text: string;
    maxLineCount: number;
}

export function HighlightQuote({ text, maxLineCount }: HighlightQuoteProps): ReactElement {
    return (
        <Box paddingLeft="m" borderLeftWidth={2} borderColor="accent">
            <Text
                fontFamily={fontFamilies.serif}
                fontSize={16}
                lineHeight={24}
                numberOfLines={maxLineCount}
            >
                {text.replace(/\n+/g, '\n')}
            </Text>
        </Box>
    );
}
