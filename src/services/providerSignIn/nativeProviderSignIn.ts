import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { NativeAppleButton } from '@/services/providerSignIn/NativeAppleButton';
import type {
    AppleCredential,
    GoogleCredential,
    ProviderSignIn,
} from '@/services/providerSignIn/providerSignIn';

const appleCancellationSchema = v.object({ code: v.literal('ERR_REQUEST_CANCELED') });

async function signInWithApple(nonce: string): Promise<AppleCredential | null> {
    try {
        const { identityToken, authorizationCode } = await signInAsync({
            requestedScopes: [AppleAuthenticationScope.EMAIL],
            nonce,
        });
        if (!identityToken || !authorizationCode) {
            throw new Error('The Apple credential lacks identityToken or authorizationCode');
        }
        return { identityToken, authorizationCode };
    } catch (error) {
        if (v.is(appleCancellationSchema, error)) return null;
        throw error;
    }
}

async function signInWithGoogle(): Promise<GoogleCredential | null> {
    GoogleSignin.configure({
        webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
        iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    });
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return null;

    // The app has its own session. Keeping Google's would skip the account chooser next time.
    await GoogleSignin.signOut();
    const { idToken } = response.data;
    if (!idToken) {
        throw new Error('Google returned no idToken; check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
    }
    return { identityToken: idToken };
}

export const nativeProviderSignIn: ProviderSignIn = {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    AppleButton: NativeAppleButton,
    signInWithApple,
    signInWithGoogle,
};
