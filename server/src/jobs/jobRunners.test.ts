import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { allJobs } from '../allJobs.js';
import { enqueueJob, enqueueJobs } from './enqueueJob.js';
import { deleteExhaustedJobsTask } from './failedJobs.js';
import type { JobDefinition } from './jobDefinition.js';
import { startJobRunners } from './jobRunners.js';

const { context } = await startTestServer();
const { database, logger } = context;

function startRunners(runJob: JobDefinition['runJob']): ReturnType<typeof startJobRunners> {
    const jobs = allJobs.map((job) => ({ ...job, runJob }));
    return startJobRunners(context, jobs, [deleteExhaustedJobsTask]);
}

/** Ends one job at a time, each after the failure to store the previous one's result. */
async function finishJobsDuringOutage(finishCallbacks: (() => void)[]): Promise<void> {
    vi.spyOn(database.$client, 'connect').mockRejectedValue(new Error('ECONNREFUSED'));
    for (const finishJob of finishCallbacks) {
        const logError = vi.spyOn(logger, 'error').mockClear();
        finishJob();
        await expect
            .poll(() => logError)
            .toHaveBeenCalledWith(expect.stringContaining('Failed to complete jobs'));
    }
    vi.restoreAllMocks();
}

describe('startJobRunners', () => {
    it('runs jobs again after several ended while PostgreSQL was unavailable', async () => {
        const finishCallbacks: (() => void)[] = [];
        const runJob = vi.fn(() => new Promise<void>((resolve) => finishCallbacks.push(resolve)));
        const runners = startRunners(runJob);
        onTestFinished(() => runners.close());
        await enqueueJobs(database, 'processItem', ['1', '2', '3', '4', '5']);
        await expect.poll(() => finishCallbacks).toHaveLength(5);
        await finishJobsDuringOutage(finishCallbacks);
        runJob.mockResolvedValue();

        await enqueueJob(database, 'processItem', 'later');

        await expect.poll(() => runJob).toHaveBeenCalledWith(context, 'later', 1);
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
