import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, INSTANT } from '../database/columns.js';

export const sessions = pgTable(
    'sessions',
    { tokenHash: text().primaryKey(), ...userIdColumn, ...createdAtColumn },
    (table) => [index().on(table.userId)],
);

/** One row per address: a new code replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
    email: text().primaryKey(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
});
