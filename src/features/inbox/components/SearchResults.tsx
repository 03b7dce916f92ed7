import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryState } from '@/components/states/QueryState';
import { ItemList } from '@/features/inbox/components/ItemList';
import { ItemListSkeleton } from '@/features/inbox/components/ItemListSkeleton';
import { OfflineSearchResults } from '@/features/inbox/components/OfflineSearchResults';
import { useSearchQuery } from '@/features/items/hooks/searchQueries';

interface SearchResultsProps {
    searchText: string;
}

export function SearchResults({ searchText }: SearchResultsProps): ReactElement {
    const { t } = useTranslation('inbox');
    const searchQuery = useSearchQuery(searchText);
    const isOnline = useIsOnline();

    if (!isOnline && !searchQuery.data) return <OfflineSearchResults searchText={searchText} />;

    if (searchQuery.data?.length === 0) {
        return (
            <ScrollBody>
                <EmptyState
                    icon={SearchX}
                    tone="neutral"
                    title={t('search.emptyTitle')}
                    message={t('search.emptyMessage')}
                />
            </ScrollBody>
        );
    }

    return (
        <QueryState query={searchQuery} skeleton={<ItemListSkeleton />}>
            {(results) => <ItemList key={searchText} items={results} />}
        </QueryState>
    );
}
