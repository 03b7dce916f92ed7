import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { IDLE_POLL_INTERVAL_MS } from '@/features/items/itemPolling';
import { SourcesScreen } from '@/features/sources/screens/SourcesScreen';
import { createErrorResponse, waitUntilAborted } from '@test/fakeApi';
import { createSource, createSourceApi } from '@test/fixtures/source';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

const source = createSource({ title: 'Field Notes', unreadCount: 6 });
const flaggedSource = createSource({ id: source.id, isFlagged: true, failureCause: 'timed_out' });
const manySources = Array.from({ length: 5_000 }, (_, index) =>
    createSource({ title: `Feed ${index}` }),
);

it('offers to follow a feed when the account has no source', async () => {
    await renderScreen(<SourcesScreen />, { api: createSourceApi() });

    expect(await screen.findByText('Follow your first site')).toBeOnTheScreen();
});

it('shows the cause when the list fails to load', async () => {
    const api = createSourceApi();
    api.setHandler('get', '/sources', () => createErrorResponse(429, 'rate_limited'));

    await renderScreen(<SourcesScreen />, { api });

    expect(await screen.findByText(/Wait a minute/)).toBeOnTheScreen();
});

it('labels a row with its unread count', async () => {
    await renderScreen(<SourcesScreen />, { api: createSourceApi({ sources: [source] }) });

    expect(
        await screen.findByRole('button', { name: /^Field Notes.*6 unread$/ }),
    ).toBeOnTheScreen();
});

it("opens a source's items from its row", async () => {
    await renderApp({ api: createSourceApi({ sources: [source] }), route: { name: 'Sources' } });

    await pressButton(/^Field Notes/);

    expect(getCurrentRouteName()).toBe('SourceItems');
});

it('lists a source that the server adds while the screen is focused', async () => {
    jest.useFakeTimers();
    const { api } = await renderScreen(<SourcesScreen />, { api: createSourceApi() });
    await screen.findByText('Follow your first site');

    api.setHandler('get', '/sources', () => ({ sources: [source] }));
    await act(() => jest.advanceTimersByTimeAsync(IDLE_POLL_INTERVAL_MS));

    expect(await screen.findByText('Field Notes')).toBeOnTheScreen();
});

it('ends edit mode on hardwareBackPress', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderScreen(<SourcesScreen />, { api: createSourceApi({ sources: [source] }) });
    await screen.findByText('Field Notes');
    await pressButton('More');
    await pressButton(/^Edit sources/);
    await screen.findByText('Choose a source to change');

    await act(async () =>
        addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
    );

    expect(screen.getByText('1 feed')).toBeOnTheScreen();
});

it('shows a source as muted before the server responds', async () => {
    jest.useFakeTimers();
    const api = createSourceApi({ sources: [source] });
    api.setHandler('patch', '/sources/{id}', waitUntilAborted);
    await renderScreen(<SourcesScreen />, { api });

    await pressButton('Mute Field Notes');

    expect(await screen.findByText('Muted')).toBeOnTheScreen();
    expect(api.getRequests('patch', '/sources/{id}')[0]?.body).toEqual({ muted: true });
});

it('reverts a mute that does not reach the server', async () => {
    const api = createSourceApi({ sources: [source] });
    await renderScreen(<SourcesScreen />, { api });
    await screen.findByText('Field Notes');
    api.setReachable(false);

    await pressButton('Mute Field Notes');

    expect(await screen.findByText(/Couldn’t reach Inkfold/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Mute Field Notes' })).toBeOnTheScreen();
});

it('clears the error flag after a successful retry', async () => {
    const api = createSourceApi({ sources: [flaggedSource] });
    api.setHandler('post', '/sources/{id}/retry', () => source);
    await renderScreen(<SourcesScreen />, { api });

    await pressButton('Retry Field Notes');

    expect(await screen.findByText(/^Updated/)).toBeOnTheScreen();
});

it('names the cause after a failed retry', async () => {
    const api = createSourceApi({ sources: [flaggedSource] });
    api.setHandler('post', '/sources/{id}/retry', () => flaggedSource);
    await renderScreen(<SourcesScreen />, { api });

    await pressButton('Retry Field Notes');

    expect(await screen.findByText('The site takes too long to answer.')).toBeOnTheScreen();
});

it('mounts a bounded number of rows for 5,000 feeds', async () => {
    await renderScreen(<SourcesScreen />, { api: createSourceApi({ sources: manySources }) });

    const titles = await screen.findAllByText(/^Feed \d+$/);

    expect(titles.length).toBeLessThan(50);
});

it('filters a long list by the search text', async () => {
    await renderScreen(<SourcesScreen />, { api: createSourceApi({ sources: manySources }) });

    await userEvent.paste(await screen.findByLabelText('Find a source'), '4999');

    expect(await screen.findByText('Feed 4999')).toBeOnTheScreen();
});
