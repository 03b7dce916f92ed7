import NativeSlider from '@react-native-community/slider';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/Box';
import { sizes, useAppTheme } from '@/theme/theme';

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

    return (
        <Box flexDirection="row" alignItems="center" gap="m">
            {leading}
            <NativeSlider
                role="slider"
                aria-label={accessibilityLabel}
                aria-valuemin={minimumValue}
                aria-valuemax={maximumValue}
                aria-valuenow={value}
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
            {trailing}
        </Box>
    );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: sizes.touchTarget } });
