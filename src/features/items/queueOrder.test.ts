import type { Item, ItemChanges } from '@/api/generated/schema';
import { applyQueueOperations } from '@/features/items/queueOrder';
import type { Operation } from '@/features/offline/operations';
import { createItem } from '@test/fixtures/item';

const firstItem = createItem({ id: 'first', state: 'queued', queuePosition: 3 });
const secondItem = createItem({ id: 'second', state: 'queued', queuePosition: 7 });
const addedItem = createItem({ id: 'added' });

function createUpdate(item: Item, changes: ItemChanges): Operation {
    return { type: 'updateItem', item, changes };
}

function getQueuedIds(operations: Operation[]): string[] {
    return applyQueueOperations([firstItem, secondItem], operations).map(({ id }) => id);
}

describe('applyQueueOperations', () => {
    it('appends a newly queued item', () => {
        const ids = getQueuedIds([createUpdate(addedItem, { state: 'queued' })]);

        expect(ids).toEqual(['first', 'second', 'added']);
    });

    it('restores the position of an item whose archiving is undone', () => {
        const ids = getQueuedIds([
            createUpdate(firstItem, { state: 'archived' }),
            createUpdate(firstItem, { state: 'queued', queuePosition: 3 }),
        ]);

        expect(ids).toEqual(['first', 'second']);
    });

    it('orders the items that a reorder omits last', () => {
        const ids = getQueuedIds([
            createUpdate(addedItem, { state: 'queued' }),
            { type: 'reorderQueue', itemIds: ['added', 'second'] },
        ]);

        expect(ids).toEqual(['added', 'second', 'first']);
    });

    it('does not requeue an archived item for a progress update with an older snapshot', () => {
        const ids = getQueuedIds([
            createUpdate(firstItem, { state: 'archived' }),
            { type: 'updateProgress', item: firstItem, changes: { readProgress: 0.5 } },
        ]);

        expect(ids).toEqual(['second']);
    });
});
