import { integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, INSTANT } from '../database/columns.js';

export const catalogCredentials = pgTable(
    'catalog_credentials',
    {
        ...userIdColumn,
        username: text().notNull().unique(),
        passwordHash: text().notNull(),
        /** Consecutive failures since the last success or lockout. */
        failedLoginCount: integer().notNull().default(0),
        lockedUntil: timestamp(INSTANT),
        lastUsedAt: timestamp(INSTANT),
        ...createdAtColumn,
    },
    (table) => [primaryKey({ columns: [table.userId] })],
);

export type CatalogCredential = typeof catalogCredentials.$inferSelect;
