import { randomUUID } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';
import { enqueueJob } from './enqueueJob.js';
import { deleteExhaustedJobsTask, limitRetryDelaysTask } from './failedJobs.js';

const { context } = await startTestServer();
const { database } = context;

/** Inserts a job that is due tomorrow, and returns its key. */
async function insertJob(attemptCount: number | SQL): Promise<string> {
    const id = randomUUID();
    const key = `processMail:${id}`;
    await enqueueJob(database, 'processMail', id, addDays(1));
    await database.execute(sql`
        select graphile_worker.reschedule_jobs(array[id], attempts => ${attemptCount})
        from graphile_worker.jobs
        where key = ${key}
    `);
    return key;
}

function countJobs(condition: SQL): Promise<number> {
    return database.$count(sql`graphile_worker.jobs`, condition);
}

describe('limitRetryDelays', () => {
    it('moves the retry of a failed job to within 5 minutes', async () => {
        const key = await insertJob(10);

        await limitRetryDelaysTask.runTask(context);

        expect(await countJobs(sql`key = ${key} and run_at < now() + '5 minutes'`)).toBe(1);
    });

    it('keeps the run time of a job that has not failed', async () => {
        const key = await insertJob(0);

        await limitRetryDelaysTask.runTask(context);

        expect(await countJobs(sql`key = ${key} and run_at > now() + '23 hours'`)).toBe(1);
    });
});

describe('deleteExhaustedJobs', () => {
    it('deletes a job without remaining attempts', async () => {
        const key = await insertJob(sql`max_attempts`);

        await deleteExhaustedJobsTask.runTask(context);

        expect(await countJobs(sql`key = ${key}`)).toBe(0);
    });

    it('keeps a job that has failed every 3 minutes for a day', async () => {
        const key = await insertJob(480);

        await deleteExhaustedJobsTask.runTask(context);

        expect(await countJobs(sql`key = ${key}`)).toBe(1);
    });
});
