import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { playHaptic } from '@/components/haptics';
import type { SelectionProps } from '@/components/selectionProps';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

export function SegmentedControl<Value extends string>({
    accessibilityLabel,
    options,
    value,
    onChange,
}: SelectionProps<Value>): ReactElement {
    function selectValue(selectedValue: Value): void {
        playHaptic('selection');
        onChange(selectedValue);
    }

    return (
        <Box
            role="radiogroup"
            aria-label={accessibilityLabel}
            flexDirection="row"
            borderRadius="button"
            backgroundColor="surfaceVariant"
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => selectValue(option.value)}
                        flex={1}
                        padding="xs"
                    >
                        <Box
                            padding="s"
                            borderRadius="tile"
                            backgroundColor={isSelected ? 'inverseSurface' : 'surfaceVariant'}
                        >
                            <Text
                                variant="controlLabel"
                                color={isSelected ? 'onInverseSurface' : 'onSurface'}
                                textAlign="center"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                            >
                                {option.label}
                            </Text>
                        </Box>
                    </Touchable>
                );
            })}
        </Box>
    );
}
