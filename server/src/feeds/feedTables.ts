import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { idColumn, INSTANT } from '../database/columns.js';
import { FEED_FAILURE_CAUSES } from './feedFailure.js';

/** Keeps a URL within the size of an index entry. */
export const MAX_FEED_URL_LENGTH = 2048;

/** One row per URL, shared by all of its followers. */
export const feeds = pgTable(
    'feeds',
    {
        ...idColumn,
        url: text().notNull().unique(),
        siteUrl: text(),
        etag: text(),
        lastModified: text(),
        /** SHA-256 of the response body that `etag` and `lastModified` belong to. */
        contentHash: text(),
        /** The time of the last successful fetch. */
        lastFetchedAt: timestamp(INSTANT),
        errorCount: integer().notNull().default(0),
        failingSince: timestamp(INSTANT),
        failureCause: text({ enum: FEED_FAILURE_CAUSES }),
    },
    () => [
        check('feeds_failure_cause_check', sql`(error_count > 0) = (failure_cause is not null)`),
        check('feeds_failing_since_check', sql`(error_count > 0) = (failing_since is not null)`),
    ],
);

export type Feed = typeof feeds.$inferSelect;
