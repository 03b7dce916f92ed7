import { and, eq, type SQL } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import { listDeliveries } from '../deliveries/deliveryQueries.js';
import { deliveries } from '../deliveries/deliveryTables.js';
import { enqueueJobs } from '../jobs/enqueueJob.js';
import { enqueuePush } from '../push/enqueuePush.js';
import { createBuildFailedMessage } from '../push/pushMessages.js';
import type { ServerContext } from '../serverContext.js';
import { getUserDirectory } from '../storage/dataFiles.js';
import { enqueueDirectoryDeletion } from '../storage/directoryDeletion.js';
import { getIssueDirectory } from './issueFiles.js';
import { releaseReservedItems } from './issueItems.js';
import { issues, type Issue, type IssueFileNames } from './issueTables.js';
import { typesetIssue } from './typesetIssue.js';

const MAX_BUILD_ATTEMPT_COUNT = 3;

function matchBuildingIssue(issueId: string): SQL | undefined {
    return and(eq(issues.id, issueId), eq(issues.status, 'building'));
}

function recordBuildSuccess(
    { config, database }: ServerContext,
    issue: Issue,
    fileNames: IssueFileNames,
): Promise<void> {
    return runWithUserLock(database, issue.userId, async (transaction) => {
        if ((await transaction.$count(issues, eq(issues.id, issue.id))) === 0) {
            // The account was deleted during the build, which has recreated its directory.
            await enqueueDirectoryDeletion(
                transaction,
                config,
                getUserDirectory(config, issue.userId),
            );
            return;
        }

        const { rowCount } = await transaction
            .update(issues)
            .set({ status: 'ready', fileNames })
            .where(matchBuildingIssue(issue.id));
        if (!rowCount) return;

        const deliveryIds = (await listDeliveries(transaction, [issue.id])).map(({ id }) => id);
        await enqueueJobs(transaction, 'sendDelivery', deliveryIds);
    });
}

function recordBuildFailure({ config, database }: ServerContext, issue: Issue): Promise<void> {
    return runWithUserLock(database, issue.userId, async (transaction) => {
        const { rowCount } = await transaction
            .update(issues)
            .set({ status: 'failed' })
            .where(matchBuildingIssue(issue.id));
        if (!rowCount) return;

        await transaction
            .update(deliveries)
            .set({ status: 'failed', error: 'build_failed' })
            .where(eq(deliveries.issueId, issue.id));
        await releaseReservedItems(transaction, issue.id);
        await enqueueDirectoryDeletion(transaction, config, getIssueDirectory(config, issue));
        await enqueuePush(transaction, issue.userId, createBuildFailedMessage(issue));
    });
}

export async function buildIssue(
    context: ServerContext,
    issueId: string,
    attemptNumber: number,
): Promise<void> {
    const { database, logger } = context;
    const [issue] = await database.select().from(issues).where(matchBuildingIssue(issueId));
    if (!issue) return;

    try {
        await recordBuildSuccess(context, issue, await typesetIssue(context, issue));
    } catch (error) {
        if (attemptNumber < MAX_BUILD_ATTEMPT_COUNT) throw error;
        logger.error({ error, issueId }, 'Building an issue failed');
        await recordBuildFailure(context, issue);
    }
}
