import AsyncStorage from '@react-native-async-storage/async-storage';
import {
    act,
    screen,
    userEvent,
    waitFor,
    waitForElementToBeRemoved,
} from '@testing-library/react-native';

import type { ItemPage } from '@/api/generated/schema';
import { archiveItem, queueItem } from '@/features/items/itemActions';
import { saveLink } from '@/features/items/saveLink';
import { getPendingOperations, useOperationStore } from '@/features/offline/stores/operationStore';
import { createErrorResponse } from '@test/fakeApi';
import { TEST_SESSION } from '@test/fixtures/account';
import { createItem } from '@test/fixtures/item';
import { createItemApi, type ItemApi } from '@test/fixtures/itemApi';
import { findRow, hasRow } from '@test/itemRows';
import { renderApp } from '@test/renderApp';
import { createTestNetwork, type TestNetwork } from '@test/testServices';
import { pressButton } from '@test/userActions';

const URL_A = 'https://example.org/a';
const URL_B = 'https://example.org/b';
const item = createItem({ title: 'Tides' });

let api: ItemApi;
let network: TestNetwork;

beforeEach(async () => {
    api = createItemApi([item, createItem({ title: 'Maps' })]);
    network = createTestNetwork();
    await renderApp({ api, services: { network } });
    await findRow('Tides');
});

async function failToSaveLinkA(): Promise<void> {
    api.setHandler('post', '/items', ({ body }) =>
        body.url === URL_A ? createErrorResponse(500, 'internal_error') : api.saveLink(body),
    );
    await act(() => saveLink(URL_A));
}

describe('without a connection', () => {
    it('shows the cached inbox with its pending changes after a restart', async () => {
        const storageKey = `queries.${TEST_SESSION.userId}`;
        await waitFor(async () =>
            expect(await AsyncStorage.getItem(storageKey)).toContain('Tides'),
        );
        act(() => network.setConnected(false));
        await act(async () => queueItem(item));
        await act(() => saveLink(URL_A));
        screen.unmount();
        useOperationStore.setState(useOperationStore.getInitialState());

        await renderApp({ api, services: { network } });

        expect(await findRow('Tides', 'Queued')).toBeOnTheScreen();
        expect(await findRow('example.org/a', 'Waiting to save')).toBeOnTheScreen();
    });

    it('derives a filter that was never loaded from the cached inbox', async () => {
        act(() => network.setConnected(false));

        await userEvent.press(screen.getByRole('radio', { name: 'Unread' }));

        expect(await findRow('Tides')).toBeOnTheScreen();
    });

    it('lists a pending change under a filter that was never loaded', async () => {
        act(() => network.setConnected(false));
        await act(async () => archiveItem(item));

        await userEvent.press(screen.getByRole('radio', { name: 'Archived' }));

        expect(await findRow('Tides', 'Archived')).toBeOnTheScreen();
    });

    it('shows the offline state for a filter without cached items', async () => {
        act(() => network.setConnected(false));

        await userEvent.press(screen.getByRole('radio', { name: 'Archived' }));

        expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    });

    it('closes the menu of a pending save once the save is sent', async () => {
        act(() => network.setConnected(false));
        await act(() => saveLink(URL_A));
        await userEvent.press(await findRow('example.org/a', 'Waiting to save'));
        await screen.findByText('Don’t save');

        act(() => network.setConnected(true));

        await waitForElementToBeRemoved(() => screen.getByText('Don’t save'));
    });

    it('subtracts a pending archive from the unread count', async () => {
        await screen.findByText(/2 unread/);
        act(() => network.setConnected(false));

        await act(async () => archiveItem(item));

        expect(screen.getByText(/1 unread/)).toBeOnTheScreen();
    });
});

describe('with a failing server', () => {
    it('saves link B while pending link A gets 500 and stays visible', async () => {
        await failToSaveLinkA();

        await act(() => saveLink(URL_B));

        expect(await findRow(URL_B, 'Unread')).toBeOnTheScreen();
        expect(await findRow('example.org/a', 'Couldn’t save')).toBeOnTheScreen();
    });

    it('retries a failed save from its row', async () => {
        await failToSaveLinkA();
        await userEvent.press(await findRow('example.org/a', 'Couldn’t save'));
        api.setHandler('post', '/items', ({ body }) => api.saveLink(body));

        await pressButton('Retry');

        expect(await findRow(URL_A, 'Unread')).toBeOnTheScreen();
    });
});

it('does not revert a confirmed archive when an older list response arrives', async () => {
    const stalePage = { items: api.items, nextCursor: null };
    const resolvers: ((page: ItemPage) => void)[] = [];
    api.setHandler('get', '/items', () => new Promise((resolve) => resolvers.push(resolve)));
    act(() => screen.getByTestId('itemList').props.refreshControl.props.onRefresh());
    await act(async () => archiveItem(item));
    await waitFor(() => expect(api.items[0]?.state).toBe('archived'));

    await act(async () => resolvers.forEach((resolve) => resolve(stalePage)));

    await waitFor(() =>
        expect(screen.getByTestId('itemList').props.refreshControl.props.refreshing).toBe(false),
    );
    await waitFor(() => expect(getPendingOperations()).toEqual([]));
    expect(hasRow('Tides')).toBe(false);
});
