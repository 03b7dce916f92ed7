import type { ReactElement, ReactNode } from 'react';

import { Box } from '@/components/Box';
import { BackButton } from '@/components/screen/BackButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenBody } from '@/components/screen/ScreenBody';
import { useScreenInsets } from '@/components/screen/screenInsets';
import { Text } from '@/components/Text';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

interface StackScreenProps {
    title: string;
    /** `IconButton`s at the end of the header. */
    actions?: ReactNode;
    /** Stays above the keyboard and the home indicator while the content scrolls. */
    footer?: ReactNode;
    children?: ReactNode;
}

export function StackScreen({ title, actions, footer, children }: StackScreenProps): ReactElement {
    const { bottom } = useScreenInsets();

    return (
        <Screen>
            <Box
                flexDirection="row"
                alignItems="center"
                gap="s"
                paddingHorizontal="l"
                paddingBottom="m"
            >
                <BackButton />
                <Text
                    role="heading"
                    variant="sheetTitle"
                    flex={1}
                    marginLeft="xs"
                    numberOfLines={2}
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                    {title}
                </Text>
                {actions}
            </Box>
            <ScreenBody bottomInset={bottom} footer={footer}>
                {children}
            </ScreenBody>
        </Screen>
    );
}
