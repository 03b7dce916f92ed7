import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/theme/theme';

const VARIANT_COLORS = {
    primary: { background: 'inverseSurface', border: 'transparent', label: 'onInverseSurface' },
    secondary: { background: 'surface', border: 'track', label: 'onSurface' },
    text: { background: 'transparent', border: 'transparent', label: 'accent' },
    destructive: { background: 'error', border: 'transparent', label: 'onInverseSurface' },
} as const;

/** A disabled label can state the reason, so it keeps its contrast instead of fading. */
const DISABLED_COLORS = {
    background: 'surfaceVariant',
    border: 'outline',
    label: 'onSurfaceVariant',
} as const;

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANT_COLORS;
    icon?: LucideIcon;
    /** Use inside cards and rows. */
    isCompact?: boolean;
    isLoading?: boolean;
    isDisabled?: boolean;
    /** Replaces `label` for screen readers where `label` alone is ambiguous. */
    accessibilityLabel?: string;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact = false,
    isLoading = false,
    isDisabled = false,
    accessibilityLabel = label,
}: ButtonProps): ReactElement {
    const colors = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

    return (
        <Touchable
            role="button"
            aria-label={accessibilityLabel}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={() => onPress()}
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap="s"
            minHeight={isCompact ? sizes.touchTarget : sizes.button}
            paddingHorizontal={isCompact ? 'l' : 'xl'}
            paddingVertical="s"
            borderRadius={isCompact ? 'input' : 'button'}
            borderWidth={1}
            borderColor={colors.border}
            backgroundColor={colors.background}
        >
            {isLoading && <Spinner color={colors.label} />}
            {icon && !isLoading && (
                <Icon icon={icon} size={isCompact ? 16 : 20} color={colors.label} />
            )}
            <Text
                variant={isCompact ? 'actionLabel' : 'buttonLabel'}
                color={colors.label}
                textAlign="center"
                flexShrink={1}
            >
                {label}
            </Text>
        </Touchable>
    );
}
