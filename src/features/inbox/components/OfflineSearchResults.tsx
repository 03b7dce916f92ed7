import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated/schema';
import { SearchResultList } from '@/features/inbox/components/SearchResultList';
import { useItemListQuery } from '@/features/items/hooks/itemListQueries';

interface OfflineSearchResultsProps {
    searchText: string;
}

function matchesSearchText({ title, author, sourceTitle }: Item, searchText: string): boolean {
    const itemText = [title, author, sourceTitle].join(' ').toLowerCase();
    const words = searchText.toLowerCase().split(/\s+/);
    return words.every((word) => itemText.includes(word));
}

/** Searches the titles, authors and sources of the cached inbox. */
export function OfflineSearchResults({ searchText }: OfflineSearchResultsProps): ReactElement {
    const { t } = useTranslation('inbox');
    const items = useItemListQuery({ filter: 'all' }).data ?? [];
    const matches = items.filter((item) => matchesSearchText(item, searchText));

    return <SearchResultList results={matches} limitMessage={t('search.offlineMessage')} />;
}
