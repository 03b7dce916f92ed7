import { eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { ApiError } from '../http/apiError.js';
import type { Subscription } from './subscriptionSchemas.js';
import { subscriptions } from './subscriptionTables.js';

const NO_SUBSCRIPTION: Subscription = {
    plan: 'none',
    status: 'expired',
    isEntitled: false,
    trialEndsAt: null,
    periodEndsAt: null,
};

export async function getSubscription(database: Database, userId: string): Promise<Subscription> {
    const [row] = await database
        .select()
        .from(subscriptions)
        .where(eq(subscriptions.userId, userId));
    if (!row) return NO_SUBSCRIPTION;
    const status = row.periodEndsAt > new Date() ? row.status : 'expired';
    return { ...row, status, isEntitled: status !== 'expired' };
}

export async function requireEntitlement(database: Database, userId: string): Promise<void> {
    const { isEntitled, status } = await getSubscription(database, userId);
    if (!isEntitled)
        throw new ApiError(
            'subscription_required',
            `This action needs a subscription; status=${status}`,
        );
}
