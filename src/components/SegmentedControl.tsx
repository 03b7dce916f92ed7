import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { RadioOption } from '@/components/RadioOption';
import type { SelectionProps } from '@/components/selectionProps';
import { useHasLargeText } from '@/theme/useHasLargeText';

/** Segments have equal widths. With large text each takes the width of its label, and they wrap. */
export function SegmentedControl<Value extends string>({
    accessibilityLabel,
    options,
    value,
    onChange,
}: SelectionProps<Value>): ReactElement {
    const shape = useHasLargeText() ? 'wideSegment' : 'segment';

    return (
        <Box
            role="radiogroup"
            aria-label={accessibilityLabel}
            flexDirection="row"
            flexWrap="wrap"
            borderRadius="button"
            backgroundColor="surfaceVariant"
        >
            {options.map((option) => (
                <RadioOption
                    key={option.value}
                    label={option.label}
                    shape={shape}
                    isSelected={option.value === value}
                    onSelect={() => onChange(option.value)}
                />
            ))}
        </Box>
    );
}
