import type { Item, ItemFilter } from '@/api/generated/schema';

export interface ItemListParams {
    filter: ItemFilter;
    sourceId?: string;
}

// The server filters the lists. These predicates filter an item that has changed on this phone.

function isNotArchived(item: Item): boolean {
    return item.state !== 'archived';
}

export function isUnread(item: Item): boolean {
    return isNotArchived(item) && !item.isRead;
}

export function isInQueue(item: Item): boolean {
    return item.state === 'queued' && !item.reservedIssueId;
}

const PREDICATE_BY_FILTER: Record<ItemFilter, (item: Item) => boolean> = {
    all: isNotArchived,
    unread: isUnread,
    queued: isInQueue,
    feeds: (item) => isNotArchived(item) && item.origin === 'feed',
    newsletters: (item) => isNotArchived(item) && item.origin === 'newsletter',
    files: (item) => isNotArchived(item) && item.origin === 'file',
    archived: (item) => item.state === 'archived',
};

export function isInList(item: Item, { filter, sourceId }: ItemListParams): boolean {
    return PREDICATE_BY_FILTER[filter](item) && (!sourceId || item.sourceId === sourceId);
}
