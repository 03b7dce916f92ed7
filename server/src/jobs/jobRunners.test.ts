import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { allJobs } from '../allJobs.js';
import { enqueueJob } from './enqueueJob.js';
import { deleteExhaustedJobsTask } from './failedJobs.js';
import type { JobDefinition } from './jobDefinition.js';
import { startJobRunners } from './jobRunners.js';

const { context } = await startTestServer();
const { database, logger } = context;

function startRunners(runJob: JobDefinition['runJob']): ReturnType<typeof startJobRunners> {
    const jobs = allJobs.map((job) => ({ ...job, runJob }));
    return startJobRunners(context, jobs, [deleteExhaustedJobsTask]);
}

describe('startJobRunners', () => {
    it('runs jobs again after PostgreSQL was unavailable at the end of a job', async () => {
        const runJob = vi.fn<JobDefinition['runJob']>().mockImplementationOnce(async () => {
            vi.spyOn(database.$client, 'connect').mockRejectedValue(new Error('ECONNREFUSED'));
        });
        const errorLogged = new Promise((resolve) =>
            vi.spyOn(logger, 'error').mockImplementation(resolve),
        );
        const runners = startRunners(runJob);
        onTestFinished(() => runners.close());
        await enqueueJob(database, 'processItem', 'first');
        await errorLogged;
        vi.restoreAllMocks();

        await enqueueJob(database, 'processItem', 'second');

        await expect.poll(() => runJob).toHaveBeenCalledWith(context, 'second', 1);
    });

    it('closes after timeoutMs although a job is still running', async () => {
        let finishJob = (): void => undefined;
        const runJob = vi.fn(() => new Promise<void>((resolve) => (finishJob = resolve)));
        const runners = startRunners(runJob);
        onTestFinished(() => {
            finishJob();
            return runners.close();
        });
        await enqueueJob(database, 'sendDelivery', 'hanging');
        await expect.poll(() => runJob).toHaveBeenCalled();

        const closing = runners.close(10);

        await expect(closing).resolves.toBeUndefined();
    });
});
