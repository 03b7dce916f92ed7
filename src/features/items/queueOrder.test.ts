import type { Item, ItemChanges } from '@/api/generated/schema';
import { applyQueueOperations } from '@/features/items/queueOrder';
import type { Operation } from '@/features/offline/operations';
import { createItem } from '@test/fixtures/item';

const first = createItem({ id: 'first', state: 'queued', queuePosition: 3 });
const second = createItem({ id: 'second', state: 'queued', queuePosition: 7 });
const added = createItem({ id: 'added' });

function createUpdate(item: Item, changes: ItemChanges): Operation {
    return { type: 'updateItem', item, changes };
}

function getQueuedIds(operations: Operation[]): string[] {
    return applyQueueOperations([first, second], operations).map(({ id }) => id);
}

describe('applyQueueOperations', () => {
    it('appends a newly queued item', () => {
        const ids = getQueuedIds([createUpdate(added, { state: 'queued' })]);

        expect(ids).toEqual(['first', 'second', 'added']);
    });

    it('restores the position of an item whose archiving is undone', () => {
        const ids = getQueuedIds([
            createUpdate(first, { state: 'archived' }),
            createUpdate(first, { state: 'queued', queuePosition: 3 }),
        ]);

        expect(ids).toEqual(['first', 'second']);
    });

    it('orders the items that a reorder omits last', () => {
        const ids = getQueuedIds([
            createUpdate(added, { state: 'queued' }),
            { type: 'reorderQueue', itemIds: ['added', 'second'] },
        ]);

        expect(ids).toEqual(['added', 'second', 'first']);
    });

    it('does not requeue an archived item for a progress update with an older snapshot', () => {
        const ids = getQueuedIds([
            createUpdate(first, { state: 'archived' }),
            { type: 'updateProgress', item: first, changes: { readProgress: 0.5 } },
        ]);

        expect(ids).toEqual(['second']);
    });
});
