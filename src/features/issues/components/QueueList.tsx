import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import type { Item } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { playHaptic } from '@/components/haptics';
import { QueueRow } from '@/features/issues/components/QueueRow';
import { listQueueActions } from '@/features/issues/queueActions';
import { reorderQueue } from '@/features/items/itemActions';

/** `Sortable.Grid` mounts every row that it is given, so a long queue is shown page by page. */
const PAGE_ROW_COUNT = 25;

interface QueueListProps {
    items: Item[];
    /** The enclosing scroll view, which scrolls while a row is dragged near its edge. */
    scrollViewRef: AnimatedRef<Animated.ScrollView>;
    onPressItem: (item: Item) => void;
}

export const QueueList = memo(function QueueList({
    items,
    scrollViewRef,
    onPressItem,
}: QueueListProps): ReactElement {
    const { t } = useTranslation('issues');
    const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
    const hiddenItems = items.slice(rowCount);

    function saveOrder({ data, fromIndex, toIndex }: SortableGridDragEndParams<Item>): void {
        if (fromIndex !== toIndex) reorderQueue([...data, ...hiddenItems].map(({ id }) => id));
    }

    return (
        <>
            <Card padding="none" overflow="hidden" backgroundColor="surfaceVariant">
                <View style={styles.rows}>
                    <Sortable.Grid
                        data={items.slice(0, rowCount)}
                        renderItem={({ item }) => (
                            <QueueRow
                                item={item}
                                actions={listQueueActions(item, items)}
                                onPress={() => onPressItem(item)}
                            />
                        )}
                        customHandle
                        scrollableRef={scrollViewRef}
                        autoScrollMaxVelocity={600}
                        overDrag="none"
                        dragActivationDelay={0}
                        enableActiveItemSnap={false}
                        activeItemScale={1}
                        inactiveItemOpacity={0.7}
                        onDragStart={() => playHaptic('impact')}
                        onOrderChange={() => playHaptic('selection')}
                        onDragEnd={saveOrder}
                    />
                </View>
            </Card>
            {hiddenItems.length > 0 && (
                <Button
                    label={t('queue.showMore', { count: hiddenItems.length })}
                    variant="text"
                    isCompact
                    onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
                />
            )}
        </>
    );
});

// Any row can be dragged to the end, so each has a bottom border and the card clips the last one.
const styles = StyleSheet.create({ rows: { marginBottom: -1 } });
