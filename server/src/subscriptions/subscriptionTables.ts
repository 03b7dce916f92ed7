import {
    boolean,
    index,
    pgEnum,
    pgTable,
    primaryKey,
    text,
    timestamp,
    unique,
} from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { idColumn, INSTANT } from '../database/columns.js';

export const storeEnum = pgEnum('store', ['apple', 'google']);
export const billingPeriodEnum = pgEnum('billing_period', ['monthly', 'annual']);
export const purchaseStatusEnum = pgEnum('purchase_status', [
    'trial',
    'active',
    'grace',
    // Paused or awaiting a payment: it grants nothing, but the store may resume it.
    'suspended',
    'expired',
    // Superseded by another purchase. Final, whatever the store still reports.
    'replaced',
]);

/** The part of a user's subscription that no store knows about. */
export const subscriptions = pgTable(
    'subscriptions',
    {
        ...userIdColumn,
        /** The end of the account's only trial. */
        trialEndsAt: timestamp(INSTANT),
        complimentaryEndsAt: timestamp(INSTANT),
    },
    (table) => [primaryKey({ columns: [table.userId] })],
);

/** Store subscriptions, as their store last reported them. */
export const purchases = pgTable(
    'purchases',
    {
        ...idColumn,
        ...userIdColumn,
        store: storeEnum().notNull(),
        /** The store's identifier, which stays the same across renewals. */
        storePurchaseId: text().notNull(),
        /** What the store's verifier needs to read the purchase again. */
        lookupKey: text().notNull(),
        billingPeriod: billingPeriodEnum().notNull(),
        status: purchaseStatusEnum().notNull(),
        willRenew: boolean().notNull(),
        /** The end of the trial, the paid period or the grace period, according to `status`. */
        periodEndsAt: timestamp(INSTANT).notNull(),
    },
    (table) => [unique().on(table.store, table.storePurchaseId), index().on(table.userId)],
);

export type Purchase = typeof purchases.$inferSelect;
export type Store = Purchase['store'];
