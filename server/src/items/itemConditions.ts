import { and, eq, sql, type SQL } from 'drizzle-orm';
import { items, type Item } from './itemTables.js';

// The literals match the predicates of the partial indexes in itemTables.ts.

export const isNotArchived = sql`${items.state} <> 'archived'`;

/** Shared by the Unread filter, the unread counts and the schedule. */
export const isUnread = sql`(${isNotArchived} and not ${items.isRead})`;

export const isInQueue = sql`(${items.state} = 'queued' and ${items.reservedIssueId} is null)`;

export function matchUserItem(userId: string, itemId: string): SQL {
    return sql`(${eq(items.userId, userId)} and ${eq(items.id, itemId)})`;
}

/** Excludes a deferred item that was opened since `item` was read: a newer job processes it. */
export function matchProcessingItem({ id, isDeferred }: Item): SQL | undefined {
    return and(eq(items.id, id), eq(items.status, 'processing'), eq(items.isDeferred, isDeferred));
}
