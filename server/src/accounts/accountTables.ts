import { pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../database/columns.js';

export const authProviderEnum = pgEnum('auth_provider', ['google', 'apple', 'email']);

export const users = pgTable('users', {
    ...idColumn,
    email: text().notNull().unique(),
    authProvider: authProviderEnum().notNull(),
    /** Receives newsletters. Lowercase. */
    forwardingAddress: text().notNull().unique(),
    /** Sends issues; the user approves it on their mail-in device. */
    senderAddress: text().notNull().unique(),
    timezone: text().notNull(),
    ...createdAtColumn,
});

export type User = typeof users.$inferSelect;

export const userIdColumn = {
    userId: uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' }),
};
