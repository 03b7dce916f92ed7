import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { Box } from '@/components/Box';
import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const SHAPE_PROPS = {
    pill: {
        target: { paddingVertical: 'xs' },
        surface: { paddingHorizontal: 'l', borderRadius: 'round' },
    },
    segment: {
        target: { flex: 1, padding: 'xs' },
        surface: { paddingHorizontal: 'xs', borderRadius: 'tile' },
    },
    wideSegment: {
        target: { flexGrow: 1, padding: 'xs' },
        surface: { paddingHorizontal: 's', borderRadius: 'tile' },
    },
} as const;

interface RadioOptionProps {
    label: string;
    shape: keyof typeof SHAPE_PROPS;
    isSelected: boolean;
    onSelect: () => void;
    onLayout?: (event: LayoutChangeEvent) => void;
}

/** One option of `FilterPills` or `SegmentedControl`. */
export function RadioOption({
    label,
    shape,
    isSelected,
    onSelect,
    onLayout,
}: RadioOptionProps): ReactElement {
    const { target, surface } = SHAPE_PROPS[shape];

    function handlePress(): void {
        playHaptic('selection');
        onSelect();
    }

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={handlePress}
            onLayout={onLayout}
            {...target}
        >
            <Box
                paddingVertical="s"
                backgroundColor={isSelected ? 'inverseSurface' : 'surfaceVariant'}
                {...surface}
            >
                <Text
                    variant="controlLabel"
                    color={isSelected ? 'onInverseSurface' : 'onSurfaceVariant'}
                    textAlign="center"
                    numberOfLines={1}
                >
                    {label}
                </Text>
            </Box>
        </Touchable>
    );
}
