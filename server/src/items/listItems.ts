import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { splitPage } from '../database/splitPage.js';
import { formatTimeCursor } from '../http/commonSchemas.js';
import { isInQueue, isNotArchived, isUnread } from './itemConditions.js';
import type { ListItemsQuery } from './itemSchemas.js';
import { items, type Item } from './itemTables.js';

const PAGE_SIZE = 50;
const MAX_UNREAD_COUNT = 1000;

const CONDITION_BY_FILTER: Record<ListItemsQuery['filter'], SQL | undefined> = {
    all: isNotArchived,
    unread: isUnread,
    queued: isInQueue,
    feeds: and(isNotArchived, eq(items.origin, 'feed')),
    newsletters: and(isNotArchived, eq(items.origin, 'newsletter')),
    files: and(isNotArchived, eq(items.origin, 'file')),
    archived: eq(items.state, 'archived'),
};

export async function listItems(
    database: Database,
    userId: string,
    { filter, sourceId, cursor }: ListItemsQuery,
): Promise<{ items: Item[]; nextCursor: string | null }> {
    const rows = await database
        .select()
        .from(items)
        .where(
            and(
                eq(items.userId, userId),
                CONDITION_BY_FILTER[filter],
                sourceId ? eq(items.sourceId, sourceId) : undefined,
                cursor && sql`(${items.savedAt}, ${items.id}) < ${cursor}`,
            ),
        )
        .orderBy(desc(items.savedAt), desc(items.id))
        .limit(PAGE_SIZE + 1);

    const { page, nextCursor } = splitPage(rows, PAGE_SIZE, (item) =>
        formatTimeCursor(item.savedAt, item.id),
    );
    return { items: page, nextCursor };
}

export async function getItemCounts(
    database: Database,
    userId: string,
): Promise<{ unreadCount: number; hasItems: boolean }> {
    const countItems = (maxCount: number, condition?: SQL): Promise<number> =>
        database.$count(
            database
                .select({ id: items.id })
                .from(items)
                .where(and(eq(items.userId, userId), condition))
                .limit(maxCount)
                .as('matches'),
        );

    const unreadCount = await countItems(MAX_UNREAD_COUNT, isUnread);
    return { unreadCount, hasItems: unreadCount > 0 || (await countItems(1)) > 0 };
}
