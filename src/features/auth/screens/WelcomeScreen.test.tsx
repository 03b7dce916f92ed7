import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSession } from '@/features/auth/stores/sessionStore';
import type { ProviderSignIn } from '@/services/providerSignIn/providerSignIn';
import { createErrorResponse, createFakeApi, type FakeApi } from '@test/fakeApi';
import { TEST_SESSION } from '@test/fixtures/account';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

import { FakeAppleButton } from '../../../../dev/AppleButton.fake';

async function renderWelcome(overrides: Partial<ProviderSignIn> = {}): Promise<FakeApi> {
    const providerSignIn: ProviderSignIn = {
        providers: ['apple', 'google'],
        AppleButton: FakeAppleButton,
        signInWithApple: async (nonce) => ({
            identityToken: `apple-${nonce}`,
            authorizationCode: 'code',
        }),
        signInWithGoogle: async () => ({ identityToken: 'google-token' }),
        ...overrides,
    };
    const api = createFakeApi();
    api.setHandler('post', '/auth/apple/nonce', () => ({ nonce: 'nonce-1' }));
    api.setHandler('post', '/auth/apple', () => ({ status: 'signed_in', ...TEST_SESSION }));
    api.setHandler('post', '/auth/google', () => ({ status: 'signed_in', ...TEST_SESSION }));
    await renderApp({ api, session: null, services: { providerSignIn } });
    return api;
}

it('starts a session after a Google sign-in', async () => {
    await renderWelcome();

    await pressButton('Continue with Google');

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeSelected();
    expect(getSession()).toEqual(TEST_SESSION);
});

it('sends an Apple credential that is bound to the nonce of the server', async () => {
    const api = await renderWelcome();

    await pressButton('Continue with Apple');
    await screen.findByRole('tab', { name: 'Inbox' });

    expect(api.getRequests('post', '/auth/apple')[0]?.body).toEqual({
        identityToken: 'apple-nonce-1',
        authorizationCode: 'code',
        nonce: 'nonce-1',
        timezone: 'Europe/Lisbon',
    });
});

it('hides the button of an unsupported provider', async () => {
    await renderWelcome({ providers: ['google'] });

    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).not.toBeOnTheScreen();
});

it('shows no error after the provider dialog is cancelled', async () => {
    const api = await renderWelcome({ signInWithGoogle: async () => null });

    await pressButton('Continue with Google');
    await screen.findByRole('button', { name: 'Continue with Google', disabled: false });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/google')).toEqual([]);
});

it('shows an error when the server refuses the identity token', async () => {
    const api = await renderWelcome();
    api.setHandler('post', '/auth/google', () =>
        createErrorResponse(401, 'invalid_identity_token'),
    );

    await pressButton('Continue with Google');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t confirm that sign-in/);
});

it('passes linkToken through the code flow after status email_code_required', async () => {
    const link = { email: 'ana@example.com', linkToken: 'link-1' };
    const api = await renderWelcome();
    api.setHandler('post', '/auth/google', () => ({ status: 'email_code_required', ...link }));
    api.setHandler('post', '/auth/email/code', () => undefined);
    api.setHandler('post', '/auth/email/verify', () => TEST_SESSION);

    await pressButton('Continue with Google');
    await pressButton('Send code');
    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '402913');

    await waitFor(() => expect(getSession()).toEqual(TEST_SESSION));
    expect(api.getRequests('post', '/auth/email/verify')[0]?.body).toMatchObject(link);
});
