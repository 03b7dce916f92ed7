import type { ReactElement } from 'react';

import { QueryState } from '@/components/states/QueryState';
import { ItemList, type ItemListProps } from '@/features/inbox/components/ItemList';
import { ItemListSkeleton } from '@/features/inbox/components/ItemListSkeleton';
import { NextPageFooter } from '@/features/inbox/components/NextPageFooter';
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

    return (
        <>
            {/* The header holds the pending saves, which must show even if the list cannot load. */}
            {!query.data && header}
            <QueryState query={query} skeleton={<ItemListSkeleton />}>
                {(items) => (
                    <ItemList
                        items={items}
                        header={header}
                        footer={query.hasNextPage ? <NextPageFooter query={query} /> : null}
                        emptyState={query.hasNextPage ? null : emptyState}
                        onRefresh={refreshList}
                        onEndReached={query.loadNextPage}
                    />
                )}
            </QueryState>
        </>
    );
}
