import type { Item } from '@/api/generated/schema';
import { isInQueue } from '@/features/items/itemFilters';
import {
    collectChangedItems,
    updateItems,
    type ChangedItems,
} from '@/features/items/pendingChanges';
import type { Operation } from '@/features/offline/operations';

function getPosition(item: Item): number {
    return item.queuePosition ?? 0;
}

function getNextPosition(queue: Item[]): number {
    const lastItem = queue.at(-1);
    return lastItem ? getPosition(lastItem) + 1 : 0;
}

/** Adds, moves and removes `changedItems`. A queued item without a position goes last. */
export function updateQueue(queue: Item[], changedItems: ChangedItems): Item[] {
    const unchangedItems = queue.filter(({ id }) => !changedItems.has(id));
    const queuedItems = [...changedItems.values()]
        .filter((item) => item !== null)
        .filter(isInQueue)
        .map((item) => ({ ...item, queuePosition: item.queuePosition ?? getNextPosition(queue) }));

    return [...unchangedItems, ...queuedItems].sort(
        (first, second) => getPosition(first) - getPosition(second),
    );
}

/** Orders `queue` as `itemIds`, with the omitted items last, and numbers it as the server does. */
function reorderItems(queue: Item[], itemIds: string[]): Item[] {
    const orderedIds = [...itemIds, ...queue.map(({ id }) => id)];
    const firstPosition = getNextPosition(queue) + 1;
    return queue
        .map((item) => ({ ...item, queuePosition: firstPosition + orderedIds.indexOf(item.id) }))
        .sort((first, second) => first.queuePosition - second.queuePosition);
}

export function applyQueueOperations(queue: Item[], operations: Operation[]): Item[] {
    return operations.reduce((items, operation) => {
        if (operation.type === 'reorderQueue') return reorderItems(items, operation.itemIds);

        const changedItems = collectChangedItems([operation], items);
        const isStateChange = 'changes' in operation && operation.changes.state !== undefined;
        return isStateChange ? updateQueue(items, changedItems) : updateItems(items, changedItems);
    }, queue);
}
