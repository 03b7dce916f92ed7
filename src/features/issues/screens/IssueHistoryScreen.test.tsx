import { act, screen, waitFor } from '@testing-library/react-native';

import { PROCESSING_POLL_INTERVAL_MS } from '@/features/items/itemPolling';
import { createKindle, createTablet } from '@test/fixtures/device';
import { createDelivery, createFailedDelivery, createIssue } from '@test/fixtures/issue';
import { createIssueApi, type IssueApiState } from '@test/fixtures/issueApi';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import type { TestContext } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

const undeliveredIssue = createIssue({ deliveries: [createFailedDelivery()] });
const buildingIssue = createIssue({
    status: 'building',
    deliveries: [createDelivery({ status: 'pending', attempts: 0 })],
});

function renderHistory(state: IssueApiState = {}): Promise<TestContext> {
    const api = createIssueApi({ issues: [createIssue()], devices: [createKindle()], ...state });
    return renderApp({ api, route: { name: 'IssueHistory' } });
}

async function selectMenuAction(label: string): Promise<void> {
    await pressButton('More options for Issue 12');
    await pressButton(label);
}

async function finishBuild({ api }: TestContext): Promise<void> {
    api.setHandler('get', '/issues', () => ({ issues: [createIssue()], nextCursor: null }));
    await act(() => jest.advanceTimersByTimeAsync(PROCESSING_POLL_INTERVAL_MS));
}

it('opens a pressed issue in IssueReader', async () => {
    await renderHistory();

    await pressButton(/^Issue 12/);

    expect(getCurrentRouteName()).toBe('IssueReader');
});

it('polls a building issue until it is sent', async () => {
    jest.useFakeTimers();
    const context = await renderHistory({ issues: [buildingIssue] });
    await screen.findByText('Typesetting your issue…');

    await finishBuild(context);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('refetches the queue when a delivery finishes', async () => {
    jest.useFakeTimers();
    const context = await renderHistory({ issues: [buildingIssue] });
    await screen.findByText('Typesetting your issue…');
    const requestCount = context.api.getRequests('get', '/queue').length;

    await finishBuild(context);

    await waitFor(() =>
        expect(context.api.getRequests('get', '/queue').length).toBeGreaterThan(requestCount),
    );
});

it('loads the next page at the end of the list', async () => {
    const api = createIssueApi();
    api.setHandler('get', '/issues', ({ query }) =>
        query.cursor === '12'
            ? { issues: [createIssue({ id: 'issue-11', title: 'Issue 11' })], nextCursor: null }
            : { issues: [createIssue()], nextCursor: '12' },
    );

    await renderApp({ api, route: { name: 'IssueHistory' } });

    expect(await screen.findByText('Issue 11')).toBeOnTheScreen();
});

it('navigates from a revoked link to LinkTablet', async () => {
    await renderHistory({
        issues: [undeliveredIssue],
        devices: [createTablet({ status: 'error' })],
    });

    await pressButton('Link again');

    expect(getCurrentRouteName()).toBe('LinkTablet');
});

it('resends a failed delivery to its own target only', async () => {
    const { api } = await renderHistory({
        issues: [undeliveredIssue],
        devices: [createKindle(), createTablet()],
    });

    await pressButton('Send again');

    await screen.findByText('Sending Issue 12 to your reMarkable');
    expect(api.getRequests('post', '/issues/{id}/deliveries')[0]?.body).toEqual({
        targets: ['tablet'],
    });
});

it('opens Paywall instead of resending without a subscription', async () => {
    await renderHistory({ isEntitled: false });

    await selectMenuAction('Send again to Kindle');

    await waitFor(() => expect(getCurrentRouteName()).toBe('Paywall'));
});

it('reports the count of items returned to the inbox', async () => {
    const { api } = await renderHistory();
    api.setHandler('post', '/issues/{id}/return-items', () => ({ returnedCount: 3 }));

    await selectMenuAction('Return articles to inbox');

    expect(await screen.findByText('3 articles are back in your inbox')).toBeOnTheScreen();
});

it.each([
    { label: 'Share EPUB', format: 'epub', mimeType: 'application/epub+zip' },
    { label: 'Share PDF', format: 'pdf', mimeType: 'application/pdf' },
] as const)(
    'shares the $format file without a subscription',
    async ({ label, format, mimeType }) => {
        const { api, services } = await renderHistory({ isEntitled: false });
        api.setHandler('get', `/issues/{id}/${format}`, () => new Response('file content'));

        await selectMenuAction(label);

        await waitFor(() =>
            expect(services.fileTransfer.shareFile).toHaveBeenCalledWith(
                expect.objectContaining({ fileName: `Inkfold 12.${format}`, mimeType }),
            ),
        );
    },
);
