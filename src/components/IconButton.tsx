import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { DISABLED_OPACITY, sizes, type ColorName } from '@/theme/theme';

interface IconButtonProps {
    icon: LucideIcon;
    accessibilityLabel: string;
    onPress: () => void;
    variant?: 'filled' | 'plain';
    color?: ColorName;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    accessibilityLabel,
    onPress,
    variant = 'filled',
    color,
    isDisabled = false,
}: IconButtonProps): ReactElement {
    return (
        <Touchable
            role="button"
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => onPress()}
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            alignItems="center"
            justifyContent="center"
            borderRadius="round"
            backgroundColor={variant === 'filled' ? 'surfaceVariant' : 'transparent'}
            opacity={isDisabled ? DISABLED_OPACITY : 1}
        >
            <Icon icon={icon} color={color} />
        </Touchable>
    );
}
