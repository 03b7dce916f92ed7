import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { NextPageFooter } from '@/components/states/NextPageFooter';
import { QueryFallback } from '@/components/states/QueryFallback';
import { ItemList, type ItemListProps } from '@/features/inbox/components/ItemList';
import { ItemListSkeleton } from '@/features/inbox/components/ItemListSkeleton';
import type { ItemListQuery } from '@/features/items/hooks/itemListQueries';
import { retryFailedOperations } from '@/features/offline/operationQueue';

interface PagedItemListProps extends Pick<ItemListProps, 'header' | 'emptyState'> {
    query: ItemListQuery;
}

export function PagedItemList({ query, header, emptyState }: PagedItemListProps): ReactElement {
    function refreshList(): Promise<unknown> {
        retryFailedOperations();
        return query.refetch();
    }

    const nextPageFooter = (
        <Box padding="l">
            <NextPageFooter
                skeleton={<ItemListSkeleton rowCount={1} />}
                hasError={query.isFetchNextPageError}
                onRetry={query.loadNextPage}
            />
        </Box>
    );

    // It is inside the list, so that the pending saves in the header show and scroll with it.
    const fallback = (
        <Box flexGrow={1} paddingHorizontal="l">
            <QueryFallback query={query} skeleton={<ItemListSkeleton />} />
        </Box>
    );
    const loadedEmptyState = query.hasNextPage ? null : emptyState;

    return (
        <ItemList
            items={query.data ?? []}
            header={header}
            footer={query.hasNextPage ? nextPageFooter : null}
            emptyState={query.data ? loadedEmptyState : fallback}
            onRefresh={refreshList}
            onEndReached={query.loadNextPage}
        />
    );
}
