import type { ComponentType } from 'react';

export type SignInProvider = 'apple' | 'google';

export interface GoogleCredential {
    identityToken: string;
}

export interface AppleCredential {
    identityToken: string;
    authorizationCode: string;
}

export interface SignInButtonProps {
    isLoading: boolean;
    isDisabled: boolean;
    onPress: () => void;
}

/** Presents a provider's sign-in dialog. Each method resolves to null if the user cancels. */
export interface ProviderSignIn {
    /** The providers that this phone supports. */
    providers: SignInProvider[];
    /** The system draws this button, with Apple's own logo and label. */
    AppleButton: ComponentType<SignInButtonProps>;
    signInWithApple(nonce: string): Promise<AppleCredential | null>;
    signInWithGoogle(): Promise<GoogleCredential | null>;
}
