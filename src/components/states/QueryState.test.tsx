import { act, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { SLOW_REQUEST_MS } from '@/components/states/LoadingState';
import { QueryState } from '@/components/states/QueryState';
import { Text } from '@/components/Text';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { createErrorResponse, createFakeApi, waitUntilAborted } from '@test/fakeApi';
import { createAccount } from '@test/fixtures/account';
import { renderScreen } from '@test/renderScreen';
import { createTestNetwork } from '@test/testServices';
import { pressButton } from '@test/userActions';

const account = createAccount();

function AccountEmail(): ReactElement {
    return <QueryState query={useAccountQuery()}>{({ email }) => <Text>{email}</Text>}</QueryState>;
}

it('shows the skeleton while the request is pending', async () => {
    const api = createFakeApi();
    api.setHandler('get', '/account', waitUntilAborted);

    await renderScreen(<AccountEmail />, { api });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('replaces a slow request when Retry is pressed', async () => {
    jest.useFakeTimers();
    const api = createFakeApi();
    api.setHandler('get', '/account', waitUntilAborted);
    await renderScreen(<AccountEmail />, { api });
    await act(() => jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS));
    api.setHandler('get', '/account', () => account);

    await pressButton('Retry');

    expect(await screen.findByText(account.email)).toBeOnTheScreen();
});

it('repeats a failed request when Retry is pressed', async () => {
    const api = createFakeApi();
    api.setHandler('get', '/account', () => createErrorResponse(404, 'not_found'));
    await renderScreen(<AccountEmail />, { api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.setHandler('get', '/account', () => account);

    await userEvent.press(retryButton);

    expect(await screen.findByText(account.email)).toBeOnTheScreen();
});

it('replaces the offline state with data when the network returns', async () => {
    const network = createTestNetwork({ isConnected: false });
    await renderScreen(<AccountEmail />, { services: { network } });
    await screen.findByRole('heading', { name: 'You’re offline' });

    act(() => network.setConnected(true));

    expect(await screen.findByText(account.email)).toBeOnTheScreen();
});
