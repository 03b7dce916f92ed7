import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/Box';
import { useScreenInsets } from '@/components/screen/screenInsets';
import { contentColumnProps, useAppTheme } from '@/theme/theme';

/** A screen without a header: the background, the top inset and keyboard avoidance. */
export function Screen({ children }: PropsWithChildren): ReactElement {
    const { colors } = useAppTheme();
    const screenInsets = useScreenInsets();
    const safeAreaInsets = useSafeAreaInsets();

    return (
        <KeyboardAvoidingView
            // An edge-to-edge Android window does not resize for the keyboard, so it needs padding too.
            behavior="padding"
            // The keyboard covers the bottom safe area, which the content already pads.
            keyboardVerticalOffset={-safeAreaInsets.bottom}
            style={{ flex: 1, backgroundColor: colors.background }}
        >
            <Box flex={1} {...contentColumnProps} style={{ paddingTop: screenInsets.top }}>
                {children}
            </Box>
        </KeyboardAvoidingView>
    );
}
