import type { Database } from '../database/database.js';
import { MS_PER_DAY } from '../units.js';
import { subscriptions } from './subscriptionTables.js';

/** Gives complimentary access for `dayCount` days from now and returns its end. */
export async function grantSubscription(
    database: Database,
    userId: string,
    dayCount: number,
): Promise<Date> {
    const complimentaryEndsAt = new Date(Date.now() + dayCount * MS_PER_DAY);
    await database
        .insert(subscriptions)
        .values({ userId, complimentaryEndsAt })
        .onConflictDoUpdate({ target: subscriptions.userId, set: { complimentaryEndsAt } });
    return complimentaryEndsAt;
}
