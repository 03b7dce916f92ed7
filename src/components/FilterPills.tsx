import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Box } from '@/components/Box';
import { playHaptic } from '@/components/haptics';
import type { SelectionProps } from '@/components/selectionProps';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** A horizontally scrolling row of filters. It includes the screen margin. */
export function FilterPills<Value extends string>({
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
        <Box paddingBottom="xs">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
            >
                <Box
                    role="radiogroup"
                    aria-label={accessibilityLabel}
                    flexDirection="row"
                    gap="s"
                    paddingHorizontal="l"
                >
                    {options.map((option) => {
                        const isSelected = option.value === value;
                        return (
                            <Touchable
                                key={option.value}
                                role="radio"
                                aria-checked={isSelected}
                                onPress={() => selectValue(option.value)}
                                justifyContent="center"
                            >
                                <Box
                                    paddingHorizontal="l"
                                    paddingVertical="s"
                                    borderRadius="round"
                                    backgroundColor={
                                        isSelected ? 'inverseSurface' : 'surfaceVariant'
                                    }
                                >
                                    <Text
                                        variant="controlLabel"
                                        color={isSelected ? 'onInverseSurface' : 'onSurfaceVariant'}
                                    >
                                        {option.label}
                                    </Text>
                                </Box>
                            </Touchable>
                        );
                    })}
                </Box>
            </ScrollView>
        </Box>
    );
}
