import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { queueItem } from '@/features/items/itemActions';
import { createErrorResponse, type FakeApi } from '@test/fakeApi';
import { createKindle, createTablet } from '@test/fixtures/device';
import { createIssuePreview } from '@test/fixtures/issue';
import { createIssueApi, type IssueApiState } from '@test/fixtures/issueApi';
import { createItem } from '@test/fixtures/item';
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
    const api = createIssueApi({
        queuedItems,
        devices: [createKindle(), createTablet()],
        ...state,
    });
    api.setHandler('put', '/queue', () => ({ items: queuedItems }));
    await renderApp({ api, route: { name: 'Issue' } });
    return api;
}

async function waitForQueueRequest(api: FakeApi): Promise<unknown> {
    await waitFor(() => expect(api.getRequests('put', '/queue')).toHaveLength(1));
    return api.getRequests('put', '/queue')[0]?.body;
}

async function waitForIssueRequest(api: FakeApi): Promise<unknown> {
    await waitFor(() => expect(getCurrentRouteName()).toBe('IssueHistory'));
    return api.getRequests('post', '/issues')[0]?.body;
}

describe('queue', () => {
    it('shows the item count and the total minutes', async () => {
        await renderIssueTab();

        expect(await screen.findByText('3 articles · 30 min')).toBeOnTheScreen();
    });

    it('navigates from an empty queue to Inbox', async () => {
        await renderIssueTab({ queuedItems: [] });

        await pressButton('Choose articles');

        expect(getCurrentRouteName()).toBe('Inbox');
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
        const contentsCard = await screen.findByRole('button', { name: 'Preview Issue 12' });
        act(() => network.setConnected(false));

        await act(async () => queueItem(createItem({ sourceTitle: 'Outland' })));

        expect(contentsCard).toHaveTextContent(/Outland/);
    });

    it('gives the reason for each omitted item in the preview', async () => {
        const preview = createIssuePreview({
            omittedItems: [{ itemId: 'Tides', title: 'Tides', reason: 'failed' }],
        });
        await renderIssueTab({ preview });

        await pressButton('Preview Issue 12');

        expect(await screen.findByText('Its text couldn’t be loaded')).toBeOnTheScreen();
    });
});

describe('Build & send', () => {
    it('targets every device by default', async () => {
        const api = await renderIssueTab();

        await pressButton('Build & send');
        await pressButton('Send issue');

        expect(await waitForIssueRequest(api)).toEqual({ targets: ['mailin', 'tablet'] });
    });

    it('omits a deselected device from the targets', async () => {
        const api = await renderIssueTab();

        await pressButton('Build & send');
        await userEvent.press(await screen.findByRole('checkbox', { name: /Kindle/ }));
        await pressButton('Send issue');

        expect(await waitForIssueRequest(api)).toEqual({ targets: ['tablet'] });
    });

    it('targets no device when the app alone is selected', async () => {
        const api = await renderIssueTab();

        await pressButton('Build & send');
        await userEvent.press(await screen.findByRole('checkbox', { name: /In the app only/ }));
        await pressButton('Build issue');

        expect(await waitForIssueRequest(api)).toEqual({ targets: ['app'] });
    });

    it('creates no issue while a queue change is unconfirmed', async () => {
        const api = await renderIssueTab();
        api.setHandler('put', '/queue', () => createErrorResponse(500, 'internal_error'));
        await pressButton(/Trains/);
        await pressButton('Move up');

        await pressButton('Build & send');
        await pressButton('Send issue');

        expect(
            await screen.findByText(/changes to the queue haven’t been saved/),
        ).toBeOnTheScreen();
        expect(api.getRequests('post', '/issues')).toEqual([]);
    });

    it('shows a refusal in the target sheet', async () => {
        const api = await renderIssueTab();
        api.setHandler('post', '/issues', () =>
            createErrorResponse(429, 'daily_issue_limit_reached'),
        );

        await pressButton('Build & send');
        await pressButton('Send issue');

        expect(await screen.findByText(/limit of 50 issues a day/)).toBeOnTheScreen();
    });

    it('is disabled with a note while offline', async () => {
        const network = createTestNetwork();
        await renderApp({
            api: createIssueApi({ queuedItems }),
            services: { network },
            route: { name: 'Issue' },
        });
        const button = await screen.findByRole('button', { name: 'Build & send' });

        await act(async () => network.setConnected(false));

        expect(button).toBeDisabled();
        expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    });

    it('is disabled while no queued item is ready', async () => {
        await renderIssueTab({ queuedItems: [createItem({ state: 'queued', status: 'failed' })] });

        expect(await screen.findByRole('button', { name: 'Build & send' })).toBeDisabled();
    });

    it('acceptance check 10: opens Paywall when the subscription has expired', async () => {
        await renderIssueTab({ isEntitled: false });
        await screen.findByText('Paused until you renew your plan');

        await pressButton('Build & send');

        expect(getCurrentRouteName()).toBe('Paywall');
    });

    it('closes the target sheet when status 402 opens Paywall', async () => {
        const api = await renderIssueTab();
        api.setHandler('post', '/issues', () => createErrorResponse(402, 'subscription_required'));

        await pressButton('Build & send');
        await pressButton('Send issue');

        await waitFor(() =>
            expect(
                screen.queryByText('Where should it go?', { includeHiddenElements: true }),
            ).not.toBeOnTheScreen(),
        );
        expect(getCurrentRouteName()).toBe('Paywall');
    });
});
