import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getApi } from '@/api/client';
import { showToast } from '@/components/toast/showToast';
import { endSession, SESSION_STORAGE_KEY } from '@/features/auth/stores/sessionStore';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { createTestNetwork } from '@test/testServices';

it('opens Welcome without a stored session', async () => {
    await renderApp({ session: null });

    expect(getCurrentRouteName()).toBe('Welcome');
});

it('restores the stored session without a network', async () => {
    const network = createTestNetwork({ isConnected: false });

    await renderApp({ services: { network } });

    expect(screen.getByRole('tab', { name: 'Inbox' })).toBeSelected();
});

it('opens the screen of a pressed tab', async () => {
    await renderApp();

    await userEvent.press(screen.getByRole('tab', { name: 'Sources' }));

    expect(getCurrentRouteName()).toBe('Sources');
});

it.each([
    [401, 'Welcome'],
    [402, 'Paywall'],
])('responds to status %i by opening %s', async (status, routeName) => {
    const { api } = await renderApp();
    api.setHandler('get', '/health', () => new Response(null, { status }));

    await act(() => getApi().GET('/health'));

    await waitFor(() => expect(getCurrentRouteName()).toBe(routeName));
});

it('explains the sign-out after status 401', async () => {
    const { api } = await renderApp();
    api.setHandler('get', '/health', () => new Response(null, { status: 401 }));

    await act(() => getApi().GET('/health'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/You’ve been signed out/);
});

it('deletes the stored session at sign-out', async () => {
    const { services } = await renderApp();

    await act(async () => endSession());

    expect(await services.secureStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
});

it('deletes cached files at sign-out', async () => {
    const { services } = await renderApp();
    await services.fileCache.writeFile('article.json', '{}');

    await act(async () => endSession());

    expect(await services.fileCache.listFiles()).toEqual([]);
});

it('hides the visible toast at sign-out', async () => {
    await renderApp();
    act(() => showToast({ message: 'Archived' }));

    await act(async () => endSession());

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
