import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { NextPageFooter } from '@/components/states/NextPageFooter';
import { QueryState } from '@/components/states/QueryState';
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

    return (
        <>
            {/* The header holds the pending saves, which must show even if the list cannot load. */}
            {!query.data && header}
            <QueryState query={query} skeleton={<ItemListSkeleton />}>
                {(items) => (
                    <ItemList
                        items={items}
                        header={header}
                        footer={query.hasNextPage ? nextPageFooter : null}
                        emptyState={query.hasNextPage ? null : emptyState}
                        onRefresh={refreshList}
                        onEndReached={query.loadNextPage}
                    />
                )}
            </QueryState>
        </>
    );
}
