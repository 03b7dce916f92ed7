import {
    index,
    integer,
    json,
    jsonb,
    pgEnum,
    pgTable,
    primaryKey,
    text,
    timestamp,
    uuid,
} from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, idColumn, INSTANT } from '../database/columns.js';
import { IMPORT_FORMATS, type ImportEntry, type ImportFailure } from './importEntries.js';

export const importFormatEnum = pgEnum('import_format', IMPORT_FORMATS);
export const importStatusEnum = pgEnum('import_status', ['running', 'completed']);

export const imports = pgTable(
    'imports',
    {
        ...idColumn,
        ...userIdColumn,
        fileName: text().notNull(),
        format: importFormatEnum().notNull(),
        status: importStatusEnum().notNull().default('running'),
        /** Null until the whole file is staged in `importBatches`. */
        totalCount: integer(),
        addedCount: integer().notNull().default(0),
        skippedCount: integer().notNull().default(0),
        failedCount: integer().notNull().default(0),
        failures: jsonb().$type<ImportFailure[]>().notNull().default([]),
        ...createdAtColumn,
    },
    (table) => [index().on(table.userId, table.createdAt)],
);

export type Import = typeof imports.$inferSelect;

/** The entries still to import. The transaction that counts a batch also deletes it. */
export const importBatches = pgTable(
    'import_batches',
    {
        importId: uuid()
            .notNull()
            .references(() => imports.id, { onDelete: 'cascade' }),
        batchIndex: integer().notNull(),
        /** `json`, because `jsonb` refuses the NUL characters that a file may hold. */
        entries: json().$type<ImportEntry[]>().notNull(),
        /** Set by the first attempt at a batch of sources, which commit one by one. */
        startedAt: timestamp(INSTANT),
    },
    (table) => [primaryKey({ columns: [table.importId, table.batchIndex] })],
);

export type ImportBatch = typeof importBatches.$inferSelect;
