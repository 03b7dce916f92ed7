import NativeSlider from '@react-native-community/slider';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';

import { Box } from '@/components/Box';
import { sizes, useAppTheme } from '@/theme/theme';

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
    accessibilityLabel: string;
    value: number;
    minimumValue: number;
    maximumValue: number;
    step?: number;
    onChange: (value: number) => void;
    /** Captions at the two ends of the track. */
    leading?: ReactNode;
    trailing?: ReactNode;
}

export function Slider({
    accessibilityLabel,
    value,
    minimumValue,
    maximumValue,
    step = 1,
    onChange,
    leading,
    trailing,
}: SliderProps): ReactElement {
    const { colors } = useAppTheme();

    function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
        const nextValue = value + (nativeEvent.actionName === 'increment' ? step : -step);
        onChange(Math.min(maximumValue, Math.max(minimumValue, nextValue)));
    }

    return (
        <Box flexDirection="row" alignItems="center" gap="m">
            {leading}
            {/* The native control would speak a percentage instead of `value`. */}
            <Box
                accessible
                // iOS has no trait for role="slider".
                accessibilityRole="adjustable"
                aria-label={accessibilityLabel}
                aria-valuetext={String(value)}
                accessibilityActions={ADJUSTMENT_ACTIONS}
                onAccessibilityAction={adjustValue}
                flex={1}
            >
                <Box aria-hidden>
                    <NativeSlider
                        value={value}
                        minimumValue={minimumValue}
                        maximumValue={maximumValue}
                        step={step}
                        onValueChange={onChange}
                        tapToSeek
                        minimumTrackTintColor={colors.inverseSurface}
                        maximumTrackTintColor={colors.track}
                        thumbTintColor={colors.inverseSurface}
                        style={styles.slider}
                    />
                </Box>
            </Box>
            {trailing}
        </Box>
    );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
