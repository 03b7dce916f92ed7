import type { Database } from '../database/database.js';
import { archiveReservedItems, releaseReservedItems } from '../issues/issueItems.js';
import type { Issue } from '../issues/issueTables.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { enqueuePush } from '../push/enqueuePush.js';
import { createDeliveryFailedMessage, createIssueReadyMessage } from '../push/pushMessages.js';
import { MS_PER_MINUTE } from '../units.js';
import { listDeliveries, updateDelivery } from './deliveryQueries.js';
import type { Delivery, DeliveryFailureCause } from './deliveryTables.js';

/** Each delay is measured from the previous failure. */
const RETRY_DELAYS_MINUTES = [5, 30, 120];

export async function recordSuccessfulAttempt(
    transaction: Database,
    issue: Issue,
    delivery: Delivery,
): Promise<void> {
    await updateDelivery(transaction, delivery.id, {
        status: 'sent',
        error: null,
        attempts: delivery.attempts + 1,
        sentAt: new Date(),
    });
    await archiveReservedItems(transaction, issue.id);
    // Without a device, nothing else tells the user that a scheduled issue exists.
    if (delivery.target === 'app' && issue.trigger === 'schedule') {
        await enqueuePush(transaction, issue.userId, createIssueReadyMessage(issue));
    }
}

/** Schedules the next retry or, after the last one, fails the delivery. */
export async function recordFailedAttempt(
    transaction: Database,
    issue: Issue,
    delivery: Delivery,
    error: DeliveryFailureCause,
): Promise<void> {
    const attempts = delivery.attempts + 1;
    const delayMinutes = RETRY_DELAYS_MINUTES[delivery.attempts];
    if (delayMinutes !== undefined) {
        const nextAttemptAt = new Date(Date.now() + delayMinutes * MS_PER_MINUTE);
        await updateDelivery(transaction, delivery.id, { error, attempts, nextAttemptAt });
        await enqueueJob(transaction, 'sendDelivery', delivery.id, nextAttemptAt);
        return;
    }

    await updateDelivery(transaction, delivery.id, { status: 'failed', error, attempts });
    await enqueuePush(
        transaction,
        issue.userId,
        createDeliveryFailedMessage(issue, delivery.targetName, error),
    );
    const issueDeliveries = await listDeliveries(transaction, [issue.id]);
    if (issueDeliveries.every(({ status }) => status !== 'pending')) {
        await releaseReservedItems(transaction, issue.id);
    }
}
