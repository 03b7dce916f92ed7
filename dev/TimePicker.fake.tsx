import type { ReactElement } from 'react';

import type { TimePickerProps } from '@/services/timePicker/timePicker';
import { useIsDarkTheme } from '@/theme/appearanceStore';
import { sizes, useAppTheme } from '@/theme/theme';

/** The browser's own time input. */
export function FakeTimePicker({
    accessibilityLabel,
    time,
    onChange,
}: TimePickerProps): ReactElement {
    const { colors, spacing, borderRadii, textVariants } = useAppTheme();
    const isDark = useIsDarkTheme();

    return (
        <input
            type="time"
            required
            aria-label={accessibilityLabel}
            value={time}
            // The value is empty while the hour or the minute is cleared.
            onChange={({ target }) => onChange(target.value || time)}
            style={{
                height: sizes.touchTarget,
                padding: `0 ${spacing.m}px`,
                border: 0,
                borderRadius: borderRadii.input,
                backgroundColor: colors.surfaceVariant,
                color: colors.onSurface,
                colorScheme: isDark ? 'dark' : 'light',
                fontFamily: textVariants.rowLabel.fontFamily,
                fontSize: textVariants.defaults.fontSize,
            }}
        />
    );
}
