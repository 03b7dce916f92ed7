import {
    Logger as WorkerLogger,
    parseCronItems,
    run,
    type RunnerOptions,
    type Task,
    type TaskList,
} from 'graphile-worker';
import { z } from 'zod';
import type { ServerContext } from '../serverContext.js';
import { JOB_POOLS, type CronTask, type JobDefinition } from './jobDefinition.js';
import { runWithHeartbeat } from './stalledJobs.js';

const jobPayloadSchema = z.object({ id: z.string() });

function createTask(context: ServerContext, { name, runJob }: JobDefinition): Task {
    return async (payload, { job }) => {
        const { id } = jobPayloadSchema.parse(payload);
        try {
            await runWithHeartbeat(context, job.id, () => runJob(context, id, job.attempts));
        } catch (error) {
            context.logger.error({ error, name, id, attemptNumber: job.attempts }, 'Job failed');
            // graphile-worker stores and logs the message, so it must not hold query parameters.
            throw new Error(`Job name=${name} failed for id=${id}`, { cause: error });
        }
    };
}

export function createTaskList(context: ServerContext, jobs: JobDefinition[]): TaskList {
    return Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)]));
}

export function createRunnerOptions({ database, logger }: ServerContext): RunnerOptions {
    return {
        pgPool: database.$client,
        noHandleSignals: true,
        logger: new WorkerLogger(
            () => (level: string, message) =>
                logger[level === 'error' ? 'error' : 'debug'](message),
        ),
        // Only batched results are retried when PostgreSQL is briefly unavailable.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
}

/** Starts the workers. `close` resolves once the running jobs have finished. */
export async function startJobRunners(
    context: ServerContext,
    jobs: JobDefinition[],
    cronTasks: CronTask[],
): Promise<{ close: () => Promise<void> }> {
    const options = createRunnerOptions(context);
    const runners = await Promise.all([
        ...JOB_POOLS.map(({ name, concurrency }) => {
            const poolJobs = jobs.filter((job) => job.pool === name);
            return run({
                ...options,
                concurrency,
                taskList: createTaskList(context, poolJobs),
                parsedCronItems: [],
            });
        }),
        run({
            ...options,
            concurrency: cronTasks.length,
            taskList: Object.fromEntries(
                cronTasks.map((task) => [task.name, () => task.runTask(context)]),
            ),
            parsedCronItems: parseCronItems(
                cronTasks.map((task) => ({ task: task.name, match: task.cronPattern })),
            ),
        }),
    ]);
    return {
        close: async () => {
            await Promise.all(runners.map((runner) => runner.stop()));
        },
    };
}
