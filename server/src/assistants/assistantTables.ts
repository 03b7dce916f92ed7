import { boolean, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, idColumn, INSTANT } from '../database/columns.js';

export const assistantTokens = pgTable(
    'assistant_tokens',
    {
        ...idColumn,
        ...userIdColumn,
        name: text().notNull(),
        hash: text().notNull().unique(),
        lastUsedAt: timestamp(INSTANT),
        revoked: boolean().notNull().default(false),
        ...createdAtColumn,
    },
    (table) => [index().on(table.userId)],
);

export type AssistantToken = typeof assistantTokens.$inferSelect;
