import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queueItem } from '@/features/items/itemActions';
import type { FakeApi } from '@test/fakeApi';
import { createIssuePreview } from '@test/fixtures/issue';
import { createIssueApi, type IssueApiState } from '@test/fixtures/issueApi';
import { createItem } from '@test/fixtures/item';
import { createSchedule } from '@test/fixtures/schedule';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { createTestNetwork } from '@test/testServices';
import { pressButton } from '@test/userActions';

const queuedItems = ['Maps', 'Ferries', 'Trains'].map((title, queuePosition) =>
    createItem({ id: title, title, minutes: 10, state: 'queued', queuePosition }),
);

const longQueue = Array.from({ length: 26 }, (_, index) =>
    createItem({
        id: `item-${index}`,
        title: `Article ${index}`,
        state: 'queued',
        queuePosition: index,
    }),
);

async function renderIssueTab(state: IssueApiState = {}): Promise<FakeApi> {
    const api = createIssueApi({ queuedItems, ...state });
    api.setHandler('put', '/queue', () => ({ items: queuedItems }));
    await renderApp({ api, route: { name: 'Issue' } });
    return api;
}

async function waitForQueueRequest(api: FakeApi): Promise<unknown> {
    await waitFor(() => expect(api.getRequests('put', '/queue')).toHaveLength(1));
    return api.getRequests('put', '/queue')[0]?.body;
}

it('shows the item count and the total minutes', async () => {
    await renderIssueTab();

    expect(await screen.findByText('3 articles · 30 min')).toBeOnTheScreen();
});

it('navigates from an empty queue to Inbox', async () => {
    await renderIssueTab({ queuedItems: [] });

    await pressButton('Choose articles');

    expect(getCurrentRouteName()).toBe('Inbox');
});

it.each([
    { settings: { enabled: true }, expectedText: /^Your schedule fills it/ },
    { settings: { enabled: false }, expectedText: /^Swipe right on an article in your inbox/ },
    {
        settings: { includeUnfiled: false },
        expectedText: /^Swipe right on an article in your inbox/,
    },
])('explains an empty queue for a schedule with $settings', async ({ settings, expectedText }) => {
    await renderIssueTab({ queuedItems: [], schedule: createSchedule(settings) });

    await screen.findByText(/^(Saturdays|Off) /);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('moves an item to index 0 from its menu', async () => {
    const api = await renderIssueTab();

    await pressButton(/Trains/);
    await pressButton('Move to top');

    expect(await waitForQueueRequest(api)).toEqual({ itemIds: ['Trains', 'Maps', 'Ferries'] });
});

it('moves an item down with an accessibility action', async () => {
    const api = await renderIssueTab();
    const row = await screen.findByRole('button', { name: /Maps/ });

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Move down' } });

    expect(await waitForQueueRequest(api)).toEqual({ itemIds: ['Ferries', 'Maps', 'Trains'] });
});

it('removes an item from its menu', async () => {
    const api = await renderIssueTab();
    api.setHandler('patch', '/items/{id}', () => createItem({ id: 'Maps' }));

    await pressButton(/Maps/);
    await pressButton('Remove from issue');

    expect(await screen.findByText('2 articles · 20 min')).toBeOnTheScreen();
});

it('shows the next page of a long queue on request', async () => {
    await renderIssueTab({ queuedItems: longQueue });

    await pressButton('Show more (1 left)');

    expect(await screen.findByText('Article 25')).toBeOnTheScreen();
});

it('keeps the hidden items last when a drag ends', async () => {
    const api = await renderIssueTab({ queuedItems: longQueue });
    await screen.findByText('Article 0');
    const data = [...longQueue.slice(1, 25), ...longQueue.slice(0, 1)];

    fireEvent(screen.UNSAFE_getByProps({ customHandle: true }), 'dragEnd', {
        data,
        fromIndex: 0,
        toIndex: 24,
    });

    expect(await waitForQueueRequest(api)).toEqual({
        itemIds: [...data.map(({ id }) => id), 'item-25'],
    });
});

it('lists an item that is queued offline in the contents', async () => {
    const network = createTestNetwork();
    await renderApp({ api: createIssueApi(), services: { network }, route: { name: 'Issue' } });
    await screen.findByRole('heading', { name: 'Issue 12' });
    await screen.findByText('What goes in this issue?');
    act(() => network.setConnected(false));

    await act(async () => queueItem(createItem({ sourceTitle: 'Outland' })));

    expect(screen.getByRole('button', { name: 'Preview Issue 12' })).toHaveTextContent(/Outland/);
});

it('gives the reason for each omitted item in the preview', async () => {
    const preview = createIssuePreview({
        omittedItems: [{ itemId: 'Tides', title: 'Tides', reason: 'failed' }],
    });
    await renderIssueTab({ preview });

    await pressButton('Preview Issue 12');

    expect(await screen.findByText('Its text couldn’t be loaded')).toBeOnTheScreen();
});
