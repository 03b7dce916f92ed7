import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
    CLOCK_TIME_ZONE,
    formatClockTime,
    parseClockTime,
    serializeClockTime,
} from '@/services/timePicker/clockTime';
import type { TimePickerProps } from '@/services/timePicker/timePicker';
import { useIsDarkTheme } from '@/theme/appearanceStore';
import { useAppTheme } from '@/theme/theme';

export function NativeTimePicker({
    accessibilityLabel,
    time,
    onChange,
}: TimePickerProps): ReactElement {
    const { colors } = useAppTheme();
    const isDark = useIsDarkTheme();
    const pickerOptions = {
        mode: 'time',
        value: parseClockTime(time),
        timeZoneName: CLOCK_TIME_ZONE,
        onValueChange: (_event: unknown, date: Date) => onChange(serializeClockTime(date)),
    } as const;

    if (Platform.OS === 'ios') {
        return (
            <DateTimePicker
                {...pickerOptions}
                accessibilityLabel={accessibilityLabel}
                display="compact"
                accentColor={colors.accent}
                themeVariant={isDark ? 'dark' : 'light'}
            />
        );
    }

    // Android's picker is a dialog, so it needs a button that opens it.
    return (
        <Touchable
            role="button"
            aria-label={accessibilityLabel}
            aria-valuetext={formatClockTime(time)}
            onPress={() => DateTimePickerAndroid.open(pickerOptions)}
            justifyContent="center"
            paddingHorizontal="m"
            borderRadius="input"
            backgroundColor="surfaceVariant"
        >
            <Text variant="rowLabel">{formatClockTime(time)}</Text>
        </Touchable>
    );
}
