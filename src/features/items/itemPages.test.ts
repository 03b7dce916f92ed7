import type { Item } from '@/api/generated/schema';
import {
    createLoadedPage,
    listPageItems,
    mergeFreshPage,
    updatePages,
    type LoadedPage,
} from '@/features/items/itemPages';
import { createItem } from '@test/fixtures/item';

const ALL = { filter: 'all' } as const;

/** Returns the item that was saved on `day` of a month, with that number as its id. */
function createDayItem(day: number, overrides: Partial<Item> = {}): Item {
    const savedAt = new Date(Date.UTC(2027, 0, day)).toISOString();
    return createItem({ id: String(day), savedAt, ...overrides });
}

function createPage(days: number[], nextCursor: string | null = 'cursor'): LoadedPage {
    return createLoadedPage({ items: days.map((day) => createDayItem(day)), nextCursor });
}

function listIds(pages: LoadedPage[]): number[] {
    return listPageItems(pages).map(({ id }) => Number(id));
}

describe('updatePages', () => {
    it('removes an item that no longer matches the filter', () => {
        const changedItems = new Map([['8', createDayItem(8, { state: 'archived' })]]);

        const pages = updatePages([createPage([9, 8])], changedItems, ALL);

        expect(listIds(pages)).toEqual([9]);
    });

    it('inserts a matching item by savedAt', () => {
        const changedItems = new Map([['6', createDayItem(6)]]);

        const pages = updatePages([createPage([9, 8]), createPage([7, 5])], changedItems, ALL);

        expect(listIds(pages)).toEqual([9, 8, 7, 6, 5]);
    });

    it('omits an item that belongs to a page that is not loaded', () => {
        const pages = updatePages([createPage([9, 8])], new Map([['2', createDayItem(2)]]), ALL);

        expect(listIds(pages)).toEqual([9, 8]);
    });

    it('restores the last loaded item after its removal', () => {
        const shortenedPages = updatePages([createPage([9, 8])], new Map([['8', null]]), ALL);

        const pages = updatePages(shortenedPages, new Map([['8', createDayItem(8)]]), ALL);

        expect(listIds(pages)).toEqual([9, 8]);
    });
});

describe('mergeFreshPage', () => {
    const loadedPages = [createPage([9, 8]), createPage([7, 6])];

    it('adds a new item and keeps the one that it displaces from the first page', () => {
        const pages = mergeFreshPage(loadedPages, 0, createPage([10, 9]), ALL);

        expect(listIds(pages)).toEqual([10, 9, 8, 7, 6]);
    });

    it('removes an item that the server no longer lists', () => {
        const pages = mergeFreshPage(loadedPages, 0, createPage([8, 7]), ALL);

        expect(listIds(pages)).toEqual([8, 7, 6]);
    });

    it('moves an item that was saved again out of its later page', () => {
        const items = [createDayItem(10, { id: '6' }), createDayItem(9)];

        const pages = mergeFreshPage(
            loadedPages,
            0,
            createLoadedPage({ items, nextCursor: 'cursor' }),
            ALL,
        );

        expect(listIds(pages)).toEqual([6, 9, 8, 7]);
    });

    it('drops the later pages when more than a page has arrived', () => {
        const pages = mergeFreshPage(loadedPages, 0, createPage([12, 11]), ALL);

        expect(listIds(pages)).toEqual([12, 11]);
    });

    it('keeps the earlier pages when it merges a later one', () => {
        const pages = mergeFreshPage(loadedPages, 1, createPage([6], null), ALL);

        expect(listIds(pages)).toEqual([9, 8, 6]);
    });
});
