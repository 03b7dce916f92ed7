import { sql } from 'drizzle-orm';
import {
    boolean,
    check,
    doublePrecision,
    index,
    integer,
    pgEnum,
    pgTable,
    primaryKey,
    text,
    timestamp,
    uuid,
} from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, idColumn, INSTANT } from '../database/columns.js';
import { EXTRACTION_FAILURE_CAUSES } from '../extraction/extractionTasks.js';
import { FETCH_FAILURE_CAUSES } from '../fetching/fetchError.js';
import { issues } from '../issues/issueTables.js';
import { sources } from '../sources/sourceTables.js';

export const itemOriginEnum = pgEnum('item_origin', [
    'link',
    'share',
    'newsletter',
    'file',
    'feed',
    'assistant',
    'import',
]);
export const itemStatusEnum = pgEnum('item_status', ['processing', 'ready', 'failed']);
export const itemStateEnum = pgEnum('item_state', ['inbox', 'queued', 'archived']);
export const fileFormatEnum = pgEnum('file_format', ['pdf', 'docx', 'text']);

export const ITEM_FAILURE_CAUSES = [
    ...FETCH_FAILURE_CAUSES,
    ...EXTRACTION_FAILURE_CAUSES,
    'internal_error',
] as const;
export type ItemFailureCause = (typeof ITEM_FAILURE_CAUSES)[number];

export const items = pgTable(
    'items',
    {
        ...idColumn,
        ...userIdColumn,
        sourceId: uuid().references(() => sources.id, { onDelete: 'set null' }),
        /** The source's title, which outlives the source, or the site's name. Null for a file. */
        sourceTitle: text(),
        /** SHA-256 of the source's URL, set while that source is unfollowed or not yet imported. */
        pendingSourceHash: text(),
        origin: itemOriginEnum().notNull(),
        url: text(),
        fileFormat: fileFormatEnum(),
        /** Set for an uploaded PDF. */
        pdfPageCount: integer(),
        title: text().notNull(),
        author: text(),
        language: text(),
        publishedAt: timestamp(INSTANT),
        thumbnailImageId: text(),
        wordCount: integer().notNull().default(0),
        minutes: integer().notNull().default(0),
        /** The text is a feed's summary of the article. */
        isSummary: boolean().notNull().default(false),
        /** The page and images are fetched only once the item is opened, queued or unarchived. */
        isDeferred: boolean().notNull().default(false),
        status: itemStatusEnum().notNull().default('processing'),
        failureCause: text({ enum: ITEM_FAILURE_CAUSES }),
        state: itemStateEnum().notNull().default('inbox'),
        queuePosition: integer(),
        /** A reservation leaves `state` and `queuePosition` unchanged, so clearing it restores both. */
        reservedIssueId: uuid().references(() => issues.id, { onDelete: 'set null' }),
        isRead: boolean().notNull().default(false),
        readProgress: doublePrecision().notNull().default(0),
        readPosition: doublePrecision().notNull().default(0),
        /** The sort key of every list. Saving a duplicate renews it. */
        savedAt: timestamp(INSTANT)
            .notNull()
            .$defaultFn(() => new Date()),
        ...createdAtColumn,
    },
    (table) => [
        index('items_inbox_index')
            .on(table.userId, table.savedAt, table.id)
            .where(sql`state <> 'archived'`),
        index('items_origin_index')
            .on(table.userId, table.origin, table.savedAt, table.id)
            .where(sql`state <> 'archived'`),
        index('items_unread_index')
            .on(table.userId, table.savedAt, table.id, table.sourceId)
            .where(sql`state <> 'archived' and not is_read`),
        index('items_state_index').on(table.userId, table.state, table.savedAt, table.id),
        index('items_source_index').on(table.sourceId, table.savedAt, table.id),
        index('items_pending_source_index')
            .on(table.userId, table.pendingSourceHash)
            .where(sql`pending_source_hash is not null`),
        index('items_reservation_index')
            .on(table.reservedIssueId)
            .where(sql`reserved_issue_id is not null`),
        check('items_queue_position_check', sql`(state = 'queued') = (queue_position is not null)`),
        check('items_failure_cause_check', sql`(status = 'failed') = (failure_cause is not null)`),
        check('items_read_progress_check', sql`read_progress between 0 and 1`),
    ],
);

export type Item = typeof items.$inferSelect;

export const itemIdColumn = {
    itemId: uuid()
        .notNull()
        .references(() => items.id, { onDelete: 'cascade' }),
};

/** Apart from `items`, so that lists and progress updates never touch an article's text. */
export const itemContents = pgTable(
    'item_contents',
    {
        ...itemIdColumn,
        /** Unsanitized HTML from a feed or an export, kept until the item is processed. */
        suppliedHtml: text(),
        /** Output of `renderArticleHtml`. */
        html: text(),
        /** The plain text that search snippets are cut from. */
        text: text().notNull().default(''),
    },
    (table) => [primaryKey({ columns: [table.itemId] })],
);

/** The normalized URLs that lead to an item, before and after redirects. */
export const itemUrls = pgTable(
    'item_urls',
    { ...userIdColumn, urlHash: text().notNull(), ...itemIdColumn },
    (table) => [primaryKey({ columns: [table.userId, table.urlHash] }), index().on(table.itemId)],
);
