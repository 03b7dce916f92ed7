import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { toggleValue } from '@/features/schedule/toggleValue';
import { listWeekdays } from '@/features/schedule/weekdays';
import { LIMITED_FONT_SCALE, sizes } from '@/theme/theme';

interface WeekdayPickerProps {
    weekdays: number[];
    onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
    const { t } = useTranslation('schedule');

    function toggleWeekday(index: number): void {
        playHaptic('selection');
        onChange(toggleValue(weekdays, index));
    }

    return (
        <Box flexDirection="row">
            {listWeekdays().map(({ index, name }) => {
                const isSelected = weekdays.includes(index);
                return (
                    <Touchable
                        key={name}
                        role="checkbox"
                        aria-label={t(`weekdays.${name}.long`)}
                        aria-checked={isSelected}
                        onPress={() => toggleWeekday(index)}
                        flex={1}
                        // Seven targets of the minimum width do not fit the narrowest phones.
                        minWidth={0}
                        alignItems="center"
                        justifyContent="center"
                    >
                        <Box
                            width="92%"
                            maxWidth={sizes.touchTarget}
                            aspectRatio={1}
                            alignItems="center"
                            justifyContent="center"
                            borderRadius="round"
                            backgroundColor={isSelected ? 'inverseSurface' : 'surfaceVariant'}
                        >
                            <Text
                                variant="rowLabel"
                                color={isSelected ? 'onInverseSurface' : 'onSurface'}
                                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                            >
                                {t(`weekdays.${name}.initial`)}
                            </Text>
                        </Box>
                    </Touchable>
                );
            })}
        </Box>
    );
}
