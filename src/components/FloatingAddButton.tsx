import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { useTabBarInset } from '@/components/screen/screenInsets';
import { Touchable } from '@/components/Touchable';
import { shadows, sizes, useAppTheme } from '@/theme/theme';

interface FloatingAddButtonProps {
    accessibilityLabel: string;
    onPress: () => void;
}

export function FloatingAddButton({
    accessibilityLabel,
    onPress,
}: FloatingAddButtonProps): ReactElement {
    const { spacing } = useAppTheme();
    const tabBarInset = useTabBarInset();

    return (
        <Touchable
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onPress()}
            position="absolute"
            right={spacing.l}
            bottom={tabBarInset + spacing.l}
            width={sizes.floatingButton}
            height={sizes.floatingButton}
            alignItems="center"
            justifyContent="center"
            borderRadius="round"
            backgroundColor="inverseSurface"
            style={{ boxShadow: shadows.floating }}
        >
            <Icon icon={Plus} size={26} color="onInverseSurface" />
        </Touchable>
    );
}
