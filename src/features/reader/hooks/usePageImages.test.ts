import { act, waitFor } from '@testing-library/react-native';

import { createItem } from '@test/fixtures/item';
import { renderReader } from '@test/fixtures/readerPage';
import { createTestNetwork } from '@test/testServices';

it('answers an image request with a data URI', async () => {
    const { page } = await renderReader(createItem());

    await page.sendEvent({ type: 'imageRequested', source: '/images/figure.jpg' });

    await waitFor(() =>
        expect(page.getLastCommand('setImage')).toMatchObject({
            dataUri: `data:image/jpeg;base64,${btoa('image')}`,
        }),
    );
});

it('caches the images that the page has not requested', async () => {
    const { services } = await renderReader(createItem({ state: 'archived' }));

    await waitFor(async () =>
        expect(await services.fileCache.readText('figure.jpg')).toBe('image'),
    );
});

it('sends retryImages when the connection returns', async () => {
    const network = createTestNetwork();
    const { page } = await renderReader(createItem(), { services: { network } });
    act(() => network.setConnected(false));

    act(() => network.setConnected(true));

    expect(page.getLastCommand('retryImages')).toBeDefined();
});
