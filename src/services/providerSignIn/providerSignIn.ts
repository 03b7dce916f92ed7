export type ProviderSignIn = Record<string, never>;
