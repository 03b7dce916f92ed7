import { sql } from 'drizzle-orm';
import {
    boolean,
    check,
    integer,
    pgEnum,
    pgTable,
    primaryKey,
    text,
    timestamp,
    uuid,
} from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { INSTANT } from '../database/columns.js';
import { issues } from '../issues/issueTables.js';

export const scheduleResultEnum = pgEnum('schedule_result', [
    'issue_created',
    'nothing_to_send',
    'subscription_required',
    'daily_issue_limit_reached',
]);

/** One row per user, created by the first save. */
export const schedules = pgTable(
    'schedules',
    {
        ...userIdColumn,
        /** 0 is Sunday. */
        weekdays: integer().array().notNull(),
        /** HH:mm in the user's time zone. */
        time: text().notNull(),
        maxMinutes: integer().notNull(),
        /** May name deleted folders, which match no source and are omitted from responses. */
        folderIds: uuid().array().notNull(),
        includeUnfiled: boolean().notNull(),
        enabled: boolean().notNull(),
        nextRunAt: timestamp(INSTANT),
        lastRunAt: timestamp(INSTANT),
        lastResult: scheduleResultEnum(),
        lastIssueId: uuid()
            .references(() => issues.id, { onDelete: 'set null' })
            .unique(),
    },
    (table) => [
        primaryKey({ columns: [table.userId] }),
        check('schedules_next_run_check', sql`enabled = (next_run_at is not null)`),
        check('schedules_last_run_check', sql`(last_run_at is null) = (last_result is null)`),
    ],
);

export type Schedule = typeof schedules.$inferSelect;
export type ScheduleResult = (typeof scheduleResultEnum.enumValues)[number];
