import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Box } from '@/components/Box';
import { playHaptic } from '@/components/haptics';
import { Touchable } from '@/components/Touchable';
import { DISABLED_OPACITY } from '@/theme/theme';

const TRACK_WIDTH = 46;
const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const ANIMATION_DURATION_MS = 160;

interface SwitchProps {
    accessibilityLabel: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    isDisabled?: boolean;
}

export function Switch({
    accessibilityLabel,
    isOn,
    onChange,
    isDisabled = false,
}: SwitchProps): ReactElement {
    const thumbOffset = isOn ? TRACK_WIDTH - THUMB_SIZE - THUMB_INSET : THUMB_INSET;
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(thumbOffset, { duration: ANIMATION_DURATION_MS }) }],
    }));

    function toggleValue(): void {
        playHaptic('selection');
        onChange(!isOn);
    }

    return (
        <Touchable
            role="switch"
            aria-label={accessibilityLabel}
            aria-checked={isOn}
            disabled={isDisabled}
            onPress={toggleValue}
            justifyContent="center"
            paddingHorizontal="s"
            opacity={isDisabled ? DISABLED_OPACITY : 1}
        >
            <Box
                width={TRACK_WIDTH}
                height={THUMB_SIZE + 2 * THUMB_INSET}
                flexDirection="row"
                alignItems="center"
                borderRadius="round"
                backgroundColor={isOn ? 'inverseSurface' : 'track'}
            >
                <Animated.View style={thumbStyle}>
                    <Box
                        width={THUMB_SIZE}
                        height={THUMB_SIZE}
                        borderRadius="round"
                        backgroundColor={isOn ? 'onInverseSurface' : 'onSurfaceVariant'}
                    />
                </Animated.View>
            </Box>
        </Touchable>
    );
}
