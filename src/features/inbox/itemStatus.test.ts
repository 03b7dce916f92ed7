import type { Item } from '@/api/generated/schema';
import { listItemStatuses } from '@/features/inbox/itemStatus';
import { createItem } from '@test/fixtures/item';

describe('listItemStatuses', () => {
    it.each<[Partial<Item>, string[]]>([
        [{}, ['Unread']],
        [{ readProgress: 0.4 }, ['40% read']],
        [{ readProgress: 0.95, isRead: true }, ['Read']],
        [{ state: 'queued', readProgress: 0.4 }, ['Queued']],
        [{ state: 'queued', reservedIssueId: 'issue-1' }, ['Sending']],
        [{ state: 'archived' }, ['Archived']],
        [{ isSummary: true }, ['Unread', 'Summary']],
        [{ status: 'processing', state: 'queued' }, ['Processing', 'Queued']],
        [{ status: 'failed', failureCause: 'no_article' }, ['Couldn’t extract']],
    ])('labels an item with %j as %j', (overrides, expectedLabels) => {
        const statuses = listItemStatuses(createItem(overrides));

        expect(statuses.map(({ label }) => label)).toEqual(expectedLabels);
    });
});
