import {
    AppleAuthenticationButton,
    AppleAuthenticationButtonStyle,
    AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

import type { SignInButtonProps } from '@/services/providerSignIn/providerSignIn';
import { useIsDarkTheme } from '@/theme/appearanceStore';
import { DISABLED_OPACITY, sizes, useAppTheme } from '@/theme/theme';

const { BLACK, WHITE } = AppleAuthenticationButtonStyle;

export function NativeAppleButton({
    isLoading,
    isDisabled,
    onPress,
}: SignInButtonProps): ReactElement {
    const { borderRadii } = useAppTheme();
    const isDark = useIsDarkTheme();

    function handlePress(): void {
        if (!isDisabled) onPress();
    }

    return (
        <AppleAuthenticationButton
            buttonType={AppleAuthenticationButtonType.CONTINUE}
            buttonStyle={isDark ? WHITE : BLACK}
            cornerRadius={borderRadii.button}
            onPress={handlePress}
            style={{ height: sizes.button, opacity: isLoading ? DISABLED_OPACITY : 1 }}
        />
    );
}
