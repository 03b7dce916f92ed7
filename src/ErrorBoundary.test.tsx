import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { ErrorBoundary } from '@/ErrorBoundary';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { formatTime } from '@/i18n/formatters';
import { createFakeApi } from '@test/fakeApi';
import { createAccount } from '@test/fixtures/account';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

/** Throws while the account's time zone is invalid. */
function EpochTime(): ReactElement {
    const account = useAccountQuery().data;
    return <Text>{account && formatTime(0, account.timezone)}</Text>;
}

it('discards the cached data that caused a rendering error on Retry', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const api = createFakeApi();
    api.setHandler('get', '/account', () => createAccount({ timezone: 'Mars/Gale' }));
    await renderScreen(
        <ErrorBoundary>
            <EpochTime />
        </ErrorBoundary>,
        { api },
    );
    await screen.findByRole('button', { name: 'Retry' });
    api.setHandler('get', '/account', () => createAccount({ timezone: 'UTC' }));

    await pressButton('Retry');

    expect(await screen.findByText('00:00')).toBeOnTheScreen();
});
