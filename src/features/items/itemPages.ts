import type { InfiniteData } from '@tanstack/react-query';

import type { Item, ItemPage } from '@/api/generated/schema';
import { isInList, type ItemListParams } from '@/features/items/itemFilters';
import type { ChangedItems } from '@/features/items/pendingChanges';

/** A page holds the items from `minSortKey` up to the previous page's, however many they become. */
export interface LoadedPage extends ItemPage {
    minSortKey: string;
}

export type ItemListData = InfiniteData<LoadedPage, string | null>;

function getSortKey(item: Item): string {
    return item.savedAt + item.id;
}

function compareNewestFirst(first: Item, second: Item): number {
    return getSortKey(first) < getSortKey(second) ? 1 : -1;
}

export function createLoadedPage(page: ItemPage): LoadedPage {
    const lastItem = page.items.at(-1);
    return { ...page, minSortKey: page.nextCursor && lastItem ? getSortKey(lastItem) : '' };
}

export function listPageItems(pages: LoadedPage[]): Item[] {
    return pages.flatMap((page) => page.items);
}

/** Adds, replaces and removes `changedItems`. One beyond the last page is left for paging. */
export function updatePages(
    pages: LoadedPage[],
    changedItems: ChangedItems,
    params: ItemListParams,
): LoadedPage[] {
    const addedItemsByPage = pages.map((): Item[] => []);
    for (const item of changedItems.values()) {
        if (!item || !isInList(item, params)) continue;
        const sortKey = getSortKey(item);
        addedItemsByPage[pages.findIndex((page) => page.minSortKey <= sortKey)]?.push(item);
    }

    return pages.map((page, index) => {
        const addedItems = addedItemsByPage[index] ?? [];
        const keptItems = page.items.filter(({ id }) => !changedItems.has(id));
        if (addedItems.length > 0) {
            return { ...page, items: [...keptItems, ...addedItems].sort(compareNewestFirst) };
        }
        return keptItems.length < page.items.length ? { ...page, items: keptItems } : page;
    });
}

/** Merges `freshPage`, a new response for the page at `pageIndex`, and keeps the later pages. */
export function mergeFreshPage(
    pages: LoadedPage[],
    pageIndex: number,
    freshPage: LoadedPage,
    params: ItemListParams,
): LoadedPage[] {
    const coveredItems = listPageItems(pages.slice(pageIndex)).filter(
        (item) => getSortKey(item) >= freshPage.minSortKey,
    );

    // If the response does not end at a loaded item, items may be missing after it.
    const isContiguous = coveredItems.some((item) => getSortKey(item) === freshPage.minSortKey);
    if (!isContiguous) return [...pages.slice(0, pageIndex), freshPage];

    const changedItems: ChangedItems = new Map(coveredItems.map(({ id }) => [id, null]));
    for (const item of freshPage.items) changedItems.set(item.id, item);
    return updatePages(pages, changedItems, params);
}
