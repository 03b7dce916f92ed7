import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { LIMITED_FONT_SCALE, sizes } from '@/theme/theme';

interface PageIndicatorProps {
    pageIndex: number;
    pageCount: number;
    onTurnPage: (step: number) => void;
}

/** The page number. A screen reader's user adjusts it to turn pages. */
export function PageIndicator({
    pageIndex,
    pageCount,
    onTurnPage,
}: PageIndicatorProps): ReactElement {
    const { t } = useTranslation('reader');
    const label = t('issue.pageNumber', { pageNumber: pageIndex + 1, pageCount });

    return (
        <Box
            accessible
            // iOS has no trait for role="slider".
            accessibilityRole="adjustable"
            aria-label={t('issue.page')}
            aria-valuetext={label}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
                onTurnPage(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            minHeight={sizes.touchTarget}
            justifyContent="center"
            paddingHorizontal="m"
        >
            <Text variant="metadata" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                {label}
            </Text>
        </Box>
    );
}
