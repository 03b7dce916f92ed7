import { Platform } from 'react-native';

import { nativeProviderSignIn } from '@/services/providerSignIn/nativeProviderSignIn';

const mockAppleSignIn = jest.fn();
const mockGoogleSignIn = jest.fn();
const mockGoogleSignOut = jest.fn();

jest.mock('expo-apple-authentication', () => ({
    ...jest.requireActual('expo-apple-authentication'),
    signInAsync: (options: unknown) => mockAppleSignIn(options),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
    GoogleSignin: {
        configure: jest.fn(),
        hasPlayServices: async () => true,
        signIn: () => mockGoogleSignIn(),
        signOut: () => mockGoogleSignOut(),
    },
}));

beforeEach(() => jest.clearAllMocks());

it('offers Apple on iOS only', () => {
    expect(nativeProviderSignIn.providers).toEqual(
        Platform.select({ ios: ['apple', 'google'], android: ['google'] }),
    );
});

describe('signInWithApple', () => {
    it('returns the credential that was requested with the nonce', async () => {
        const expectedCredential = { identityToken: 'token', authorizationCode: 'code' };
        mockAppleSignIn.mockResolvedValue({ ...expectedCredential, user: 'subject' });

        const credential = await nativeProviderSignIn.signInWithApple('nonce-1');

        expect(credential).toEqual(expectedCredential);
        expect(mockAppleSignIn).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce-1' }));
    });

    it('returns null after a cancellation', async () => {
        mockAppleSignIn.mockRejectedValue(
            Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' }),
        );

        expect(await nativeProviderSignIn.signInWithApple('nonce-1')).toBeNull();
    });

    it('rethrows any other error', async () => {
        const error = Object.assign(new Error('Failed'), { code: 'ERR_REQUEST_FAILED' });
        mockAppleSignIn.mockRejectedValue(error);

        await expect(nativeProviderSignIn.signInWithApple('nonce-1')).rejects.toBe(error);
    });
});

describe('signInWithGoogle', () => {
    beforeEach(() =>
        mockGoogleSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } }),
    );

    it('returns the ID token', async () => {
        expect(await nativeProviderSignIn.signInWithGoogle()).toEqual({ identityToken: 'token' });
    });

    it('keeps no Google session', async () => {
        await nativeProviderSignIn.signInWithGoogle();

        expect(mockGoogleSignOut).toHaveBeenCalledTimes(1);
    });

    it('returns null after a cancellation', async () => {
        mockGoogleSignIn.mockResolvedValue({ type: 'cancelled', data: null });

        expect(await nativeProviderSignIn.signInWithGoogle()).toBeNull();
    });

    it('names the client ID variable when idToken is null', async () => {
        mockGoogleSignIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

        await expect(nativeProviderSignIn.signInWithGoogle()).rejects.toThrow(
            'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
        );
    });
});
