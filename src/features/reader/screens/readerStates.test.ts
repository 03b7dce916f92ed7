import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { waitUntilAborted } from '@test/fakeApi';
import { createItem } from '@test/fixtures/item';
import { createItemApi, type ItemApi } from '@test/fixtures/itemApi';
import { createTestPage, renderReader, type TestPage } from '@test/fixtures/readerPage';
import { findRow } from '@test/itemRows';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function openItem(api: ItemApi, itemId: string): Promise<TestPage> {
    const page = createTestPage();
    await renderApp({
        api,
        services: { HtmlView: page.HtmlView },
        route: { name: 'Reader', params: { itemId } },
    });
    return page;
}

it('shows the text once a processing item becomes ready', async () => {
    const item = createItem({ status: 'processing' });
    const api = createItemApi([item]);
    const page = await openItem(api, item.id);
    await screen.findByText(/Getting this ready/);

    api.items = [{ ...item, status: 'ready' }];

    await waitFor(() => expect(page.getHtml()).toContain('<p>Text</p>'));
});

it('shows the cause of a failure', async () => {
    const item = createItem({ status: 'failed', failureCause: 'not_found' });

    await openItem(createItemApi([item]), item.id);

    expect(await screen.findByText('The page has moved or no longer exists.')).toBeOnTheScreen();
});

it('retries a failed item', async () => {
    const item = createItem({ status: 'failed', failureCause: 'timed_out' });
    const api = createItemApi([item]);
    api.setHandler('post', '/items/{id}/retry', () => ({ ...item, status: 'processing' }));
    await openItem(api, item.id);

    await pressButton('Retry');

    await waitFor(() => expect(api.getRequests('post', '/items/{id}/retry')).toHaveLength(1));
});

it('labels a summary', async () => {
    const { page } = await renderReader(createItem({ isSummary: true }));

    expect(page.getHtml()).toContain('This is only a summary');
});

it('labels a cached summary although the list reports the full text', async () => {
    const item = createItem({ isSummary: true });
    const route = { name: 'Reader', params: { itemId: item.id } } as const;
    const { services } = await renderApp({ api: createItemApi([item]), route });
    await screen.findByRole('button', { name: 'Archive' });
    screen.unmount();
    const api = createItemApi([{ ...item, isSummary: false }]);
    api.setHandler('get', '/items/{id}', waitUntilAborted);
    const page = createTestPage();
    await renderApp({ api, services: { fileCache: services.fileCache, HtmlView: page.HtmlView } });

    await userEvent.press(await findRow(item.title));

    await waitFor(() => expect(page.getHtml()).toContain('This is only a summary'));
});

it('reports a deleted item', async () => {
    await openItem(createItemApi(), crypto.randomUUID());

    expect(await screen.findByText('This article is gone')).toBeOnTheScreen();
});

it('reports an uncached item while the server is unreachable', async () => {
    const api = createItemApi();
    api.setReachable(false);

    await openItem(api, crypto.randomUUID());

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
