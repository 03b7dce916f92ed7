export type SignInProvider = 'apple' | 'google';

export interface GoogleCredential {
    identityToken: string;
}

export interface AppleCredential {
    identityToken: string;
    authorizationCode: string;
}

/** Presents a provider's sign-in dialog. Each method resolves to null if the user cancels. */
export interface ProviderSignIn {
    /** The providers that this phone supports, in display order. */
    providers: SignInProvider[];
    signInWithApple(nonce: string): Promise<AppleCredential | null>;
    signInWithGoogle(): Promise<GoogleCredential | null>;
}
