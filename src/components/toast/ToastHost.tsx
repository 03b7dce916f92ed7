import { useEffect, type ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import Toast, {
    type ToastConfig,
    type ToastConfigParams,
    type ToastPosition,
} from 'react-native-toast-message';

import { Box } from '@/components/Box';
import { useFloatingButtonInset, useScreenInsets } from '@/components/screen/screenInsets';
import { restoreToast, type ToastContent } from '@/components/toast/showToast';
import { ToastCard } from '@/components/toast/ToastCard';
import { contentColumnProps } from '@/theme/theme';

/** The library's slide would cross the tab bar and the add button, and intercept taps on them. */
const NO_SLIDE_ANIMATION = { type: 'timing', duration: 0 } as const;

const toastRenderers: ToastConfig = {
    // The library keeps a hidden toast mounted, where a screen reader could still run its action.
    card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
        isVisible && (
            <Box paddingHorizontal="l" {...contentColumnProps}>
                <Animated.View entering={FadeIn.duration(150)}>
                    <ToastCard {...props} />
                </Animated.View>
            </Box>
        ),
};

interface ToastHostProps {
    position: ToastPosition;
}

/** Displays toasts. The most recently mounted host receives them. */
export function ToastHost({ position }: ToastHostProps): ReactElement {
    const { top } = useScreenInsets();
    const bottomOffset = useFloatingButtonInset();

    // A toast outlives the sheet in which it appeared.
    useEffect(() => restoreToast, []);

    return (
        <Toast
            type="card"
            config={toastRenderers}
            animationConfig={NO_SLIDE_ANIMATION}
            position={position}
            topOffset={top}
            bottomOffset={bottomOffset}
        />
    );
}
