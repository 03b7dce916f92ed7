import type { ReactElement, ReactNode } from 'react';

import { Box } from '@/components/Box';
import { BackButton } from '@/components/screen/BackButton';
import { Text } from '@/components/Text';
import { Fade } from '@/features/reader/components/Fade';
import { HEADER_HEIGHT } from '@/features/reader/controlSizes';
import { LIMITED_FONT_SCALE, sizes } from '@/theme/theme';

interface HeaderRowProps {
    caption?: string;
    /** An `IconButton` opposite the back button. */
    action?: ReactNode;
    hasButtons?: boolean;
}

export function HeaderRow({ caption, action, hasButtons = true }: HeaderRowProps): ReactElement {
    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="m"
            height={HEADER_HEIGHT}
            paddingHorizontal="l"
            paddingBottom="m"
        >
            <Fade isVisible={hasButtons}>
                <BackButton />
            </Fade>
            <Text
                variant="metadata"
                flex={1}
                textAlign="center"
                numberOfLines={1}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
                {caption}
            </Text>
            <Fade isVisible={hasButtons} style={{ width: sizes.touchTarget }}>
                {action}
            </Fade>
        </Box>
    );
}
