import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { runWithUserLock } from '../accounts/accountQueries.js';
import { users } from '../accounts/accountTables.js';
import { getOnlyRow, type Database } from '../database/database.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { MS_PER_DAY, MS_PER_HOUR } from '../units.js';
import type { StorePurchase } from './purchaseVerifier.js';
import { purchases, subscriptions, type Purchase, type Store } from './subscriptionTables.js';

/** Bounds how late a refund or a cancellation is noticed without a notification. */
const REFRESH_INTERVAL_MS = MS_PER_DAY;
const OVERDUE_REFRESH_INTERVAL_MS = MS_PER_HOUR;

export function matchStorePurchase(store: Store, storePurchaseId: string): SQL | undefined {
    return and(eq(purchases.store, store), eq(purchases.storePurchaseId, storePurchaseId));
}

/** Returns `buyerId` unless that account was deleted, which releases its purchases. */
async function findBuyerId(
    database: Database,
    buyerId: string | null,
): Promise<string | undefined> {
    const { data: userId } = z.uuid().safeParse(buyerId);
    if (!userId) return undefined;
    const [user] = await database.select({ id: users.id }).from(users).where(eq(users.id, userId));
    return user?.id;
}

async function recordFirstTrial(transaction: Database, purchase: Purchase): Promise<void> {
    await transaction
        .insert(subscriptions)
        .values({ userId: purchase.userId, trialEndsAt: purchase.periodEndsAt })
        .onConflictDoUpdate({
            target: subscriptions.userId,
            set: { trialEndsAt: purchase.periodEndsAt },
            setWhere: isNull(subscriptions.trialEndsAt),
        });
}

async function enqueueNextRefresh(transaction: Database, purchase: Purchase): Promise<void> {
    const remainingMs = purchase.periodEndsAt.getTime() - Date.now();
    const delayMs =
        remainingMs > 0 ? Math.min(remainingMs, REFRESH_INTERVAL_MS) : OVERDUE_REFRESH_INTERVAL_MS;
    await enqueueJob(transaction, 'refreshPurchase', purchase.id, new Date(Date.now() + delayMs));
}

/**
 * Stores what a store reported. The purchase belongs to the buyer that the store names, else to
 * the account that it is already bound to, else to `claimantId`.
 */
export function recordPurchase(
    database: Database,
    claimantId: string,
    store: Store,
    { buyerId, replacedPurchaseId, needsAcknowledgement, ...state }: StorePurchase,
): Promise<Purchase> {
    return runWithUserLock(database, claimantId, async (transaction) => {
        const existingBuyerId = await findBuyerId(transaction, buyerId);
        await transaction
            .insert(purchases)
            .values({ ...state, store, userId: existingBuyerId ?? claimantId })
            .onConflictDoUpdate({
                target: [purchases.store, purchases.storePurchaseId],
                set: { ...state, userId: existingBuyerId },
                setWhere: ne(purchases.status, 'replaced'),
            });
        const purchase = getOnlyRow(
            await transaction
                .select()
                .from(purchases)
                .where(matchStorePurchase(store, state.storePurchaseId)),
        );
        if (purchase.status === 'expired' || purchase.status === 'replaced') return purchase;

        // The previous purchase stays valid while the payment for its successor is pending.
        if (replacedPurchaseId && purchase.status !== 'suspended') {
            await transaction
                .update(purchases)
                .set({ status: 'replaced' })
                .where(matchStorePurchase(store, replacedPurchaseId));
        }
        if (purchase.status === 'trial') await recordFirstTrial(transaction, purchase);
        await enqueueNextRefresh(transaction, purchase);
        return purchase;
    });
}
