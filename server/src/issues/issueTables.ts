import { integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, idColumn } from '../database/columns.js';

export const issues = pgTable(
    'issues',
    {
        ...idColumn,
        ...userIdColumn,
        number: integer().notNull(),
        itemIds: uuid().array().notNull(),
        ...createdAtColumn,
    },
    (table) => [unique().on(table.userId, table.number)],
);
