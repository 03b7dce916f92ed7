import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder, Source } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { SearchField } from '@/components/SearchField';
import { EmptyState } from '@/components/states/EmptyState';
import { VirtualList } from '@/components/VirtualList';
import { CardSegment } from '@/features/sources/components/CardSegment';
import { EmptyFolderCard } from '@/features/sources/components/EmptyFolderCard';
import { FolderHeader } from '@/features/sources/components/FolderHeader';
import { SourceRow } from '@/features/sources/components/SourceRow';
import {
    createSourceListEntries,
    type SourceListEntry,
} from '@/features/sources/sourceListEntries';
import { getStatusText } from '@/features/sources/sourceText';
import { useAppTheme } from '@/theme/theme';

const MIN_SEARCHABLE_SOURCE_COUNT = 20;

interface GroupedSourceListProps {
    sources: Source[];
    folders: Folder[];
    isEditing: boolean;
    onStartEditing: () => void;
    onOpenSourceMenu: (source: Source) => void;
    onOpenFolderMenu: (folder: Folder) => void;
    onRefresh: () => Promise<unknown>;
}

export function GroupedSourceList({
    sources,
    folders,
    isEditing,
    onStartEditing,
    onOpenSourceMenu,
    onOpenFolderMenu,
    onRefresh,
}: GroupedSourceListProps): ReactElement {
    const { t } = useTranslation('sources');
    const { spacing } = useAppTheme();
    const listRef = useRef<FlashListRef<SourceListEntry>>(null);
    const [searchText, setSearchText] = useState('');
    const entries = useMemo(
        () => createSourceListEntries(sources, folders, searchText),
        [sources, folders, searchText],
    );
    const hasSearchField = sources.length >= MIN_SEARCHABLE_SOURCE_COUNT || searchText !== '';
    const canStartEditing = sources.length > 0 && !isEditing;

    useScrollToTop(listRef);

    function changeSearchText(text: string): void {
        setSearchText(text);
        listRef.current?.scrollToTop();
    }

    function renderEntry({ item: entry }: ListRenderItemInfo<SourceListEntry>): ReactElement {
        switch (entry.type) {
            case 'header':
                return <FolderHeader folder={entry.folder} onOpenMenu={onOpenFolderMenu} />;
            case 'emptyFolder':
                return (
                    <EmptyFolderCard
                        onStartEditing={canStartEditing ? onStartEditing : undefined}
                    />
                );
            case 'source':
                return (
                    <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
                        <SourceRow
                            source={entry.source}
                            statusText={getStatusText(entry.source)}
                            isEditing={isEditing}
                            onOpenMenu={onOpenSourceMenu}
                        />
                    </CardSegment>
                );
        }
    }

    return (
        <>
            {hasSearchField && (
                <Box paddingHorizontal="l" paddingBottom="xs">
                    <SearchField
                        label={t('search.label')}
                        value={searchText}
                        onChangeText={changeSearchText}
                    />
                </Box>
            )}
            <VirtualList
                ref={listRef}
                data={entries}
                renderItem={renderEntry}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                ListEmptyComponent={
                    <EmptyState
                        icon={SearchX}
                        tone="neutral"
                        title={t('search.emptyTitle')}
                        message={t('search.emptyMessage')}
                    />
                }
                onRefresh={onRefresh}
                contentContainerStyle={{ paddingHorizontal: spacing.l }}
            />
        </>
    );
}
