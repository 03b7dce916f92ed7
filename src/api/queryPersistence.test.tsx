import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createPersistOptions } from '@/api/queryPersistence';
import { Text } from '@/components/Text';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { endSession, startSession } from '@/features/auth/stores/sessionStore';
import { createFakeApi, type FakeApi } from '@test/fakeApi';
import { createAccount, TEST_SESSION } from '@test/fixtures/account';
import { renderScreen } from '@test/renderScreen';

const STORAGE_KEY = `queries.${TEST_SESSION.userId}`;
const { email } = createAccount();

function AccountEmail(): ReactElement {
    return <Text>{useAccountQuery().data?.email}</Text>;
}

async function persistAccountAndDisconnect(): Promise<FakeApi> {
    const { api } = await renderScreen(<AccountEmail />);
    await waitFor(async () => expect(await AsyncStorage.getItem(STORAGE_KEY)).toContain(email));
    api.setReachable(false);
    return api;
}

it('shows persisted data after a restart with an unreachable server', async () => {
    const api = await persistAccountAndDisconnect();
    screen.unmount();

    await renderScreen(<AccountEmail />, { api });

    expect(await screen.findByText(email)).toBeOnTheScreen();
});

it('restores a cache that version 1.0.0 of the app wrote', async () => {
    const state = { data: createAccount(), dataUpdatedAt: 1, status: 'success' };
    const queries = [{ queryKey: ['account'], queryHash: '["account"]', state }];
    const cache = { buster: '1.0.0', timestamp: 1, clientState: { mutations: [], queries } };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(cache));
    const api = createFakeApi();
    api.setReachable(false);

    await renderScreen(<AccountEmail />, { api });

    expect(await screen.findByText(email)).toBeOnTheScreen();
});

it('shows no data of the previous account to the next one', async () => {
    await persistAccountAndDisconnect();

    await act(async () => startSession({ token: 'next-token', userId: 'next-user' }));

    expect(screen.queryByText(email)).not.toBeOnTheScreen();
});

it('deletes persisted data at sign-out', async () => {
    await persistAccountAndDisconnect();

    await act(async () => endSession());

    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

it('ignores a delayed write of an earlier session of the same account', async () => {
    const { persister } = createPersistOptions(TEST_SESSION);
    startSession({ ...TEST_SESSION, token: 'next-token' });

    await persister.persistClient({
        buster: '',
        timestamp: 1,
        clientState: { mutations: [], queries: [] },
    });

    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});
