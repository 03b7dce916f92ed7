import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import type { Item } from '@/api/generated/schema';
import { Card } from '@/components/Card';
import { playHaptic } from '@/components/haptics';
import { QueueRow } from '@/features/issues/components/QueueRow';
import { listQueueActions } from '@/features/issues/queueActions';
import { reorderQueue } from '@/features/items/itemActions';

interface QueueListProps {
    items: Item[];
    /** The enclosing scroll view, which scrolls while a row is dragged near its edge. */
    scrollViewRef: AnimatedRef<Animated.ScrollView>;
    onPressItem: (item: Item) => void;
}

export function QueueList({ items, scrollViewRef, onPressItem }: QueueListProps): ReactElement {
    return (
        <Card padding="none" overflow="hidden" backgroundColor="surfaceVariant">
            <View style={styles.rows}>
                <Sortable.Grid
                    data={items}
                    renderItem={({ item }) => (
                        <QueueRow
                            item={item}
                            actions={listQueueActions(item, items)}
                            onPress={() => onPressItem(item)}
                        />
                    )}
                    customHandle
                    scrollableRef={scrollViewRef}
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
    );
}

function saveOrder({ data, fromIndex, toIndex }: SortableGridDragEndParams<Item>): void {
    if (fromIndex !== toIndex) reorderQueue(data.map(({ id }) => id));
}

// Any row can be dragged to the end, so each has a bottom border and the card clips the last one.
const styles = StyleSheet.create({ rows: { marginBottom: -1 } });
