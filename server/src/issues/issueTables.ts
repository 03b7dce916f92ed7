import { sql } from 'drizzle-orm';
import {
    check,
    date,
    integer,
    jsonb,
    pgEnum,
    pgTable,
    primaryKey,
    text,
    unique,
    uuid,
} from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, idColumn } from '../database/columns.js';

export const issueTriggerEnum = pgEnum('issue_trigger', ['manual', 'schedule', 'assistant']);
export const issueStatusEnum = pgEnum('issue_status', ['building', 'ready', 'failed']);

/** Names of files in the issue's directory. */
export interface IssueFileNames {
    epub: string;
    /** The files to mail, in order; `[epub]` unless that exceeds the message size limit. */
    epubParts: string[];
    pdf: string;
    cover: string;
}

export const issues = pgTable(
    'issues',
    {
        ...idColumn,
        ...userIdColumn,
        number: integer().notNull(),
        title: text().notNull(),
        /** The date on the cover: the day of creation in the user's time zone. */
        date: date().notNull(),
        /** In reading order. */
        itemIds: uuid().array().notNull(),
        totalMinutes: integer().notNull(),
        trigger: issueTriggerEnum().notNull(),
        status: issueStatusEnum().notNull().default('building'),
        fileNames: jsonb().$type<IssueFileNames>(),
        ...createdAtColumn,
    },
    (table) => [
        unique().on(table.userId, table.number),
        check('issues_file_names_check', sql`(status = 'ready') = (file_names is not null)`),
    ],
);

export type Issue = typeof issues.$inferSelect;

export const issueIdColumn = {
    issueId: uuid()
        .notNull()
        .references(() => issues.id, { onDelete: 'cascade' }),
};

/** A snapshot of each item, so that changing or deleting the item leaves the issue unchanged. */
export const issueArticles = pgTable(
    'issue_articles',
    {
        ...issueIdColumn,
        position: integer().notNull(),
        itemId: uuid().notNull(),
        sourceTitle: text(),
        title: text().notNull(),
        author: text(),
        url: text(),
        language: text(),
        minutes: integer().notNull(),
        pdfPageCount: integer(),
        html: text().notNull(),
    },
    (table) => [primaryKey({ columns: [table.issueId, table.position] })],
);

export type ArticleSnapshot = typeof issueArticles.$inferSelect;
