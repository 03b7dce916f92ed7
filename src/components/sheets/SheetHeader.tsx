import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

export interface SheetHeaderProps {
    title: string;
    subtitle?: string;
}

export function SheetHeader({ title, subtitle }: SheetHeaderProps): ReactElement {
    // A screen reader first focuses the backdrop, which does not name the sheet.
    useAnnouncement(title);

    return (
        <Box gap="xs" padding="l" paddingTop="s">
            <Box
                alignSelf="center"
                width={40}
                height={5}
                marginBottom="m"
                borderRadius="round"
                backgroundColor="track"
            />
            <Text
                role="heading"
                variant="sheetTitle"
                numberOfLines={3}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
                {title}
            </Text>
            {subtitle ? (
                <Text
                    variant="metadata"
                    numberOfLines={3}
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                    {subtitle}
                </Text>
            ) : null}
        </Box>
    );
}
