import { and, eq, inArray, isNull } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import { isNotArchived } from '../items/itemConditions.js';
import { items } from '../items/itemTables.js';
import type { Issue } from './issueTables.js';

/** Reserves the issue's items, except those that are archived or reserved by another issue. */
export async function reserveItems(transaction: Database, issue: Issue): Promise<void> {
    await transaction
        .update(items)
        .set({ reservedIssueId: issue.id })
        .where(and(inArray(items.id, issue.itemIds), isNotArchived, isNull(items.reservedIssueId)));
}

/** Returns the reserved items to their previous state and queue position. */
export async function releaseReservedItems(transaction: Database, issueId: string): Promise<void> {
    await transaction
        .update(items)
        .set({ reservedIssueId: null })
        .where(eq(items.reservedIssueId, issueId));
}

export async function archiveReservedItems(transaction: Database, issueId: string): Promise<void> {
    await transaction
        .update(items)
        .set({ reservedIssueId: null, state: 'archived', queuePosition: null })
        .where(eq(items.reservedIssueId, issueId));
}

/** Moves the issue's archived items to the inbox and returns their count. */
export function returnItemsToInbox(database: Database, issue: Issue): Promise<number> {
    return runWithUserLock(database, issue.userId, async (transaction) => {
        const { rowCount } = await transaction
            .update(items)
            .set({ state: 'inbox' })
            .where(and(inArray(items.id, issue.itemIds), eq(items.state, 'archived')));
        return rowCount ?? 0;
    });
}
