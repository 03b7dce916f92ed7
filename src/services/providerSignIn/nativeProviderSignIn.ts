import type { ProviderSignIn } from '@/services/providerSignIn/providerSignIn';

export const nativeProviderSignIn: ProviderSignIn = {};
