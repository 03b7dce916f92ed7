import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { RefreshControl } from 'react-native';

import { AccountScreen } from '@/features/account/screens/AccountScreen';
import { saveLink } from '@/features/items/saveLink';
import { useAppearanceStore } from '@/theme/appearanceStore';
import { createFakeApi, waitUntilAborted } from '@test/fakeApi';
import { createAccount } from '@test/fixtures/account';
import { createKindle } from '@test/fixtures/device';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { renderScreen } from '@test/renderScreen';
import { createTestNetwork } from '@test/testServices';
import { pressButton } from '@test/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const route = { name: 'Account' } as const;

it('copies the newsletter address', async () => {
    await renderApp({ route });

    await pressButton('Copy newsletter address');

    expect(setStringAsync).toHaveBeenCalledWith(createAccount().forwardingAddress);
});

it('shows the new address after a confirmed replacement', async () => {
    const { api } = await renderApp({ route });
    api.setHandler('post', '/account/forwarding-address', () =>
        createAccount({ forwardingAddress: 'new@in.example.com' }),
    );

    await pressButton(/^Newsletter address/);
    await pressButton(/Replace address/);
    await pressButton('Get a new address');

    expect(await screen.findByRole('button', { name: /new@in.example.com/ })).toBeOnTheScreen();
});

it('does not suggest linking a device while the devices are loading', async () => {
    const api = createFakeApi();
    api.setHandler('get', '/devices', waitUntilAborted);

    await renderApp({ api, route });

    expect(await screen.findByRole('button', { name: /^Devices/ })).toHaveTextContent('Devices');
});

it('reloads the devices on pull to refresh', async () => {
    const api = createFakeApi();
    api.setHandler('get', '/devices', () => ({ devices: [] }));
    await renderScreen(<AccountScreen />, { api });
    await screen.findByText('Link your e-reader');
    api.setHandler('get', '/devices', () => ({ devices: [createKindle()] }));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Kindle')).toBeOnTheScreen();
});

it('sets the selected appearance', async () => {
    await renderApp({ route });

    await pressButton(/Appearance/);
    await userEvent.press(await screen.findByRole('radio', { name: /Dark/ }));

    expect(useAppearanceStore.getState().appearance).toBe('dark');
});

it('shows the time zone that was selected from a search', async () => {
    const { api } = await renderApp({ route });
    api.setHandler('patch', '/account', ({ body }) => createAccount(body));

    await pressButton(/Time zone/);
    await userEvent.paste(await screen.findByLabelText('Search for a city or country'), 'japan');
    await userEvent.press(await screen.findByRole('radio', { name: /Tokyo/ }));

    expect(await screen.findByRole('button', { name: /Tokyo/ })).toBeOnTheScreen();
});

describe('sign out', () => {
    async function renderOffline(): Promise<void> {
        await renderApp({
            route,
            services: { network: createTestNetwork({ isConnected: false }) },
        });
    }

    it('ends the session on the server', async () => {
        const { api } = await renderApp({ route });
        api.setHandler('delete', '/auth/session', () => undefined);

        await pressButton('Sign out');
        await pressButton('Sign out of this phone');

        await waitFor(() => expect(api.getRequests('delete', '/auth/session')).toHaveLength(1));
    });

    it('returns to Welcome without a network or a cached account', async () => {
        await renderOffline();

        await pressButton('Sign out');
        await pressButton('Sign out of this phone');

        await waitFor(() => expect(getCurrentRouteName()).toBe('Welcome'));
    });

    it('warns of a pending save', async () => {
        await renderOffline();
        await act(() => saveLink('https://example.org/essay'));

        await pressButton('Sign out');

        expect(await screen.findByText(/One link hasn’t been saved/)).toBeOnTheScreen();
    });
});
