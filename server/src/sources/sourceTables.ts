import { boolean, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, idColumn } from '../database/columns.js';

export const folders = pgTable(
    'folders',
    { ...idColumn, ...userIdColumn, name: text().notNull(), sortOrder: integer().notNull() },
    (table) => [unique().on(table.userId, table.name)],
);

export const sourceKindEnum = pgEnum('source_kind', ['rss', 'atom', 'json', 'newsletter']);

export const sources = pgTable(
    'sources',
    {
        ...idColumn,
        ...userIdColumn,
        folderId: uuid().references(() => folders.id, { onDelete: 'set null' }),
        kind: sourceKindEnum().notNull(),
        url: text().notNull(),
        title: text().notNull(),
        muted: boolean().notNull().default(false),
        ...createdAtColumn,
    },
    (table) => [unique().on(table.userId, table.url), index().on(table.folderId)],
);
