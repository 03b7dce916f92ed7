import { sql } from 'drizzle-orm';
import { check, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, idColumn } from '../database/columns.js';

export const deviceKindEnum = pgEnum('device_kind', ['mailin', 'tablet']);
export const deviceStatusEnum = pgEnum('device_status', ['linked', 'error']);

export const DEVICE_NAMES = ['Kindle', 'PocketBook', 'E-reader', 'reMarkable'] as const;

/** A user has at most one device of each kind. Unlinking deletes the row. */
export const devices = pgTable(
    'devices',
    {
        ...idColumn,
        ...userIdColumn,
        kind: deviceKindEnum().notNull(),
        name: text({ enum: DEVICE_NAMES }).notNull(),
        address: text(),
        /** The tablet's device token, encrypted. */
        linkToken: text(),
        status: deviceStatusEnum().notNull().default('linked'),
        ...createdAtColumn,
    },
    (table) => [
        unique().on(table.userId, table.kind),
        check('devices_address_check', sql`(kind = 'mailin') = (address is not null)`),
        check('devices_link_token_check', sql`(kind = 'tablet') = (link_token is not null)`),
    ],
);

export type Device = typeof devices.$inferSelect;
