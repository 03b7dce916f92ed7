import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { useItemQuery } from '@/features/items/hooks/itemDetailQueries';
import { queueItem } from '@/features/items/itemActions';
import { PROCESSING_POLL_INTERVAL_MS } from '@/features/items/itemPolling';
import type { FileCache } from '@/services/fileCache/fileCache';
import { waitUntilAborted } from '@test/fakeApi';
import { createItem } from '@test/fixtures/item';
import { ARTICLE_HTML, createItemApi } from '@test/fixtures/itemApi';
import { renderScreen } from '@test/renderScreen';
import { createTestNetwork } from '@test/testServices';

const item = createItem();

function ItemProbe(): ReactElement {
    const { data } = useItemQuery(item.id);
    return (
        <>
            <Text>{data?.html}</Text>
            <Text>{data?.state}</Text>
        </>
    );
}

async function createCacheWithOpenedItem(): Promise<FileCache> {
    const { services } = await renderScreen(<ItemProbe />, { api: createItemApi([item]) });
    await screen.findByText(ARTICLE_HTML);
    screen.unmount();
    return services.fileCache;
}

describe('useItemQuery', () => {
    it('returns an opened item after a restart without a network', async () => {
        const fileCache = await createCacheWithOpenedItem();
        const network = createTestNetwork({ isConnected: false });

        await renderScreen(<ItemProbe />, { services: { fileCache, network } });

        expect(await screen.findByText(ARTICLE_HTML)).toBeOnTheScreen();
    });

    it('returns a cached item before the server answers', async () => {
        const fileCache = await createCacheWithOpenedItem();
        const api = createItemApi();
        api.setHandler('get', '/items/{id}', waitUntilAborted);

        await renderScreen(<ItemProbe />, { api, services: { fileCache } });

        expect(await screen.findByText(ARTICLE_HTML)).toBeOnTheScreen();
    });

    it('polls a processing item until it has text', async () => {
        jest.useFakeTimers();
        const api = createItemApi([{ ...item, status: 'processing' }]);
        await renderScreen(<ItemProbe />, { api });
        await screen.findByText('inbox');

        api.items = [item];
        await act(() => jest.advanceTimersByTimeAsync(PROCESSING_POLL_INTERVAL_MS));

        expect(await screen.findByText(ARTICLE_HTML)).toBeOnTheScreen();
    });

    it('stops polling a processing item after status 404', async () => {
        jest.useFakeTimers();
        const api = createItemApi([{ ...item, status: 'processing' }]);
        await renderScreen(<ItemProbe />, { api });
        await screen.findByText('inbox');
        api.items = [];
        await waitForElementToBeRemoved(() => screen.getByText('inbox'));
        const requestCount = api.getRequests('get', '/items/{id}').length;

        await act(() => jest.advanceTimersByTimeAsync(3 * PROCESSING_POLL_INTERVAL_MS));

        expect(api.getRequests('get', '/items/{id}')).toHaveLength(requestCount);
    });

    it('applies a pending change', async () => {
        await renderScreen(<ItemProbe />, { api: createItemApi([item]) });
        await screen.findByText('inbox');

        await act(async () => queueItem(item));

        expect(screen.getByText('queued')).toBeOnTheScreen();
    });
});
