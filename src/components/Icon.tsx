import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { useAppTheme, type ColorName } from '@/theme/theme';

interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
    strokeWidth?: number;
}

/** A decorative icon: the control that contains it carries the accessibility label. */
export function Icon({
    icon: Glyph,
    size = 20,
    color = 'onSurface',
    strokeWidth = 1.8,
}: IconProps): ReactElement {
    const { colors } = useAppTheme();

    return (
        <Box aria-hidden>
            <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
        </Box>
    );
}
