import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

import { useAppTheme, type Theme } from '@/theme/theme';

const PULSE_DURATION_MS = 900;
const MIN_OPACITY = 0.45;

interface SkeletonProps {
    height: number;
    width?: DimensionValue;
    borderRadius?: keyof Theme['borderRadii'];
}

/** A pulsing placeholder. Reanimated stops the pulse when the system reduces motion. */
export function Skeleton({
    height,
    width = '100%',
    borderRadius = 'tile',
}: SkeletonProps): ReactElement {
    const { colors, borderRadii } = useAppTheme();
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    }, [opacity]);

    return (
        <Animated.View
            style={[
                {
                    width,
                    height,
                    borderRadius: borderRadii[borderRadius],
                    backgroundColor: colors.outline,
                },
                pulseStyle,
            ]}
        />
    );
}
