import { runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import { ApiError } from '../http/apiError.js';
import { createIssue } from '../issues/createIssue.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { enqueuePush } from '../push/enqueuePush.js';
import { NOTHING_TO_SEND_MESSAGE, SCHEDULE_PAUSED_MESSAGE } from '../push/pushMessages.js';
import type { ServerContext } from '../serverContext.js';
import { getSubscription } from '../subscriptions/entitlement.js';
import { findSchedule, writeSchedule } from './scheduleQueries.js';
import type { Schedule, ScheduleResult } from './scheduleTables.js';
import { selectScheduledItems } from './selectScheduledItems.js';

async function createScheduledIssue(
    transaction: Database,
    schedule: Schedule,
): Promise<{ result: ScheduleResult; issueId?: string }> {
    const { userId, lastResult } = schedule;
    const { isEntitled } = await getSubscription(transaction, userId);
    if (!isEntitled) {
        if (lastResult !== 'subscription_required') {
            await enqueuePush(transaction, userId, SCHEDULE_PAUSED_MESSAGE);
        }
        return { result: 'subscription_required' };
    }

    const selectedItems = await selectScheduledItems(transaction, schedule);
    if (selectedItems.length === 0) {
        await enqueuePush(transaction, userId, NOTHING_TO_SEND_MESSAGE);
        return { result: 'nothing_to_send' };
    }

    try {
        const { id } = await createIssue(transaction, userId, {
            trigger: 'schedule',
            selectedItems,
        });
        return { result: 'issue_created', issueId: id };
    } catch (error) {
        if (error instanceof ApiError && error.code === 'daily_issue_limit_reached') {
            return { result: error.code };
        }
        throw error;
    }
}

/**
 * Creates the issue and advances `nextRunAt` in one locked transaction, so a run happens once
 * across processes. The next run is computed from now, so downtime causes one catch-up run.
 */
export function runSchedule({ database }: ServerContext, userId: string): Promise<void> {
    return runWithUserLock(database, userId, async (transaction) => {
        const schedule = await findSchedule(transaction, userId);
        if (!schedule?.nextRunAt) return;
        if (schedule.nextRunAt > new Date()) {
            await enqueueJob(transaction, 'runSchedule', userId, schedule.nextRunAt);
            return;
        }

        const { result, issueId = null } = await createScheduledIssue(transaction, schedule);
        await writeSchedule(transaction, {
            ...schedule,
            lastRunAt: new Date(),
            lastResult: result,
            lastIssueId: issueId,
        });
    });
}
