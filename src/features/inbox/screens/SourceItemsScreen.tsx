import Archive from 'lucide-react-native/icons/archive';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterPills } from '@/components/FilterPills';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { PagedItemList } from '@/features/inbox/components/PagedItemList';
import { useItemListQuery } from '@/features/items/hooks/itemListQueries';
import { SourceMenuButton } from '@/features/sources/components/SourceMenuButton';
import { useSource } from '@/features/sources/hooks/sourceQueries';
import type { RootScreenProps } from '@/navigation/routes';

const FILTERS = ['all', 'unread', 'archived'] as const;

export function SourceItemsScreen({ route }: RootScreenProps<'SourceItems'>): ReactElement {
    const { t } = useTranslation('inbox');
    const { sourceId, title } = route.params;
    const source = useSource(sourceId);
    const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
    const listQuery = useItemListQuery({ filter, sourceId });

    const emptyState =
        filter === 'archived' ? (
            <EmptyState
                icon={Archive}
                title={t('empty.archived.title')}
                message={t('empty.archived.message')}
            />
        ) : (
            <EmptyState
                icon={Inbox}
                title={t('sourceItems.emptyTitle')}
                message={t('sourceItems.emptyMessage')}
                action={{
                    label: t('sourceItems.showArchived'),
                    onPress: () => setFilter('archived'),
                }}
            />
        );

    return (
        <StackScreen
            title={source?.title ?? title}
            actions={<SourceMenuButton sourceId={sourceId} />}
        >
            <FilterPills
                accessibilityLabel={t('filters.label')}
                options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
            />
            <PagedItemList key={filter} query={listQuery} emptyState={emptyState} />
        </StackScreen>
    );
}
