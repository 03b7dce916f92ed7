import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Box } from '@/components/Box';
import { RadioOption } from '@/components/RadioOption';
import type { SelectionProps } from '@/components/selectionProps';

/** A horizontally scrolling row of filters, which centres the selected one. It includes the screen margin. */
export function FilterPills<Value extends string>({
    accessibilityLabel,
    options,
    value,
    onChange,
}: SelectionProps<Value>): ReactElement {
    const scrollViewRef = useRef<ScrollView>(null);
    const centersByValue = useRef(new Map<Value, number>());
    const isMotionReduced = useReducedMotion();
    const { width } = useWindowDimensions();

    useEffect(() => {
        const center = centersByValue.current.get(value) ?? 0;
        scrollViewRef.current?.scrollTo({
            x: Math.max(0, center - width / 2),
            animated: !isMotionReduced,
        });
    }, [value, width, isMotionReduced]);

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
                            onLayout={({ nativeEvent: { layout } }) =>
                                centersByValue.current.set(
                                    option.value,
                                    layout.x + layout.width / 2,
                                )
                            }
                        />
                    ))}
                </Box>
            </ScrollView>
        </Box>
    );
}
