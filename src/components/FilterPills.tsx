import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Box } from '@/components/Box';
import { RadioOption } from '@/components/RadioOption';
import type { SelectionProps } from '@/components/selectionProps';

/** A horizontally scrolling row of filters. It includes the screen margin. */
export function FilterPills<Value extends string>({
    accessibilityLabel,
    options,
    value,
    onChange,
}: SelectionProps<Value>): ReactElement {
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
                    {options.map((option) => (
                        <RadioOption
                            key={option.value}
                            label={option.label}
                            shape="pill"
                            isSelected={option.value === value}
                            onSelect={() => onChange(option.value)}
                        />
                    ))}
                </Box>
            </ScrollView>
        </Box>
    );
}
