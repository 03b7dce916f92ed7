import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { CONTROLS_ANIMATION } from '@/features/reader/controlSizes';

interface FadeProps {
    isVisible: boolean;
    style?: ViewStyle;
    children: ReactNode;
}

/** While `children` are faded out, touches pass through them to the page. */
export function Fade({ isVisible, style, children }: FadeProps): ReactElement {
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isVisible ? 1 : 0, CONTROLS_ANIMATION),
    }));

    return (
        <Animated.View
            aria-hidden={!isVisible}
            style={[style, fadeStyle, isVisible ? styles.visible : styles.hidden]}
        >
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    visible: { pointerEvents: 'box-none' },
    hidden: { pointerEvents: 'none' },
});
