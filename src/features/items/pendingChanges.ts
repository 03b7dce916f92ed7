import type { Item, ItemCounts } from '@/api/generated/schema';
import { isUnread } from '@/features/items/itemFilters';
import type { ItemOperation, Operation } from '@/features/offline/operations';

/** The server caps `unreadCount` at this value. */
export const MAX_UNREAD_COUNT = 1_000;

/** New versions of items by id. `null` removes the item. */
export type ChangedItems = Map<string, Item | null>;

/** Predicts the server's result for `operation`. */
function applyOperation(item: Item, operation: ItemOperation): Item | null {
    if ('changes' in operation) {
        const changedItem = { ...item, ...operation.changes };
        return changedItem.state === 'queued'
            ? changedItem
            : { ...changedItem, queuePosition: null };
    }
    if (operation.type === 'deleteItem') return null;
    return item.status === 'failed' ? { ...item, status: 'processing', failureCause: null } : item;
}

/** Applies `operations` to their items, starting from the version in `loadedItems` if any. */
export function collectChangedItems(operations: Operation[], loadedItems: Item[]): ChangedItems {
    const itemOperations = operations.filter((operation) => 'item' in operation);
    const changedItems: ChangedItems = new Map();

    for (const { item } of itemOperations) {
        if (!changedItems.has(item.id)) changedItems.set(item.id, item);
    }
    for (const item of loadedItems) {
        if (changedItems.has(item.id)) changedItems.set(item.id, item);
    }
    for (const operation of itemOperations) {
        const item = changedItems.get(operation.item.id);
        if (item) changedItems.set(item.id, applyOperation(item, operation));
    }
    return changedItems;
}

/** Updates or removes items without adding any. Extra fields, such as `html`, are kept. */
export function updateItems<Value extends Item>(
    items: Value[],
    changedItems: ChangedItems,
): Value[] {
    return items.flatMap((item) => {
        const changedItem = changedItems.get(item.id);
        if (changedItem === null) return [];
        return changedItem ? { ...item, ...changedItem } : item;
    });
}

export function applyOperations<Value extends Item>(
    items: Value[],
    operations: Operation[],
): Value[] {
    return updateItems(items, collectChangedItems(operations, items));
}

export function adjustItemCounts(counts: ItemCounts, operations: Operation[]): ItemCounts {
    if (counts.unreadCount >= MAX_UNREAD_COUNT) return counts;

    let { unreadCount } = counts;
    for (const operation of operations) {
        if (!('item' in operation)) continue;
        const changedItem = applyOperation(operation.item, operation);
        if (isUnread(operation.item)) unreadCount -= 1;
        if (changedItem && isUnread(changedItem)) unreadCount += 1;
    }
    return { ...counts, unreadCount: Math.max(unreadCount, 0) };
}
