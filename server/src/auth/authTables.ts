import { index, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { authProviderEnum, userIdColumn } from '../accounts/accountTables.js';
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

export const signInNonces = pgTable('sign_in_nonces', {
    nonce: text().primaryKey(),
    expiresAt: timestamp(INSTANT).notNull(),
});

/** The Google and Apple accounts that sign in to a user. */
export const identities = pgTable(
    'identities',
    {
        provider: authProviderEnum().notNull(),
        subject: text().notNull(),
        ...userIdColumn,
        /** Apple's token, which account deletion revokes. */
        encryptedRefreshToken: text(),
    },
    (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export type Identity = Omit<typeof identities.$inferSelect, 'userId'>;
