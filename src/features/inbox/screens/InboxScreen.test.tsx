import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { SWIPE_THRESHOLD } from '@/features/inbox/components/SwipeBackground';
import { IDLE_POLL_INTERVAL_MS, PROCESSING_POLL_INTERVAL_MS } from '@/features/items/itemPolling';
import { createAccount } from '@test/fixtures/account';
import { createItem } from '@test/fixtures/item';
import { createItemApi, createItems, getRequestBodies, type ItemApi } from '@test/fixtures/itemApi';
import { findRow, hasRow, swipeRow } from '@test/itemRows';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const item = createItem({ title: 'Tides' });

async function renderInbox(listedItem = item): Promise<ItemApi> {
    const api = createItemApi([listedItem]);
    await renderApp({ api });
    await findRow('Tides');
    return api;
}

describe('list', () => {
    it('shows the forwarding address and the three steps to a new account', async () => {
        await renderApp({ api: createItemApi() });

        expect(await screen.findByText(createAccount().forwardingAddress)).toBeOnTheScreen();
        expect(screen.getByText('Three steps to your first issue')).toBeOnTheScreen();
    });

    it('opens Reader when a row is pressed', async () => {
        await renderInbox();

        await userEvent.press(await findRow('Tides'));

        expect(getCurrentRouteName()).toBe('Reader');
    });

    it('shows the empty state of the selected filter', async () => {
        await renderInbox();

        await userEvent.press(screen.getByRole('radio', { name: 'Files' }));

        expect(await screen.findByText('No files')).toBeOnTheScreen();
    });

    it('updates a processing item without a manual refresh', async () => {
        jest.useFakeTimers();
        const api = await renderInbox({ ...item, status: 'processing' });

        api.items = [item];
        await act(() => jest.advanceTimersByTimeAsync(PROCESSING_POLL_INTERVAL_MS));

        expect(await findRow('Tides', 'Unread')).toBeOnTheScreen();
    });

    it('shows a new item without requesting the second page again', async () => {
        jest.useFakeTimers();
        const api = createItemApi(createItems(4), 2);
        await renderApp({ api });
        await findRow('Article 3');

        api.items.unshift(item);
        await act(() => jest.advanceTimersByTimeAsync(IDLE_POLL_INTERVAL_MS));

        expect(await findRow('Tides')).toBeOnTheScreen();
        expect(api.getRequests('get', '/items').filter(({ query }) => query.cursor)).toHaveLength(
            1,
        );
    });
});

describe('swipes', () => {
    it('queues an item on a right swipe', async () => {
        const api = await renderInbox();

        await swipeRow(item, SWIPE_THRESHOLD);

        expect(hasRow('Tides', 'Queued')).toBe(true);
        await waitFor(() => expect(api.items).toMatchObject([{ state: 'queued' }]));
    });

    it('archives an item on a left swipe', async () => {
        const api = await renderInbox();

        await swipeRow(item, -SWIPE_THRESHOLD);

        expect(hasRow('Tides')).toBe(false);
        await waitFor(() => expect(api.items).toMatchObject([{ state: 'archived' }]));
    });

    it('names the archived item in the toast', async () => {
        await renderInbox();

        await swipeRow(item, -SWIPE_THRESHOLD);

        await screen.findByRole('button', { name: 'Undo' });
        expect(screen.getByText('Tides')).toBeOnTheScreen();
    });

    it('ignores a swipe that ends before the threshold', async () => {
        await renderInbox();

        await swipeRow(item, SWIPE_THRESHOLD - 1);

        expect(hasRow('Tides', 'Unread')).toBe(true);
    });

    it('restores the queue position when archiving is undone', async () => {
        const queuedItem = { ...item, state: 'queued', queuePosition: 4 } as const;
        const api = await renderInbox(queuedItem);
        await swipeRow(queuedItem, -SWIPE_THRESHOLD);

        await pressButton('Undo');

        expect(await findRow('Tides', 'Queued')).toBeOnTheScreen();
        await waitFor(() =>
            expect(getRequestBodies(api, 'patch', '/items/{id}')).toEqual([
                { state: 'archived' },
                { state: 'queued', queuePosition: 4 },
            ]),
        );
    });

    it.each([
        ['queue', 'queued'],
        ['archive', 'archived'],
    ])('offers %s as an accessibility action', async (actionName, state) => {
        const api = await renderInbox();

        fireEvent(await findRow('Tides'), 'accessibilityAction', { nativeEvent: { actionName } });

        await waitFor(() => expect(api.items).toMatchObject([{ state }]));
    });
});

describe('item menu', () => {
    it('deletes an item after confirmation', async () => {
        const api = await renderInbox();
        await pressButton('More actions for Tides');
        await pressButton('Delete');
        await screen.findByText('Delete this article?');

        await pressButton('Delete');

        await waitFor(() => expect(api.items).toEqual([]));
    });

    it('retries a failed item', async () => {
        const api = await renderInbox({ ...item, status: 'failed', failureCause: 'timed_out' });
        api.setHandler('post', '/items/{id}/retry', () => ({ ...item, status: 'processing' }));
        await pressButton('More actions for Tides');

        await pressButton('Retry');

        await waitFor(() => expect(api.getRequests('post', '/items/{id}/retry')).toHaveLength(1));
    });
});
