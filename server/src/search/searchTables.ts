import { index, pgTable, primaryKey, timestamp } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { INSTANT, tsvector } from '../database/columns.js';
import { itemIdColumn } from '../items/itemTables.js';

/** Repeats the item's owner and date, so that finding the newest matches needs no join. */
export const searchDocuments = pgTable(
    'search_documents',
    {
        ...itemIdColumn,
        ...userIdColumn,
        savedAt: timestamp(INSTANT).notNull(),
        /** The distinct terms of the title, author, source and text, without positions. */
        terms: tsvector().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.itemId] }),
        index().using('gin', table.terms),
        index().on(table.userId, table.savedAt),
    ],
);
