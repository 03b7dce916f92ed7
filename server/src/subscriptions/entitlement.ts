import { desc, eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { ApiError } from '../http/apiError.js';
import { describeSubscription } from './describeSubscription.js';
import type { Subscription } from './subscriptionSchemas.js';
import { purchases, subscriptions } from './subscriptionTables.js';

export async function getSubscription(database: Database, userId: string): Promise<Subscription> {
    const [subscription] = await database
        .select()
        .from(subscriptions)
        .where(eq(subscriptions.userId, userId));
    const userPurchases = await database
        .select()
        .from(purchases)
        .where(eq(purchases.userId, userId))
        .orderBy(desc(purchases.periodEndsAt));
    return describeSubscription(
        {
            purchases: userPurchases,
            trialEndsAt: subscription?.trialEndsAt ?? null,
            complimentaryEndsAt: subscription?.complimentaryEndsAt ?? null,
        },
        new Date(),
    );
}

export async function requireEntitlement(database: Database, userId: string): Promise<void> {
    const { isEntitled, status } = await getSubscription(database, userId);
    if (!isEntitled) {
        throw new ApiError(
            'subscription_required',
            `This action needs a subscription; status=${status}`,
        );
    }
}
