import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states/EmptyState';
import { Text } from '@/components/Text';
import { ItemList } from '@/features/inbox/components/ItemList';
import type { ListedItem } from '@/features/inbox/components/ItemRow';

interface SearchResultListProps {
    results: ListedItem[];
    /** Says why matches may be missing from `results`. */
    limitMessage?: string;
}

export function SearchResultList({ results, limitMessage }: SearchResultListProps): ReactElement {
    const { t } = useTranslation('inbox');
    const footer = (
        <Text variant="metadata" textAlign="center" padding="xl">
            {limitMessage}
        </Text>
    );

    return (
        <ItemList
            items={results}
            footer={limitMessage && results.length > 0 ? footer : null}
            emptyState={
                <EmptyState
                    icon={SearchX}
                    tone="neutral"
                    title={t('search.emptyTitle')}
                    message={limitMessage ?? t('search.emptyMessage')}
                />
            }
        />
    );
}
