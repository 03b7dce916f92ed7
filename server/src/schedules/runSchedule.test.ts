import { describe, expect, it } from 'vitest';
import {
    linkKindle,
    linkRevokedTablet,
    registerPhone,
} from '../../test/fixtures/deviceFixtures.js';
import {
    buildAndSend,
    insertIssueRows,
    listQueuedIds,
    queueItems,
} from '../../test/fixtures/issueFixtures.js';
import {
    createScheduledUser,
    SATURDAY_RUN,
    SATURDAY_SCHEDULE,
} from '../../test/fixtures/scheduleFixtures.js';
import { setClock } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import type { IssueDetail } from '../issues/issueSchemas.js';
import { runSchedule } from './runSchedule.js';

const server = await startTestServer();

const AFTER_SUBSCRIPTION_END = '2028-03-04T07:00:00.000Z';

async function runJobsAt(time: string): Promise<void> {
    setClock(time);
    await server.runDueJobs();
}

async function fetchIssues(user: TestUser): Promise<IssueDetail[]> {
    return (await user.api.get('/issues')).body.issues;
}

describe('runSchedule', () => {
    it('acceptance check 6: a 60-minute schedule takes 3 of 5 queued 20-minute items', async () => {
        const user = await createScheduledUser(server);
        const itemIds = await queueItems(server, user, new Array(5).fill({ minutes: 20 }));

        await runJobsAt(SATURDAY_RUN);

        expect(await fetchIssues(user)).toMatchObject([
            {
                trigger: 'schedule',
                status: 'ready',
                itemIds: itemIds.slice(0, 3),
                totalMinutes: 60,
            },
        ]);
        expect(await listQueuedIds(user)).toEqual(itemIds.slice(3));
    });

    it('acceptance check 7: a run without items creates no issue and sends "Nothing to send"', async () => {
        const user = await createScheduledUser(server);
        const phone = await registerPhone(server, user);

        await runJobsAt(SATURDAY_RUN);

        expect(await fetchIssues(user)).toEqual([]);
        expect(phone.takePushes()).toMatchObject([{ title: 'Nothing to send' }]);
    });

    it('records a skipped run and the next run time', async () => {
        const user = await createScheduledUser(server);

        await runJobsAt(SATURDAY_RUN);

        expect((await user.api.get('/schedule')).body).toMatchObject({
            lastRun: { ranAt: SATURDAY_RUN, result: 'nothing_to_send', issue: null },
            nextRunAt: '2027-01-16T07:00:00.000Z',
        });
    });

    it('records the issue of a successful run', async () => {
        const user = await createScheduledUser(server);
        await queueItems(server, user);

        await runJobsAt(SATURDAY_RUN);

        expect((await user.api.get('/schedule')).body.lastRun).toMatchObject({
            result: 'issue_created',
            issue: { number: 1 },
        });
    });

    it('creates one issue when several workers run the job concurrently', async () => {
        const user = await createScheduledUser(server);
        await queueItems(server, user, new Array(3).fill({ minutes: 60 }));
        setClock(SATURDAY_RUN);

        await Promise.all(Array.from({ length: 3 }, () => runSchedule(server.context, user.id)));

        expect(await fetchIssues(user)).toHaveLength(1);
    });

    it('does not run after it was turned off', async () => {
        const user = await createScheduledUser(server);
        await queueItems(server, user);
        await user.api.put('/schedule').send({ ...SATURDAY_SCHEDULE, enabled: false });

        await runJobsAt(SATURDAY_RUN);

        expect(await fetchIssues(user)).toEqual([]);
    });

    it('sends to every device, one in error included', async () => {
        const user = await createScheduledUser(server);
        await linkKindle(server, user);
        await linkRevokedTablet(server, user);
        await queueItems(server, user);
        await buildAndSend(server, user);
        await queueItems(server, user);

        await runJobsAt(SATURDAY_RUN);

        expect((await fetchIssues(user))[0]).toMatchObject({
            trigger: 'schedule',
            deliveries: [{ status: 'sent' }, { error: 'link_revoked' }],
        });
    });

    it('sends a push for an issue that has no device', async () => {
        const user = await createScheduledUser(server);
        const phone = await registerPhone(server, user);
        await queueItems(server, user);

        await runJobsAt(SATURDAY_RUN);

        expect(phone.takePushes()).toMatchObject([{ title: 'Issue 1 is ready' }]);
    });

    it('skips the run at the daily issue limit', async () => {
        const user = await createScheduledUser(server);
        await queueItems(server, user);
        await insertIssueRows(server, user, 50);

        await runJobsAt(SATURDAY_RUN);

        const { lastRun } = (await user.api.get('/schedule')).body;
        expect(lastRun.result).toBe('daily_issue_limit_reached');
    });

    it('makes one catch-up run after three missed runs', async () => {
        const user = await createScheduledUser(server);
        await queueItems(server, user, new Array(3).fill({ minutes: 60 }));

        await runJobsAt('2027-01-27T12:00:00Z');

        expect(await fetchIssues(user)).toHaveLength(1);
    });

    it('skips the run after the subscription has ended', async () => {
        const user = await createScheduledUser(server);
        await queueItems(server, user);

        await runJobsAt(AFTER_SUBSCRIPTION_END);

        expect(await fetchIssues(user)).toEqual([]);
        expect((await user.api.get('/schedule')).body.lastRun.result).toBe('subscription_required');
    });

    it('sends one push for consecutive runs without a subscription', async () => {
        const user = await createScheduledUser(server);
        const phone = await registerPhone(server, user);

        await runJobsAt(AFTER_SUBSCRIPTION_END);
        await runJobsAt('2028-03-11T07:00:00Z');

        expect(phone.takePushes()).toHaveLength(1);
    });
});
