import { eq, sql, type SQL } from 'drizzle-orm';
import { items } from './itemTables.js';

// The literals match the predicates of the partial indexes in itemTables.ts.

export const isNotArchived = sql`${items.state} <> 'archived'`;

/** Shared by the Unread filter, the unread counts and the schedule. */
export const isUnread = sql`(${isNotArchived} and not ${items.isRead})`;

export const isInQueue = sql`(${items.state} = 'queued' and ${items.reservedIssueId} is null)`;

export function matchUserItem(userId: string, itemId: string): SQL {
    return sql`(${eq(items.userId, userId)} and ${eq(items.id, itemId)})`;
}
