import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

/** The width of an action's label, and the distance at which releasing the row triggers it. */
export const SWIPE_THRESHOLD = 88;

export interface SwipeAction {
    label: string;
    icon: LucideIcon;
    onSwipe: () => void;
}

interface SwipeBackgroundProps {
    action: SwipeAction;
    direction: 'left' | 'right';
}

export function SwipeBackground({ action, direction }: SwipeBackgroundProps): ReactElement {
    return (
        <Box
            aria-hidden
            style={StyleSheet.absoluteFill}
            justifyContent="center"
            alignItems={direction === 'right' ? 'flex-start' : 'flex-end'}
            backgroundColor={direction === 'right' ? 'accent' : 'inverseSurface'}
        >
            <Box width={SWIPE_THRESHOLD} alignItems="center" gap="xs">
                <Icon icon={action.icon} color="onInverseSurface" />
                <Text
                    variant="chipLabel"
                    color="onInverseSurface"
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                    {action.label}
                </Text>
            </Box>
        </Box>
    );
}
