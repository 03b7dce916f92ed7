import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { ScreenBody } from '@/components/screen/ScreenBody';
import { useScreenInsets } from '@/components/screen/screenInsets';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { Text } from '@/components/Text';
import { ProviderButton } from '@/features/auth/components/ProviderButton';
import { WelcomeCovers } from '@/features/auth/components/WelcomeCovers';
import { useSignInWithProviderMutation } from '@/features/auth/hooks/authMutations';
import { GOOGLE_BRAND } from '@/features/auth/providerBrands';
import { LegalLinks } from '@/features/billing/components/LegalLinks';
import type { SignInButtonProps, SignInProvider } from '@/services/providerSignIn/providerSignIn';
import { useServices } from '@/services/ServicesProvider';
import { LIMITED_FONT_SCALE, useAppTheme } from '@/theme/theme';
import { useIsShortWindow } from '@/theme/useIsShortWindow';

/** In a narrower window the title shrinks, so that it stays on two lines. */
const FULL_TITLE_WINDOW_WIDTH = 385;

export function WelcomeScreen(): ReactElement {
    const { t } = useTranslation('auth');
    const navigation = useNavigation();
    const { bottom } = useScreenInsets();
    const { fontSize, lineHeight } = useAppTheme().textVariants.screenTitle;
    const titleScale = Math.min(1, useWindowDimensions().width / FULL_TITLE_WINDOW_WIDTH);
    const isShortWindow = useIsShortWindow();
    const { providers, AppleButton } = useServices().providerSignIn;
    const signIn = useSignInWithProviderMutation();

    function startSignIn(provider: SignInProvider): void {
        signIn.mutate(provider, {
            onSuccess: (result) => {
                if (result?.status !== 'email_code_required') return;
                const { email, linkToken } = result;
                navigation.navigate('EmailSignIn', { email, linkToken });
            },
        });
    }

    function getButtonProps(provider: SignInProvider): SignInButtonProps {
        return {
            isLoading: signIn.isPending && signIn.variables === provider,
            isDisabled: signIn.isPending,
            onPress: () => startSignIn(provider),
        };
    }

    return (
        <Screen>
            <ScreenBody bottomInset={bottom}>
                <ScrollBody>
                    <Box flexGrow={1} justifyContent="center" gap="s">
                        <WelcomeCovers />
                        <Text
                            role="heading"
                            variant="screenTitle"
                            fontSize={fontSize * titleScale}
                            lineHeight={lineHeight * titleScale}
                            textAlign="center"
                            marginTop="xl"
                            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                        >
                            {t('welcome.title')}
                        </Text>
                        <Text
                            color="onSurfaceVariant"
                            textAlign="center"
                            alignSelf="center"
                            maxWidth={320}
                        >
                            {t('welcome.message')}
                        </Text>
                    </Box>
                    <Box>
                        <Box gap={isShortWindow ? 's' : 'm'}>
                            {providers.includes('apple') && (
                                <AppleButton {...getButtonProps('apple')} />
                            )}
                            {providers.includes('google') && (
                                <ProviderButton
                                    {...getButtonProps('google')}
                                    brand={GOOGLE_BRAND}
                                    label={t('welcome.continueWith.google')}
                                />
                            )}
                            <Button
                                label={t('welcome.continueWith.email')}
                                icon={Mail}
                                variant="secondary"
                                onPress={() => navigation.navigate('EmailSignIn')}
                            />
                        </Box>
                        {!isShortWindow && (
                            <Text variant="metadata" textAlign="center" marginTop="l">
                                {t('welcome.footnote')}
                            </Text>
                        )}
                        <LegalLinks />
                    </Box>
                </ScrollBody>
            </ScreenBody>
        </Screen>
    );
}
