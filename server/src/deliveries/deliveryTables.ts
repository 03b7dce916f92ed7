import { sql } from 'drizzle-orm';
import { check, integer, pgEnum, pgTable, text, timestamp, unique } from 'drizzle-orm/pg-core';
import { idColumn, INSTANT } from '../database/columns.js';
import { DEVICE_FAILURE_CAUSES } from '../devices/deviceError.js';
import { issueIdColumn } from '../issues/issueTables.js';

export const deliveryTargetEnum = pgEnum('delivery_target', ['mailin', 'tablet', 'app']);
export const deliveryStatusEnum = pgEnum('delivery_status', ['pending', 'sent', 'failed']);

export const DELIVERY_FAILURE_CAUSES = [
    ...DEVICE_FAILURE_CAUSES,
    'device_unlinked',
    'build_failed',
    'internal_error',
] as const;
export type DeliveryFailureCause = (typeof DELIVERY_FAILURE_CAUSES)[number];

export const deliveries = pgTable(
    'deliveries',
    {
        ...idColumn,
        ...issueIdColumn,
        target: deliveryTargetEnum().notNull(),
        /** The device's display name, which outlives the device. */
        targetName: text().notNull(),
        status: deliveryStatusEnum().notNull().default('pending'),
        /** Why the latest attempt failed. */
        error: text({ enum: DELIVERY_FAILURE_CAUSES }),
        attempts: integer().notNull().default(0),
        /** Set only while the delivery waits for a retry, never during an attempt. */
        nextAttemptAt: timestamp(INSTANT),
        /** How many files the target has accepted; a retry skips them. */
        sentPartCount: integer().notNull().default(0),
        sentAt: timestamp(INSTANT),
    },
    (table) => [
        unique().on(table.issueId, table.target),
        check('deliveries_error_check', sql`status <> 'failed' or error is not null`),
        check('deliveries_next_attempt_check', sql`status = 'pending' or next_attempt_at is null`),
        check('deliveries_sent_at_check', sql`(status = 'sent') = (sent_at is not null)`),
    ],
);

export type Delivery = typeof deliveries.$inferSelect;
export type DeliveryTarget = Delivery['target'];
