import { waitFor } from '@testing-library/react-native';

import { readCachedItem } from '@/features/items/itemFiles';
import { loadImageDataUri } from '@/features/offline/cachedImages';
import { OfflineSync } from '@/features/offline/components/OfflineSync';
import { createErrorResponse } from '@test/fakeApi';
import { createItem } from '@test/fixtures/item';
import { ARTICLE_HTML, createItemApi } from '@test/fixtures/itemApi';
import { renderScreen } from '@test/renderScreen';

describe('prefetching', () => {
    it.each([
        ['an unread item', createItem()],
        ['a queued item that is read', createItem({ state: 'queued', isRead: true })],
    ])('caches the text of %s', async (_description, item) => {
        const { services } = await renderScreen(<OfflineSync />, { api: createItemApi([item]) });

        await waitFor(async () =>
            expect(await readCachedItem(services.fileCache, item.id)).toEqual({
                ...item,
                html: ARTICLE_HTML,
            }),
        );
    });

    it('makes the images of an article available without a connection', async () => {
        const api = createItemApi([createItem()]);
        const { fileCache } = (await renderScreen(<OfflineSync />, { api })).services;
        await waitFor(async () => expect(await fileCache.getUri('figure.jpg')).not.toBeNull());
        api.setReachable(false);

        const dataUri = await loadImageDataUri(fileCache, '/images/figure.jpg');

        expect(dataUri).toBe(`data:image/jpeg;base64,${btoa('image')}`);
    });

    it('continues with the next item after a failed download', async () => {
        const secondItem = createItem();
        const api = createItemApi([createItem(), secondItem]);
        api.setHandler('get', '/images/{id}', () => createErrorResponse(500, 'internal_error'));

        const { services } = await renderScreen(<OfflineSync />, { api });

        await waitFor(async () =>
            expect(await readCachedItem(services.fileCache, secondItem.id)).not.toBeNull(),
        );
    });
});
