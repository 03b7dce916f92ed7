import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { useContentBottomInset } from '@/components/screen/ScreenBody';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { useScrollDivider } from '@/components/screen/useScrollDivider';

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
    /** Enables pull to refresh. */
    onRefresh?: () => Promise<unknown>;
    ref?: Ref<FlashListRef<Item>>;
}

/** A screen's virtualized list. It ends clear of the tab bar, the add button and the footer. */
export function VirtualList<Item>({
    onRefresh,
    onScroll,
    contentContainerStyle,
    ...listProps
}: VirtualListProps<Item>): ReactElement {
    const paddingBottom = useContentBottomInset();
    const refreshControl = useRefreshControl(onRefresh);
    const { divider, updateDivider } = useScrollDivider();

    return (
        <>
            {divider}
            <FlashList
                CellRendererComponent={ListCell}
                onScroll={(event) => {
                    updateDivider(event);
                    onScroll?.(event);
                }}
                refreshControl={refreshControl}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                // By default FlashList would keep a new first row above the visible area.
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={[{ paddingBottom }, contentContainerStyle]}
                {...listProps}
            />
        </>
    );
}

/**
 * Sends a layout event only to the current handler of a mounted cell. An earlier handler holds an
 * index that a shorter list lacks, and throws: https://github.com/Shopify/flash-list/issues/2291
 */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
    const layoutHandlerRef = useRef(onLayout);

    useLayoutEffect(() => {
        layoutHandlerRef.current = onLayout;
        return () => {
            layoutHandlerRef.current = undefined;
        };
    }, [onLayout]);

    return <View {...viewProps} onLayout={(event) => layoutHandlerRef.current?.(event)} />;
}
