import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemFilter } from '@/api/generated/schema';
import { FilterPills } from '@/components/FilterPills';
import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/screen/TabScreen';
import { useSheet } from '@/components/sheets/useSheet';
import type { AddKind } from '@/features/inbox/addKinds';
import { AddSheet } from '@/features/inbox/components/AddSheet';
import { GettingStarted } from '@/features/inbox/components/GettingStarted';
import { InboxList } from '@/features/inbox/components/InboxList';
import { useItemCountsQuery } from '@/features/items/hooks/itemCountQueries';
import { useItemListQuery } from '@/features/items/hooks/itemListQueries';
import { MAX_UNREAD_COUNT } from '@/features/items/pendingChanges';
import { SyncProblemNotice } from '@/features/offline/components/SyncProblemNotice';
import { usePendingSaveCount } from '@/features/offline/stores/operationStore';
import { formatDate, joinMetadata } from '@/i18n/formatters';

const FILTERS: ItemFilter[] = [
    'all',
    'unread',
    'queued',
    'feeds',
    'newsletters',
    'files',
    'archived',
];

export function InboxScreen(): ReactElement {
    const { t } = useTranslation('inbox');
    const navigation = useNavigation();
    const addSheet = useSheet<AddKind>();
    const [filter, setFilter] = useState<ItemFilter>('all');
    const [addedCount, setAddedCount] = useState(0);
    const listQuery = useItemListQuery({ filter });
    const { unreadCount = 0, hasItems = false } = useItemCountsQuery().data ?? {};
    const hasPendingSaves = usePendingSaveCount() > 0;

    const isNewAccount =
        filter === 'all' && listQuery.data?.length === 0 && !hasItems && !hasPendingSaves;
    const unreadLabel =
        unreadCount < MAX_UNREAD_COUNT
            ? t('inbox.unreadCount', { count: unreadCount })
            : t('inbox.manyUnread', { count: MAX_UNREAD_COUNT - 1 });

    function showAddedItem(): void {
        addSheet.close();
        setFilter('all');
        setAddedCount((count) => count + 1);
    }

    return (
        <TabScreen
            title={t('inbox.title')}
            subtitle={joinMetadata([
                formatDate(new Date(), 'full'),
                unreadCount > 0 && unreadLabel,
            ])}
            actions={
                !isNewAccount && (
                    <IconButton
                        icon={Search}
                        accessibilityLabel={t('search.title')}
                        onPress={() => navigation.navigate('Search')}
                    />
                )
            }
            addAction={{ label: t('inbox.add'), onPress: () => addSheet.open('link') }}
        >
            <SyncProblemNotice />
            {isNewAccount ? (
                <GettingStarted
                    onSaveLink={() => addSheet.open('link')}
                    onRefresh={listQuery.refetch}
                />
            ) : (
                <>
                    <FilterPills
                        accessibilityLabel={t('filters.label')}
                        options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
                        value={filter}
                        onChange={setFilter}
                    />
                    <InboxList
                        // A new key returns the list to its first row.
                        key={`${filter}.${addedCount}`}
                        filter={filter}
                        query={listQuery}
                        onAdd={addSheet.open}
                    />
                </>
            )}
            <AddSheet
                {...addSheet.props}
                kind={addSheet.value ?? 'link'}
                onChangeKind={addSheet.open}
                onAdded={showAddedItem}
            />
        </TabScreen>
    );
}
