import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Box } from '@/components/Box';
import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { toggleValue } from '@/features/schedule/toggleValue';
import { listWeekdays } from '@/features/schedule/weekdays';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

/** Seven touch targets, the card's padding and the screen margins need this window width. */
const MIN_ROW_WINDOW_WIDTH = 360;
const ROW_LAYOUT = { columnCount: 7, markWidth: 42, nameForm: 'initial' } as const;
const GRID_LAYOUT = { columnCount: 4, markWidth: 62, nameForm: 'short' } as const;

interface WeekdayPickerProps {
    weekdays: number[];
    onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
    const { t } = useTranslation('schedule');
    const isGrid = useWindowDimensions().width < MIN_ROW_WINDOW_WIDTH;
    const { columnCount, markWidth, nameForm } = isGrid ? GRID_LAYOUT : ROW_LAYOUT;

    function toggleWeekday(index: number): void {
        playHaptic('selection');
        onChange(toggleValue(weekdays, index));
    }

    return (
        <Box flexDirection="row" flexWrap={isGrid ? 'wrap' : 'nowrap'} rowGap="xs">
            {listWeekdays().map(({ index, name }) => {
                const isSelected = weekdays.includes(index);
                return (
                    <Touchable
                        key={name}
                        role="checkbox"
                        aria-label={t(`weekdays.${name}.long`)}
                        aria-checked={isSelected}
                        onPress={() => toggleWeekday(index)}
                        width={`${100 / columnCount}%`}
                        alignItems="center"
                        justifyContent="center"
                    >
                        <Box
                            width={markWidth}
                            height={ROW_LAYOUT.markWidth}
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
                                {t(`weekdays.${name}.${nameForm}`)}
                            </Text>
                        </Box>
                    </Touchable>
                );
            })}
        </Box>
    );
}
