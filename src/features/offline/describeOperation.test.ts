import type { ItemChanges } from '@/api/generated/schema';
import { describeOperation } from '@/features/offline/describeOperation';
import { createItem } from '@test/fixtures/item';

it.each<[ItemChanges, string]>([
    [{ state: 'archived' }, 'Archive'],
    [{ state: 'queued', queuePosition: 4 }, 'Queue for next issue'],
    [{ isRead: true }, 'Mark as read'],
    [{ isRead: false, readProgress: 0 }, 'Mark as unread'],
])('describes the changes %j as "%s"', (changes, expectedText) => {
    const text = describeOperation({ type: 'updateItem', item: createItem(), changes });

    expect(text).toBe(expectedText);
});
