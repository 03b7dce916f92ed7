import { and, desc, eq, lt } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../database/database.js';
import { splitPage } from '../database/splitPage.js';
import { listDeliveries } from '../deliveries/deliveryQueries.js';
import { requireRow } from '../http/apiError.js';
import type { IssueDetail } from './issueSchemas.js';
import { issues, type Issue } from './issueTables.js';

const PAGE_SIZE = 25;

export interface IssuePage {
    issues: Issue[];
    nextCursor: string | null;
}

export async function getIssue(
    database: Database,
    userId: string,
    issueId: string,
): Promise<Issue> {
    const rows = await database
        .select()
        .from(issues)
        .where(and(eq(issues.userId, userId), eq(issues.id, issueId)));
    return requireRow(rows, 'issue', issueId);
}

/** Lists issues newest first. `cursor` is the number of the previous page's last issue. */
export async function listIssues(
    database: Database,
    userId: string,
    { cursor, status }: { cursor?: number; status?: Issue['status'] },
): Promise<IssuePage> {
    const rows = await database
        .select()
        .from(issues)
        .where(
            and(
                eq(issues.userId, userId),
                status && eq(issues.status, status),
                cursor === undefined ? undefined : lt(issues.number, cursor),
            ),
        )
        .orderBy(desc(issues.number))
        .limit(PAGE_SIZE + 1);

    const { page, nextCursor } = splitPage(rows, PAGE_SIZE, (issue) => String(issue.number));
    return { issues: page, nextCursor };
}

export async function loadIssueDetails(database: Database, rows: Issue[]): Promise<IssueDetail[]> {
    const deliveries = await listDeliveries(
        database,
        rows.map((issue) => issue.id),
    );
    return rows.map((issue) => ({
        ...issue,
        itemCount: issue.itemIds.length,
        deliveries: deliveries.filter((delivery) => delivery.issueId === issue.id),
    }));
}

export async function loadIssueDetail(database: Database, issue: Issue): Promise<IssueDetail> {
    return getOnlyRow(await loadIssueDetails(database, [issue]));
}
