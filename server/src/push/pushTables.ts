import { index, jsonb, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { sessions } from '../auth/authTables.js';
import { idColumn } from '../database/columns.js';
import { PUSH_PLATFORMS, type PushMessage } from './pushSender.js';

export const pushPlatformEnum = pgEnum('push_platform', PUSH_PLATFORMS);

/** A token belongs to the session that registered it, so signing out deletes it. */
export const pushTokens = pgTable(
    'push_tokens',
    {
        token: text().primaryKey(),
        platform: pushPlatformEnum().notNull(),
        ...userIdColumn,
        sessionTokenHash: text()
            .notNull()
            .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    },
    (table) => [unique().on(table.sessionTokenHash), index().on(table.userId)],
);

export type PushToken = typeof pushTokens.$inferSelect;

/** The outbox: one row per message and phone, deleted once it is sent or abandoned. */
export const pendingPushes = pgTable(
    'pending_pushes',
    {
        ...idColumn,
        token: text()
            .notNull()
            .references(() => pushTokens.token, { onDelete: 'cascade' }),
        message: jsonb().$type<PushMessage>().notNull(),
    },
    (table) => [index().on(table.token)],
);
