import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';

import type { Item } from '@/api/generated/schema';
import { useSheet } from '@/components/sheets/useSheet';
import { VirtualList } from '@/components/VirtualList';
import { ItemRow, type ListedItem } from '@/features/inbox/components/ItemRow';
import { ItemMenuSheet } from '@/features/items/components/ItemMenuSheet';
import { formatRelativeTime } from '@/i18n/formatters';

const MAX_TOP_OFFSET = 48;

export interface ItemListProps {
    items: ListedItem[];
    header?: ReactElement;
    footer?: ReactElement | null;
    emptyState?: ReactElement | null;
    onRefresh?: () => Promise<unknown>;
    onEndReached?: () => void;
}

export function ItemList({
    items,
    header,
    footer,
    emptyState,
    onRefresh,
    onEndReached,
}: ItemListProps): ReactElement {
    const navigation = useNavigation();
    const menu = useSheet<Item>();
    const listRef = useRef<FlashListRef<ListedItem>>(null);
    const isAtTopRef = useRef(true);
    const firstItemId = items[0]?.id;
    useScrollToTop(listRef);

    // FlashList keeps the visible rows still, which would hide an arrival above the first one.
    useEffect(() => {
        if (isAtTopRef.current) listRef.current?.scrollToTop();
    }, [firstItemId]);

    const openItem = useCallback(
        ({ id }: Item) => navigation.navigate('Reader', { itemId: id }),
        [navigation],
    );

    return (
        <>
            <VirtualList
                ref={listRef}
                testID="itemList"
                data={items}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <ItemRow
                        item={item}
                        savedTime={formatRelativeTime(item.savedAt)}
                        onOpen={openItem}
                        onOpenMenu={menu.open}
                    />
                )}
                ListHeaderComponent={header}
                ListFooterComponent={footer}
                ListEmptyComponent={emptyState}
                contentContainerStyle={{ flexGrow: 1 }}
                maintainVisibleContentPosition={{ autoscrollToTopThreshold: MAX_TOP_OFFSET }}
                onScroll={({ nativeEvent }) => {
                    isAtTopRef.current = nativeEvent.contentOffset.y <= MAX_TOP_OFFSET;
                }}
                onRefresh={onRefresh}
                onEndReached={onEndReached}
                onEndReachedThreshold={1}
            />
            {menu.value && <ItemMenuSheet {...menu.props} item={menu.value} />}
        </>
    );
}
