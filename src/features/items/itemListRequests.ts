import type { QueryKey } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import { queryKeys } from '@/api/queryKeys';
import type { ItemListParams } from '@/features/items/itemFilters';
import { createLoadedPage, type LoadedPage } from '@/features/items/itemPages';

export function getListKey(params: ItemListParams): QueryKey {
    return [...queryKeys.items.lists, params];
}

export async function fetchPage(
    params: ItemListParams,
    cursor: string | null | undefined,
    signal: AbortSignal,
): Promise<LoadedPage> {
    const query = { ...params, cursor: cursor ?? undefined };
    return createLoadedPage(
        await unwrapResponse(getApi().GET('/items', { params: { query }, signal })),
    );
}
