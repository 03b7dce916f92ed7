import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDeferredResponse } from '@test/deferredResponse';
import { createErrorResponse, type FakeApi } from '@test/fakeApi';
import { createKindle, createTablet } from '@test/fixtures/device';
import { createIssueApi, type IssueApiState } from '@test/fixtures/issueApi';
import { createItem } from '@test/fixtures/item';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { createTestNetwork } from '@test/testServices';
import { pressButton } from '@test/userActions';

const queuedItems = ['Maps', 'Trains'].map((title, queuePosition) =>
    createItem({ id: title, title, state: 'queued', queuePosition }),
);

async function renderIssueTab(
    state: IssueApiState = {},
    network = createTestNetwork(),
): Promise<FakeApi> {
    const api = createIssueApi({
        queuedItems,
        devices: [createKindle(), createTablet()],
        ...state,
    });
    await renderApp({ api, services: { network }, route: { name: 'Issue' } });
    return api;
}

async function waitForIssueRequest(api: FakeApi): Promise<unknown> {
    await waitFor(() => expect(getCurrentRouteName()).toBe('IssueHistory'));
    return api.getRequests('post', '/issues')[0]?.body;
}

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

    expect(await screen.findByText(/changes to the queue haven’t been saved/)).toBeOnTheScreen();
    expect(api.getRequests('post', '/issues')).toEqual([]);
});

it('shows a refusal in the target sheet', async () => {
    const api = await renderIssueTab();
    api.setHandler('post', '/issues', () => createErrorResponse(429, 'daily_issue_limit_reached'));

    await pressButton('Build & send');
    await pressButton('Send issue');

    expect(await screen.findByText(/limit of 50 issues a day/)).toBeOnTheScreen();
});

it('shows a refusal that arrives after a dismissal as a toast', async () => {
    const { response, sendResponse } = createDeferredResponse();
    const api = await renderIssueTab();
    api.setHandler('post', '/issues', () => response);
    await pressButton('Build & send');
    await pressButton('Send issue');
    await pressButton('Close');
    await waitFor(() => expect(screen.queryByText('Where should it go?')).not.toBeOnTheScreen());

    sendResponse(createErrorResponse(429, 'daily_issue_limit_reached'));

    expect(await screen.findByText(/limit of 50 issues a day/)).toBeOnTheScreen();
});

it('disables Send issue when the connection drops while the sheet is open', async () => {
    const network = createTestNetwork();
    await renderIssueTab({}, network);
    await pressButton('Build & send');
    const button = await screen.findByRole('button', { name: 'Send issue' });

    await act(async () => network.setConnected(false));

    expect(button).toBeDisabled();
});

it('disables Build & send with a note while offline', async () => {
    const network = createTestNetwork();
    await renderIssueTab({}, network);
    const button = await screen.findByRole('button', { name: 'Build & send' });

    await act(async () => network.setConnected(false));

    expect(button).toBeDisabled();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('disables Build & send while no queued item is ready', async () => {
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
