import { Platform } from 'react-native';

import type { ProviderSignIn } from '@/services/providerSignIn/providerSignIn';

import { FakeAppleButton } from './AppleButton.fake';

/** The dev server's fake providers map this token to the demo account. */
const DEMO_IDENTITY_TOKEN = 'fake-identity';

/** Signs in to the demo account without a dialog. */
export function createFakeProviderSignIn(): ProviderSignIn {
    return {
        providers: Platform.OS === 'android' ? ['google'] : ['apple', 'google'],
        AppleButton: FakeAppleButton,
        signInWithApple: async () => ({
            identityToken: DEMO_IDENTITY_TOKEN,
            authorizationCode: 'fake-authorization-code',
        }),
        signInWithGoogle: async () => ({ identityToken: DEMO_IDENTITY_TOKEN }),
    };
}
