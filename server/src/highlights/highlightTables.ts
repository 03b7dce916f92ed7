import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn } from '../database/columns.js';
import { itemIdColumn } from '../items/itemTables.js';

export const highlights = pgTable(
    'highlights',
    {
        /** Chosen by the client, which may be offline, and therefore unique only per user. */
        id: uuid().notNull(),
        ...userIdColumn,
        ...itemIdColumn,
        text: text().notNull(),
        note: text(),
        startBlockIndex: integer().notNull(),
        startOffset: integer().notNull(),
        endBlockIndex: integer().notNull(),
        endOffset: integer().notNull(),
        ...createdAtColumn,
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.id] }),
        index().on(table.itemId),
        check(
            'highlights_range_check',
            sql`(start_block_index, start_offset) < (end_block_index, end_offset)`,
        ),
    ],
);

export type Highlight = typeof highlights.$inferSelect;
