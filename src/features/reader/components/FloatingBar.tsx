import { ThemeProvider } from '@shopify/restyle';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/Box';
import { useScreenInsets } from '@/components/screen/screenInsets';
import { Fade } from '@/features/reader/components/Fade';
import { FLOATING_BAR_HEIGHT } from '@/features/reader/controlSizes';
import { lightTheme, shadows } from '@/theme/theme';

const MAX_WIDTH = 336;

interface FloatingBarProps {
    isVisible: boolean;
    /** `BarButton`s. */
    children: ReactNode;
}

export function FloatingBar({ isVisible, children }: FloatingBarProps): ReactElement {
    const { bottom } = useScreenInsets();

    return (
        <Fade
            isVisible={isVisible}
            style={{
                position: 'absolute',
                bottom,
                alignSelf: 'center',
                width: '94%',
                maxWidth: MAX_WIDTH,
            }}
        >
            {/* The bar is dark in both themes: a light one would glare over a dark page. */}
            <ThemeProvider theme={lightTheme}>
                <Box
                    role="toolbar"
                    flexDirection="row"
                    alignItems="center"
                    justifyContent="space-around"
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
