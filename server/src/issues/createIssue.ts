import { and, eq, gt } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import { getOnlyRow, type Database } from '../database/database.js';
import { insertDeliveries, listTargetDevices } from '../deliveries/deliveryQueries.js';
import type { DeliveryTarget } from '../deliveries/deliveryTables.js';
import { ApiError } from '../http/apiError.js';
import type { Item } from '../items/itemTables.js';
import { listQueuedItems } from '../items/queue.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { MS_PER_DAY } from '../units.js';
import { reserveItems } from './issueItems.js';
import { loadIssueDetail } from './issueQueries.js';
import type { IssueDetail } from './issueSchemas.js';
import { insertSnapshot } from './issueSnapshot.js';
import { issues, type Issue } from './issueTables.js';
import { planIssue, selectBuildableItems } from './planIssue.js';

const MAX_DAILY_ISSUE_COUNT = 50;

interface IssueRequest {
    trigger: Issue['trigger'];
    /** Default: all of the user's devices. */
    targets?: DeliveryTarget[];
    /** Items that the caller selected while holding the user lock. Default: the queue. */
    selectedItems?: Item[];
}

async function enforceDailyLimit(transaction: Database, userId: string): Promise<void> {
    const issueCount = await transaction.$count(
        issues,
        and(eq(issues.userId, userId), gt(issues.createdAt, new Date(Date.now() - MS_PER_DAY))),
    );
    if (issueCount >= MAX_DAILY_ISSUE_COUNT) {
        throw new ApiError(
            'daily_issue_limit_reached',
            `The limit is ${MAX_DAILY_ISSUE_COUNT} issues in 24 hours`,
        );
    }
}

/** Creates an issue, reserves its items and enqueues its build. The caller checks entitlement. */
export function createIssue(
    database: Database,
    userId: string,
    request: IssueRequest,
): Promise<IssueDetail> {
    return runWithUserLock(database, userId, async (transaction) => {
        const selectedItems =
            request.selectedItems ??
            selectBuildableItems(await listQueuedItems(transaction, userId));
        if (selectedItems.length === 0) {
            throw new ApiError('queue_empty', 'The queue has no item with status=ready');
        }
        await enforceDailyLimit(transaction, userId);
        const targetDevices = await listTargetDevices(transaction, userId, request.targets);

        const { sections, ...cover } = await planIssue(transaction, userId, selectedItems);
        const orderedItems = sections.flatMap((section) => section.articles);
        const itemIds = orderedItems.map((item) => item.id);
        const issue = getOnlyRow(
            await transaction
                .insert(issues)
                .values({ ...cover, userId, itemIds, trigger: request.trigger })
                .returning(),
        );
        await insertSnapshot(transaction, issue.id, orderedItems);
        await reserveItems(transaction, issue);
        await insertDeliveries(transaction, issue.id, targetDevices);
        await enqueueJob(transaction, 'buildIssue', issue.id);
        return loadIssueDetail(transaction, issue);
    });
}
