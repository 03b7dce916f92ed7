import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PROVIDER_BRANDS } from '@/features/auth/providerBrands';
import type { SignInProvider } from '@/services/providerSignIn/providerSignIn';
import { useIsDarkTheme } from '@/theme/appearanceStore';
import { sizes } from '@/theme/theme';

const LOGO_SIZE = 20;

interface ProviderButtonProps {
    provider: SignInProvider;
    isLoading: boolean;
    isDisabled: boolean;
    onPress: () => void;
}

export function ProviderButton({
    provider,
    isLoading,
    isDisabled,
    onPress,
}: ProviderButtonProps): ReactElement {
    const { t } = useTranslation('auth');
    const { light, dark, logo } = PROVIDER_BRANDS[provider];
    const colors = useIsDarkTheme() ? dark : light;

    return (
        <Touchable
            role="button"
            aria-busy={isLoading}
            disabled={isDisabled}
            onPress={onPress}
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap="s"
            minHeight={sizes.button}
            padding="s"
            borderRadius="button"
            borderWidth={1}
            style={{ backgroundColor: colors.background, borderColor: colors.border }}
        >
            {isLoading ? (
                <ActivityIndicator aria-hidden color={colors.label} />
            ) : (
                <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox={logo.viewBox}>
                    {logo.paths.map(({ data, fill = colors.label }) => (
                        <Path key={data} d={data} fill={fill} />
                    ))}
                </Svg>
            )}
            <Text variant="buttonLabel" flexShrink={1} style={{ color: colors.label }}>
                {t(`welcome.continueWith.${provider}`)}
            </Text>
        </Touchable>
    );
}
