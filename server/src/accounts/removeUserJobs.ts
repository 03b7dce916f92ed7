import { eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database.js';
import { matchUserDeliveries } from '../deliveries/deliveryQueries.js';
import { deliveries } from '../deliveries/deliveryTables.js';
import { imports } from '../imports/importTables.js';
import { issues } from '../issues/issueTables.js';
import { items } from '../items/itemTables.js';
import { inboundMails } from '../newsletters/newsletterTables.js';
import { pendingPushes, pushTokens } from '../push/pushTables.js';
import { purchases } from '../subscriptions/subscriptionTables.js';
import { users } from './accountTables.js';

/** Removes the waiting jobs whose key, `<name>:<id>`, holds the id of one of the user's rows. */
export async function removeUserJobs(transaction: Database, userId: string): Promise<void> {
    const rowIds = unionAll(
        transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)),
        transaction
            .select({ id: deliveries.id })
            .from(deliveries)
            .where(matchUserDeliveries(transaction, userId)),
        transaction
            .select({ id: pendingPushes.id })
            .from(pendingPushes)
            .innerJoin(pushTokens, eq(pushTokens.token, pendingPushes.token))
            .where(eq(pushTokens.userId, userId)),
        ...[items, inboundMails, imports, issues, purchases].map((table) =>
            transaction.select({ id: table.id }).from(table).where(eq(table.userId, userId)),
        ),
    );
    await transaction.execute(sql`
        select graphile_worker.remove_job(key)
        from graphile_worker.jobs
        where split_part(key, ':', 2) in (select id::text from ${rowIds} as row_ids)
    `);
}
