import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/Box';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { useAppTheme } from '@/theme/theme';

const ContentInsetContext = createContext(0);

interface ScreenBodyProps {
    /** The distance from the bottom edge that the footer, or else the content, keeps clear. */
    bottomInset: number;
    footer?: ReactNode;
    children?: ReactNode;
}

/** Everything below the header of a `TabScreen` or a `StackScreen`. */
export function ScreenBody({ bottomInset, footer, children }: ScreenBodyProps): ReactElement {
    const { colors, spacing } = useAppTheme();

    return (
        <ContentInsetContext value={footer ? spacing.l : bottomInset}>
            <OfflineBanner />
            <Box flex={1}>{children}</Box>
            {footer ? (
                <Box
                    gap="s"
                    paddingHorizontal="l"
                    paddingTop="s"
                    style={{ paddingBottom: bottomInset }}
                >
                    {/* The content fades out above the footer instead of ending at a hard edge. */}
                    <LinearGradient
                        colors={[colors.transparentBackground, colors.background]}
                        style={[styles.fade, { top: -spacing.l, height: spacing.l }]}
                    />
                    {footer}
                </Box>
            ) : null}
        </ContentInsetContext>
    );
}

/** Returns the bottom padding for a list inside a `TabScreen` or a `StackScreen`. */
export function useContentBottomInset(): number {
    return use(ContentInsetContext);
}

const styles = StyleSheet.create({
    fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
