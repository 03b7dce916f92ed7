import { ThemeProvider } from '@shopify/restyle';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/Box';
import { useScreenInsets } from '@/components/screen/screenInsets';
import { Fade } from '@/features/reader/components/Fade';
import { FLOATING_BAR_HEIGHT } from '@/features/reader/controlSizes';
import { lightTheme, shadows, useAppTheme } from '@/theme/theme';

const MAX_WIDTH = 336;

interface FloatingBarProps {
    isVisible: boolean;
    /** `BarButton`s. */
    children: ReactNode;
}

export function FloatingBar({ isVisible, children }: FloatingBarProps): ReactElement {
    const { bottom } = useScreenInsets();
    const { colors, spacing } = useAppTheme();

    return (
        <Fade
            isVisible={isVisible}
            style={{ position: 'absolute', left: 0, right: 0, bottom: 0, paddingBottom: bottom }}
        >
            <LinearGradient
                colors={[colors.transparentBackground, colors.background]}
                locations={[0, 0.28]}
                style={[StyleSheet.absoluteFill, { top: -spacing.xxl, pointerEvents: 'none' }]}
            />
            {/* The bar is dark in both themes: a light one would be too bright over a dark page. */}
            <ThemeProvider theme={lightTheme}>
                <Box
                    role="toolbar"
                    flexDirection="row"
                    alignItems="center"
                    justifyContent="space-around"
                    alignSelf="center"
                    width="94%"
                    maxWidth={MAX_WIDTH}
                    height={FLOATING_BAR_HEIGHT}
                    paddingHorizontal="s"
                    borderRadius="round"
                    borderWidth={StyleSheet.hairlineWidth}
                    borderColor="onSurfaceVariant"
                    backgroundColor="inverseSurface"
                    style={{ boxShadow: shadows.floating }}
                >
                    {children}
                </Box>
            </ThemeProvider>
        </Fade>
    );
}
