import { onTestFinished, vi } from 'vitest';
import type { IssueDetail } from '../src/issues/issueSchemas.js';
import { issues } from '../src/issues/issueTables.js';
import type { Item } from '../src/items/itemTables.js';
import { insertReadyItem } from './itemFixtures.js';
import { advanceClock } from './testClock.js';
import type { TestServer, TestUser } from './testServer.js';

/** Queues one item per element of `itemValues`, in order, and returns their ids. */
export async function queueItems(
    server: TestServer,
    user: TestUser,
    itemValues: Parameters<typeof insertReadyItem>[2][] = [{}],
): Promise<string[]> {
    const itemIds: string[] = [];
    for (const values of itemValues) {
        itemIds.push((await insertReadyItem(server, user, { ...values, state: 'queued' })).id);
    }
    return itemIds;
}

export async function createSubscriberWithQueue(
    server: TestServer,
): Promise<TestUser & { itemIds: string[] }> {
    const user = await server.createUser({ isSubscribed: true });
    return { ...user, itemIds: await queueItems(server, user, [{}, {}]) };
}

export async function listQueuedIds(user: TestUser): Promise<string[]> {
    const items: Item[] = (await user.api.get('/queue')).body.items;
    return items.map(({ id }) => id);
}

export async function fetchIssue(user: TestUser, issueId: string): Promise<IssueDetail> {
    return (await user.api.get(`/issues/${issueId}`).expect(200)).body;
}

/** Builds the queue and returns the issue after the first attempt of each delivery. */
export async function buildAndSend(server: TestServer, user: TestUser): Promise<IssueDetail> {
    const response = await user.api.post('/issues').expect(201);
    await server.runDueJobs();
    return fetchIssue(user, response.body.id);
}

/** Advances the clock by each delay in turn and runs the jobs that are due after it. */
export async function runJobsAfter(server: TestServer, delaysMinutes: number[]): Promise<void> {
    for (const minutes of delaysMinutes) {
        advanceClock({ minutes });
        await server.runDueJobs();
    }
}

/** Inserts the rows of the ready issues 1 to `issueCount`, without articles or files. */
export async function insertIssueRows(
    { context }: TestServer,
    user: TestUser,
    issueCount: number,
): Promise<void> {
    await context.database.insert(issues).values(
        Array.from({ length: issueCount }, (_, index) => ({
            userId: user.id,
            number: index + 1,
            title: `Issue ${index + 1}`,
            date: '2027-01-09',
            itemIds: [],
            totalMinutes: 0,
            trigger: 'manual' as const,
            status: 'ready' as const,
            fileNames: { epub: 'a.epub', epubParts: ['a.epub'], pdf: 'a.pdf', cover: 'a.jpg' },
        })),
    );
}

/** Makes every typesetting task fail until the test ends. */
export function failTypesetting({ context }: TestServer): { restoreTypesetting: () => void } {
    const spy = vi
        .spyOn(context.typesettingPool, 'runTask')
        .mockRejectedValue(new Error('The worker exited'));
    const restoreTypesetting = (): void => spy.mockRestore();
    onTestFinished(restoreTypesetting);
    return { restoreTypesetting };
}
