import type { ProviderSignIn } from '@/services/providerSignIn/providerSignIn';

export function createFakeProviderSignIn(): ProviderSignIn {
    return {};
}
