import { pgEnum, pgTable, primaryKey, timestamp } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { INSTANT } from '../database/columns.js';

export const planEnum = pgEnum('subscription_plan', [
    'none',
    'trial',
    'monthly',
    'annual',
    'complimentary',
]);
export const subscriptionStatusEnum = pgEnum('subscription_status', [
    'active',
    'trial',
    'expired',
    'grace',
]);

export const subscriptions = pgTable(
    'subscriptions',
    {
        ...userIdColumn,
        plan: planEnum().notNull(),
        status: subscriptionStatusEnum().notNull(),
        trialEndsAt: timestamp(INSTANT),
        periodEndsAt: timestamp(INSTANT).notNull(),
    },
    (table) => [primaryKey({ columns: [table.userId] })],
);
