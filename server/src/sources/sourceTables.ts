import { sql } from 'drizzle-orm';
import {
    boolean,
    index,
    integer,
    pgEnum,
    pgTable,
    primaryKey,
    text,
    unique,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, idColumn } from '../database/columns.js';
import { feeds } from '../feeds/feedTables.js';

export const MAX_FOLDER_NAME_LENGTH = 40;
export const MAX_SOURCE_TITLE_LENGTH = 120;

export const folders = pgTable(
    'folders',
    { ...idColumn, ...userIdColumn, name: text().notNull(), sortOrder: integer().notNull() },
    (table) => [uniqueIndex('folders_name_index').on(table.userId, sql`lower(name)`)],
);

export type Folder = typeof folders.$inferSelect;

export const sourceKindEnum = pgEnum('source_kind', ['rss', 'atom', 'json', 'newsletter']);

export const sources = pgTable(
    'sources',
    {
        ...idColumn,
        ...userIdColumn,
        folderId: uuid().references(() => folders.id, { onDelete: 'set null' }),
        /** Null for a newsletter. */
        feedId: uuid().references(() => feeds.id),
        kind: sourceKindEnum().notNull(),
        /** The feed's URL when it was followed, or the newsletter's `List-Id` or sender. */
        url: text().notNull(),
        title: text().notNull(),
        muted: boolean().notNull().default(false),
        /** The feed's `contentHash` when its entries were last ingested; null before the first time. */
        ingestedContentHash: text(),
        /** From a newsletter's `List-Unsubscribe` header. */
        unsubscribeUrl: text(),
        hasOneClickUnsubscribe: boolean().notNull().default(false),
        ...createdAtColumn,
    },
    (table) => [
        unique().on(table.userId, table.url),
        unique().on(table.feedId, table.userId),
        index().on(table.folderId),
    ],
);

export type Source = typeof sources.$inferSelect;

/** The fingerprints of a source's entries. They outlive the items, so a deleted one never returns. */
export const sourceEntries = pgTable(
    'source_entries',
    {
        sourceId: uuid()
            .notNull()
            .references(() => sources.id, { onDelete: 'cascade' }),
        entryKey: text().notNull(),
        guidHash: text().notNull(),
        linkHash: text().notNull(),
        titleHash: text().notNull(),
        dateHash: text().notNull(),
    },
    (table) => [primaryKey({ columns: [table.sourceId, table.entryKey] })],
);
