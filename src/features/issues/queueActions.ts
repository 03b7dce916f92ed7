import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ListMinus from 'lucide-react-native/icons/list-minus';

import type { Item } from '@/api/generated/schema';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { reorderQueue, unqueueItem } from '@/features/items/itemActions';
import { i18n } from '@/i18n/i18n';

const t = i18n.getFixedT(null, 'issues');

/** Returns the menu entries and accessibility actions of `item`, one of `queuedItems`. */
export function listQueueActions(item: Item, queuedItems: Item[]): SheetAction[] {
    const index = queuedItems.findIndex(({ id }) => id === item.id);

    function moveItem(targetIndex: number): void {
        const itemIds = queuedItems.map(({ id }) => id).filter((id) => id !== item.id);
        itemIds.splice(targetIndex, 0, item.id);
        reorderQueue(itemIds);
    }

    return [
        index > 1 && {
            label: t('queue.moveToTop'),
            icon: ArrowUpToLine,
            onPress: () => moveItem(0),
        },
        index > 0 && {
            label: t('queue.moveUp'),
            icon: ArrowUp,
            onPress: () => moveItem(index - 1),
        },
        index < queuedItems.length - 1 && {
            label: t('queue.moveDown'),
            icon: ArrowDown,
            onPress: () => moveItem(index + 1),
        },
        { label: t('queue.remove'), icon: ListMinus, onPress: () => unqueueItem(item) },
    ].filter((action) => action !== false);
}
