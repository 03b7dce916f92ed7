import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { archiveItem } from '@/features/items/itemActions';
import { retryFailedOperations } from '@/features/offline/operationQueue';
import { createErrorResponse } from '@test/fakeApi';
import { createItem } from '@test/fixtures/item';
import { createItemApi, type ItemApi } from '@test/fixtures/itemApi';
import { findRow } from '@test/itemRows';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const item = createItem({ title: 'Tides' });

async function reviewFailedArchive(): Promise<ItemApi> {
    const api = createItemApi([item]);
    api.setHandler('patch', '/items/{id}', () => createErrorResponse(500, 'internal_error'));
    await renderApp({ api });
    await findRow('Tides');
    await act(async () => archiveItem(item));
    await pressButton('Review');
    return api;
}

it('reverts a failed change that the user discards', async () => {
    await reviewFailedArchive();

    await pressButton('Discard changes');

    expect(await findRow('Tides')).toBeOnTheScreen();
});

it('closes the sheet when an automatic retry succeeds', async () => {
    const api = await reviewFailedArchive();
    api.setHandler('patch', '/items/{id}', () => ({ ...item, state: 'archived' }));

    act(retryFailedOperations);

    await waitForElementToBeRemoved(() => screen.getByText('Not synced yet'));
});
