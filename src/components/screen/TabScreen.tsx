import type { ReactElement, ReactNode } from 'react';

import { Box } from '@/components/Box';
import { FloatingAddButton } from '@/components/FloatingAddButton';
import type { LabeledAction } from '@/components/labeledAction';
import { Screen } from '@/components/screen/Screen';
import { ScreenBody } from '@/components/screen/ScreenBody';
import { useFloatingButtonInset, useTabBarInset } from '@/components/screen/screenInsets';
import { Text } from '@/components/Text';
import { LIMITED_FONT_SCALE, useAppTheme } from '@/theme/theme';

interface TabScreenProps {
    title: string;
    subtitle?: string;
    /** `IconButton`s at the end of the header. */
    actions?: ReactNode;
    /** Shows the floating add button. */
    addAction?: LabeledAction;
    /** Stays above the tab bar while the content scrolls. */
    footer?: ReactNode;
    children?: ReactNode;
}

export function TabScreen({
    title,
    subtitle,
    actions,
    addAction,
    footer,
    children,
}: TabScreenProps): ReactElement {
    const { spacing, textVariants } = useAppTheme();
    const tabBarInset = useTabBarInset();
    const floatingButtonInset = useFloatingButtonInset();

    return (
        <Screen>
            <Box
                flexDirection="row"
                alignItems="center"
                gap="s"
                paddingHorizontal="l"
                paddingBottom="m"
            >
                <Box flex={1}>
                    <Text
                        role="heading"
                        variant="screenTitle"
                        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                    >
                        {title}
                    </Text>
                    {/* The minimum height keeps the content still while the subtitle loads. */}
                    <Text
                        variant="metadata"
                        numberOfLines={2}
                        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                        minHeight={textVariants.metadata.lineHeight}
                    >
                        {subtitle}
                    </Text>
                </Box>
                {actions}
            </Box>
            <ScreenBody
                bottomInset={addAction ? floatingButtonInset : tabBarInset + spacing.l}
                footer={footer}
            >
                {children}
            </ScreenBody>
            {addAction && (
                <FloatingAddButton
                    accessibilityLabel={addAction.label}
                    onPress={addAction.onPress}
                />
            )}
        </Screen>
    );
}
