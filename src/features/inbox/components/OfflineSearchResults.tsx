import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated/schema';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { EmptyState } from '@/components/states/EmptyState';
import { Text } from '@/components/Text';
import { ItemList } from '@/features/inbox/components/ItemList';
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

    if (matches.length === 0) {
        return (
            <ScrollBody>
                <EmptyState
                    icon={CloudOff}
                    tone="neutral"
                    title={t('search.emptyTitle')}
                    message={t('search.offlineMessage')}
                />
            </ScrollBody>
        );
    }

    return (
        <ItemList
            items={matches}
            footer={
                <Text variant="metadata" textAlign="center" padding="xl">
                    {t('search.offlineMessage')}
                </Text>
            }
        />
    );
}
