import { screen, userEvent } from '@testing-library/react-native';

import type { SearchResult } from '@/api/generated/schema';
import { createItem } from '@test/fixtures/item';
import { createItemApi, createItems, type ItemApi } from '@test/fixtures/itemApi';
import { findRow } from '@test/itemRows';
import { renderApp } from '@test/renderApp';

async function renderSearch(results: SearchResult[], isTruncated = false): Promise<ItemApi> {
    const api = createItemApi([createItem({ title: 'Tides' })]);
    api.setHandler('get', '/search', () => ({ items: results, isTruncated }));
    await renderApp({ api, route: { name: 'Search' } });
    await screen.findByText('Tides', { includeHiddenElements: true });
    return api;
}

function typeSearchText(text: string): Promise<void> {
    return userEvent.type(screen.getByLabelText('Search your library'), text);
}

describe('SearchScreen', () => {
    it('shows the snippet of a result', async () => {
        const snippet = [
            { text: 'the spring ', isMatch: false },
            { text: 'tide', isMatch: true },
        ];
        await renderSearch([{ ...createItem(), snippet }]);

        await typeSearchText('tide');

        expect(await screen.findByText('the spring tide')).toBeOnTheScreen();
    });

    it('reports truncated results', async () => {
        await renderSearch(
            createItems(30).map((item) => ({ ...item, snippet: [] })),
            true,
        );

        await typeSearchText('article');

        expect(await screen.findByText(/the 30 best matches/)).toBeOnTheScreen();
    });

    it('sends one request for text that is typed without a pause', async () => {
        jest.useFakeTimers();
        const api = await renderSearch([]);

        await typeSearchText('tide ');

        await screen.findByText('No matches');
        expect(api.getRequests('get', '/search').map(({ query }) => query.q)).toEqual(['tide']);
    });

    it('searches the cached titles when the server is unreachable', async () => {
        const api = await renderSearch([]);
        api.setReachable(false);

        await typeSearchText('tide');

        expect(await findRow('Tides')).toBeOnTheScreen();
    });
});
