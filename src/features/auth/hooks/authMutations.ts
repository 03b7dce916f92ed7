import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { ProviderSignIn as ProviderSignInResult, Session } from '@/api/generated/schema';
import { getPhoneTimeZone } from '@/features/account/phoneTimeZone';
import { signOut } from '@/features/auth/signOut';
import { startSession } from '@/features/auth/stores/sessionStore';
import type { ProviderSignIn, SignInProvider } from '@/services/providerSignIn/providerSignIn';
import { useServices } from '@/services/ServicesProvider';

interface CodeVerification {
    email: string;
    code: string;
    linkToken?: string;
}

async function signInWithApple(service: ProviderSignIn): Promise<ProviderSignInResult | null> {
    const { nonce } = await unwrapResponse(getApi().POST('/auth/apple/nonce'));
    const credential = await service.signInWithApple(nonce);
    if (!credential) return null;

    const body = { ...credential, nonce, timezone: getPhoneTimeZone() };
    return unwrapResponse(getApi().POST('/auth/apple', { body }));
}

async function signInWithGoogle(service: ProviderSignIn): Promise<ProviderSignInResult | null> {
    const credential = await service.signInWithGoogle();
    if (!credential) return null;

    const body = { ...credential, timezone: getPhoneTimeZone() };
    return unwrapResponse(getApi().POST('/auth/google', { body }));
}

/** Its result is null if the user cancels the provider's dialog. */
export function useSignInWithProviderMutation(): UseMutationResult<
    ProviderSignInResult | null,
    Error,
    SignInProvider
> {
    const { providerSignIn } = useServices();

    return useMutation({
        mutationFn: (provider) =>
            provider === 'apple'
                ? signInWithApple(providerSignIn)
                : signInWithGoogle(providerSignIn),
        onSuccess: (result) => {
            if (result?.status === 'signed_in') {
                startSession({ token: result.token, userId: result.userId });
            }
        },
    });
}

export function useRequestCodeMutation(): UseMutationResult<unknown, Error, string> {
    return useMutation({
        mutationFn: (email) =>
            unwrapResponse(getApi().POST('/auth/email/code', { body: { email } })),
        meta: { isErrorHandled: true },
    });
}

export function useVerifyCodeMutation(): UseMutationResult<Session, Error, CodeVerification> {
    return useMutation({
        mutationFn: (verification: CodeVerification) => {
            const body = { ...verification, timezone: getPhoneTimeZone() };
            return unwrapResponse(getApi().POST('/auth/email/verify', { body }));
        },
        onSuccess: (session) => startSession(session),
        meta: { isErrorHandled: true },
    });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
    const services = useServices();

    return useMutation({ mutationFn: () => signOut(services) });
}
