import { and, eq, inArray, ne } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import type { Device } from '../devices/deviceTables.js';
import { ApiError } from '../http/apiError.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimits.js';
import { requireFileNames } from '../issues/issueFiles.js';
import { reserveItems } from '../issues/issueItems.js';
import type { Issue } from '../issues/issueTables.js';
import { enqueueJobs } from '../jobs/enqueueJob.js';
import type { ServerContext } from '../serverContext.js';
import { insertDeliveries, listTargetDevices, retryDeliveriesNow } from './deliveryQueries.js';
import { deliveries } from './deliveryTables.js';

const RESENDS_PER_USER: RateLimit = {
    name: 'resent issues per user',
    maxCount: 50,
    windowSeconds: 86_400,
    errorCode: 'rate_limited',
};

/** Replaces the finished deliveries to `devices`; a pending one keeps its attempts and parts. */
async function restartDeliveries(
    transaction: Database,
    issueId: string,
    devices: Device[],
): Promise<void> {
    const targets = devices.map((device) => device.kind);
    const isOfIssue = eq(deliveries.issueId, issueId);
    await retryDeliveriesNow(transaction, and(isOfIssue, inArray(deliveries.target, targets)));
    await transaction
        .delete(deliveries)
        .where(
            and(
                isOfIssue,
                inArray(deliveries.target, [...targets, 'app']),
                ne(deliveries.status, 'pending'),
            ),
        );
    const deliveryIds = (await insertDeliveries(transaction, issueId, devices)).map(({ id }) => id);
    await enqueueJobs(transaction, 'sendDelivery', deliveryIds);
}

export async function resendIssue(
    context: ServerContext,
    issue: Issue,
    targets?: Device['kind'][],
): Promise<void> {
    requireFileNames(issue);
    await consumeRateLimit(context, RESENDS_PER_USER, issue.userId);
    await runWithUserLock(context.database, issue.userId, async (transaction) => {
        const devices = await listTargetDevices(transaction, issue.userId, targets);
        if (devices.length === 0) throw new ApiError('device_not_linked', 'No device is linked');

        await restartDeliveries(transaction, issue.id, devices);
        // A failed issue released its items; without a reservation they would be sent twice.
        await reserveItems(transaction, issue);
    });
}
