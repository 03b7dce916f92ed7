import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { playHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

interface BarButtonProps {
    accessibilityLabel: string;
    icon?: LucideIcon;
    label?: string;
    isActive?: boolean;
    /** Without it, the button is disabled. */
    onPress?: () => void;
}

export function BarButton({
    accessibilityLabel,
    icon,
    label,
    isActive = false,
    onPress,
}: BarButtonProps): ReactElement {
    const color = isActive ? 'inverseAccent' : 'onInverseSurface';

    function handlePress(): void {
        playHaptic('selection');
        onPress?.();
    }

    return (
        <Touchable
            role="button"
            aria-label={accessibilityLabel}
            disabled={!onPress}
            onPress={handlePress}
            flexDirection="row"
            flexShrink={1}
            alignItems="center"
            justifyContent="center"
            gap="s"
            paddingHorizontal="s"
        >
            {icon && <Icon icon={icon} color={color} />}
            {label ? (
                <Text
                    variant="rowLabel"
                    color={color}
                    flexShrink={1}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                    {label}
                </Text>
            ) : null}
        </Touchable>
    );
}
