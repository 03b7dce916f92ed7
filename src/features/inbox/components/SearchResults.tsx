import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { QueryState } from '@/components/states/QueryState';
import { ItemListSkeleton } from '@/features/inbox/components/ItemListSkeleton';
import { OfflineSearchResults } from '@/features/inbox/components/OfflineSearchResults';
import { SearchResultList } from '@/features/inbox/components/SearchResultList';
import { useSearchQuery } from '@/features/items/hooks/searchQueries';

interface SearchResultsProps {
    searchText: string;
}

export function SearchResults({ searchText }: SearchResultsProps): ReactElement {
    const { t } = useTranslation('inbox');
    const searchQuery = useSearchQuery(searchText);
    const isOnline = useIsOnline();

    if (!isOnline && !searchQuery.data) return <OfflineSearchResults searchText={searchText} />;

    return (
        <QueryState query={searchQuery} skeleton={<ItemListSkeleton />}>
            {({ items, isTruncated }) => (
                <SearchResultList
                    key={searchText}
                    results={items}
                    limitMessage={
                        isTruncated ? t('search.limitMessage', { count: items.length }) : undefined
                    }
                />
            )}
        </QueryState>
    );
}
