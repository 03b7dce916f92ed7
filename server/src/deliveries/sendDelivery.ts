import { and, eq } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import { DeviceError } from '../devices/deviceError.js';
import { findDevice } from '../devices/deviceQueries.js';
import { trackDeviceStatus } from '../devices/trackDeviceStatus.js';
import { issues, type Issue } from '../issues/issueTables.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { ServerContext } from '../serverContext.js';
import { updateDelivery } from './deliveryQueries.js';
import { deliveries, type Delivery, type DeliveryFailureCause } from './deliveryTables.js';
import { recordFailedAttempt, recordSuccessfulAttempt } from './recordAttempt.js';
import { transferIssue } from './transferIssue.js';

/** Returns null on success. The device is looked up per attempt, so linking again takes effect. */
async function attemptDelivery(
    context: ServerContext,
    issue: Issue,
    delivery: Delivery,
): Promise<DeliveryFailureCause | null> {
    if (delivery.target === 'app') return null;
    const device = await findDevice(context.database, issue.userId, delivery.target);
    if (!device) return 'device_unlinked';

    try {
        await trackDeviceStatus(context.database, device, () =>
            transferIssue(context, { issue, delivery, device }),
        );
        return null;
    } catch (error) {
        context.logger.warn({ error, deliveryId: delivery.id }, 'A delivery attempt failed');
        return error instanceof DeviceError ? error.failureCause : 'internal_error';
    }
}

export async function sendDelivery(context: ServerContext, deliveryId: string): Promise<void> {
    const { database } = context;
    const [row] = await database
        .select({ issue: issues, delivery: deliveries })
        .from(deliveries)
        .innerJoin(issues, eq(issues.id, deliveries.issueId))
        .where(and(eq(deliveries.id, deliveryId), eq(deliveries.status, 'pending')));
    if (!row) return;

    const { issue, delivery } = row;
    if (delivery.nextAttemptAt && delivery.nextAttemptAt > new Date()) {
        // The job is a repeat, or PostgreSQL's clock is ahead of this process's.
        await enqueueJob(database, 'sendDelivery', deliveryId, delivery.nextAttemptAt);
        return;
    }

    await updateDelivery(database, deliveryId, { nextAttemptAt: null });
    const failureCause = await attemptDelivery(context, issue, delivery);
    await runWithUserLock(database, issue.userId, (transaction) =>
        failureCause
            ? recordFailedAttempt(transaction, issue, delivery, failureCause)
            : recordSuccessfulAttempt(transaction, issue, delivery),
    );
}
