import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SWIPE_THRESHOLD } from '@/features/inbox/components/SwipeBackground';
import { ItemThumbnail } from '@/features/items/components/ItemThumbnail';
import { getPendingOperations } from '@/features/offline/stores/operationStore';
import { createItem } from '@test/fixtures/item';
import { createItemApi, createItems } from '@test/fixtures/itemApi';
import { findRow, swipeRow } from '@test/itemRows';
import { renderApp } from '@test/renderApp';

// A row renders its thumbnail once, so the mock's calls count the renders of each row.
jest.mock('@/features/items/components/ItemThumbnail', () => ({
    ...jest.requireActual('@/features/items/components/ItemThumbnail'),
    ItemThumbnail: jest.fn(() => null),
}));

const ITEM_COUNT = 10_000;
const ROW_HEIGHT = 100;
const MAX_MOUNTED_ROW_COUNT = 20;

const swipedItem = createItem({ title: 'Tides' });
// The app prefetches a whole page of unread items, and here one page holds every item.
const readItems = createItems(ITEM_COUNT - 1).map((item) => ({ ...item, isRead: true }));

/** Returns one title for each render of a row after its first. */
function listRerenderedTitles(): string[] {
    const titles = jest.mocked(ItemThumbnail).mock.calls.map(([{ item }]) => item.title);
    return titles.filter((title, index) => titles.indexOf(title) < index);
}

beforeEach(async () => {
    jest.mocked(ItemThumbnail).mockClear();
    await renderApp({
        api: createItemApi([swipedItem, ...readItems], ITEM_COUNT),
    });
    await findRow('Article 5');
});

describe('with 10,000 items', () => {
    it('re-renders only the swiped row until the server has confirmed the change', async () => {
        await swipeRow(swipedItem, SWIPE_THRESHOLD);
        await waitFor(() => expect(getPendingOperations()).toEqual([]));

        expect(new Set(listRerenderedTitles())).toEqual(new Set(['Tides']));
    });

    it('mounts a bounded number of rows after scrolling to the middle', async () => {
        const contentOffset = { x: 0, y: (ITEM_COUNT / 2) * ROW_HEIGHT };

        fireEvent.scroll(screen.getByTestId('itemList'), { nativeEvent: { contentOffset } });
        await findRow('Article 5000');

        const mountedRows = screen.getAllByLabelText(/^Article/, { includeHiddenElements: true });
        expect(mountedRows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
    });
});
