import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Box } from '@/components/Box';
import { RadioOption } from '@/components/RadioOption';
import type { SelectionProps } from '@/components/selectionProps';

/** The selected pill scrolls to this distance from the edge, so that its neighbours show. */
const SELECTED_PILL_INSET = 140;

/** A horizontally scrolling row of filters. It includes the screen margin. */
export function FilterPills<Value extends string>({
    accessibilityLabel,
    options,
    value,
    onChange,
}: SelectionProps<Value>): ReactElement {
    const scrollViewRef = useRef<ScrollView>(null);
    const offsetsByValue = useRef(new Map<Value, number>());
    const isMotionReduced = useReducedMotion();

    useEffect(() => {
        const offset = offsetsByValue.current.get(value) ?? 0;
        scrollViewRef.current?.scrollTo({
            x: Math.max(0, offset - SELECTED_PILL_INSET),
            animated: !isMotionReduced,
        });
    }, [value, isMotionReduced]);

    return (
        <Box paddingBottom="xs">
            <ScrollView
                ref={scrollViewRef}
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
                    {options.map((option) => (
                        <RadioOption
                            key={option.value}
                            label={option.label}
                            shape="pill"
                            isSelected={option.value === value}
                            onSelect={() => onChange(option.value)}
                            onLayout={({ nativeEvent }) =>
                                offsetsByValue.current.set(option.value, nativeEvent.layout.x)
                            }
                        />
                    ))}
                </Box>
            </ScrollView>
        </Box>
    );
}
