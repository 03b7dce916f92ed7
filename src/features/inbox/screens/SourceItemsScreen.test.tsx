import { createItem } from '@test/fixtures/item';
import { createItemApi } from '@test/fixtures/itemApi';
import { findRow, hasRow } from '@test/itemRows';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const sourceId = 'source-1';
const route = { name: 'SourceItems', params: { sourceId, title: 'Field Notes' } } as const;

describe('SourceItemsScreen', () => {
    it('lists only the items of its source', async () => {
        const api = createItemApi([
            createItem({ title: 'Tides', sourceId }),
            createItem({ title: 'Maps' }),
        ]);

        await renderApp({ api, route });

        expect(await findRow('Tides')).toBeOnTheScreen();
        expect(hasRow('Maps')).toBe(false);
    });

    it('navigates from the empty state to the archived items', async () => {
        const api = createItemApi([createItem({ title: 'Tides', sourceId, state: 'archived' })]);
        await renderApp({ api, route });

        await pressButton('Show archived');

        expect(await findRow('Tides', 'Archived')).toBeOnTheScreen();
    });
});
