import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { RadioOption } from '@/components/RadioOption';
import type { SelectionProps } from '@/components/selectionProps';

export function SegmentedControl<Value extends string>({
    accessibilityLabel,
    options,
    value,
    onChange,
}: SelectionProps<Value>): ReactElement {
    return (
        <Box
            role="radiogroup"
            aria-label={accessibilityLabel}
            flexDirection="row"
            borderRadius="button"
            backgroundColor="surfaceVariant"
        >
            {options.map((option) => (
                <RadioOption
                    key={option.value}
                    label={option.label}
                    shape="segment"
                    isSelected={option.value === value}
                    onSelect={() => onChange(option.value)}
                />
            ))}
        </Box>
    );
}
