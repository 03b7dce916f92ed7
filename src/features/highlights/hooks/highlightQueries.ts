import {
    infiniteQueryOptions,
    useInfiniteQuery,
    useQuery,
    useQueryClient,
} from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import { queryKeys } from '@/api/queryKeys';
import {
    applyHighlightOperations,
    listPendingItemIds,
    type ArticleHighlights,
    type LocalHighlight,
} from '@/features/highlights/pendingHighlights';
import type { ItemListQuery } from '@/features/items/hooks/itemListQueries';
import { readCachedItem } from '@/features/items/itemFiles';
import { usePendingOperations } from '@/features/offline/stores/operationStore';
import { useServices } from '@/services/ServicesProvider';

export interface HighlightedArticlesQuery extends Omit<ItemListQuery, 'data'> {
    data: ArticleHighlights[] | undefined;
}

const articlesQueryOptions = infiniteQueryOptions({
    queryKey: queryKeys.highlights.articles,
    queryFn: ({ pageParam: cursor, signal }) =>
        unwrapResponse(
            getApi().GET('/highlights/articles', {
                params: { query: { cursor: cursor ?? undefined } },
                signal,
            }),
        ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
});

/** Returns the item's highlights, including those that have not reached the server. */
export function useItemHighlights(itemId: string): LocalHighlight[] {
    const queryClient = useQueryClient();
    const { data } = useQuery({
        queryKey: [...queryKeys.highlights.byItem, itemId],
        queryFn: ({ signal }) =>
            unwrapResponse(getApi().GET('/highlights', { params: { query: { itemId } }, signal })),
    });
    // The cached list lets a passage open at once, and without a connection.
    const listedArticle = queryClient
        .getQueryData(articlesQueryOptions.queryKey)
        ?.pages.flatMap((page) => page.articles)
        .find((article) => article.itemId === itemId);
    const highlights = (data ?? listedArticle)?.highlights ?? [];

    return applyHighlightOperations(itemId, highlights, usePendingOperations());
}

/** Describes articles from their cached files, for highlights that the server does not have yet. */
function useCachedArticles(itemIds: string[]): ArticleHighlights[] {
    const { fileCache } = useServices();
    const { data: items = [] } = useQuery({
        queryKey: [...queryKeys.cachedItems, itemIds],
        queryFn: () => Promise.all(itemIds.map((itemId) => readCachedItem(fileCache, itemId))),
        networkMode: 'always',
        gcTime: 0,
        meta: { isPersisted: false },
    });

    return items.flatMap((item) => (item ? { ...item, itemId: item.id, highlights: [] } : []));
}

export function useHighlightedArticlesQuery(): HighlightedArticlesQuery {
    const operations = usePendingOperations();
    const query = useInfiniteQuery(articlesQueryOptions);

    const serverArticles = query.data?.pages.flatMap((page) => page.articles) ?? [];
    const unlistedItemIds = listPendingItemIds(operations).filter(
        (itemId) => !serverArticles.some((article) => article.itemId === itemId),
    );
    const articles = [...useCachedArticles(unlistedItemIds), ...serverArticles]
        .map((article) => ({
            ...article,
            highlights: applyHighlightOperations(article.itemId, article.highlights, operations),
        }))
        .filter(({ highlights }) => highlights.length > 0);

    return {
        ...query,
        data: query.data || articles.length > 0 ? articles : undefined,
        loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
    };
}
