import type { ReactElement } from 'react';

import type { SearchResult } from '@/api/generated/schema';
import { Text } from '@/components/Text';
import { useAppTheme } from '@/theme/theme';

export function SearchSnippet({ snippet }: Pick<SearchResult, 'snippet'>): ReactElement {
    const { colors } = useAppTheme();
    const matchStyle = { color: colors.accent, backgroundColor: colors.accentContainer };

    return (
        <Text variant="metadata" numberOfLines={3} marginBottom="xs">
            {snippet.map(({ text, isMatch }, index) => (
                <Text key={index} variant="metadata" style={isMatch && matchStyle}>
                    {text}
                </Text>
            ))}
        </Text>
    );
}
