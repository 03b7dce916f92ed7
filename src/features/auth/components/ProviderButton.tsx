import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ProviderBrand } from '@/features/auth/providerBrands';
import type { SignInButtonProps } from '@/services/providerSignIn/providerSignIn';
import { useIsDarkTheme } from '@/theme/appearanceStore';
import { sizes } from '@/theme/theme';

const LOGO_SIZE = 20;

interface ProviderButtonProps extends SignInButtonProps {
    brand: ProviderBrand;
    label: string;
}

export function ProviderButton({
    brand: { light, dark, logo },
    label,
    isLoading,
    isDisabled,
    onPress,
}: ProviderButtonProps): ReactElement {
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
            <Text
                variant="buttonLabel"
                textAlign="center"
                flexShrink={1}
                style={{ color: colors.label }}
            >
                {label}
            </Text>
        </Touchable>
    );
}
