import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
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

const RESTART_DELAY_MS = 2000;
/** A job that is still running after this time is abandoned, and later requeued as stalled. */
const SHUTDOWN_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 500;
/** A prefetched job is locked and has no heartbeat, so it is returned before it counts as stalled. */
const PREFETCH_TTL_MS = 30_000;
/** Any new job makes every runner search the whole backlog. This throttles one that found nothing. */
const REFETCH_DELAY = { durationMs: 250, maxAbortThreshold: Infinity };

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

export function createRunnerOptions(
    { database, logger }: ServerContext,
    workerOptions?: GraphileConfig.WorkerOptions,
): RunnerOptions {
    return {
        pgPool: database.$client,
        noHandleSignals: true,
        logger: new WorkerLogger(
            () => (level: string, message) =>
                logger[level === 'error' ? 'error' : 'debug'](message),
        ),
        // Without batching, a failure to store a job's result is an unhandled rejection.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0, ...workerOptions } },
    };
}

async function runUntilStopped(options: RunnerOptions, signal: AbortSignal): Promise<void> {
    const runner = await run(options);
    // Not `runner.promise`, which never settles after several job results could not be stored.
    await once(runner.events, 'pool:gracefulShutdown', { signal }).catch(() => undefined);
    await runner.stop();
}

/** A runner stops permanently if PostgreSQL is unavailable when a job ends, so it is replaced. */
async function superviseRunner(
    context: ServerContext,
    options: RunnerOptions,
    shutdownSignal: AbortSignal,
): Promise<void> {
    while (!shutdownSignal.aborted) {
        try {
            await runUntilStopped(options, shutdownSignal);
        } catch (error) {
            context.logger.error({ error }, 'A job runner failed');
        }
        if (!shutdownSignal.aborted) await setTimeout(RESTART_DELAY_MS);
    }
}

/** Starts one runner per job pool and one for the cron tasks. `close` waits for the running jobs. */
export function startJobRunners(
    context: ServerContext,
    jobs: JobDefinition[],
    cronTasks: CronTask[],
): { close: (timeoutMs?: number) => Promise<void> } {
    const poolOptions = JOB_POOLS.map(({ name, concurrency, isLatencySensitive }) => ({
        ...createRunnerOptions(context, {
            pollInterval: POLL_INTERVAL_MS,
            localQueue: {
                size: concurrency,
                ttl: PREFETCH_TTL_MS,
                refetchDelay: isLatencySensitive ? undefined : REFETCH_DELAY,
            },
        }),
        concurrency,
        taskList: createTaskList(
            context,
            jobs.filter((job) => job.pool === name),
        ),
        parsedCronItems: [],
    }));
    const cronOptions = {
        ...createRunnerOptions(context, {
            localQueue: { size: cronTasks.length, refetchDelay: REFETCH_DELAY },
        }),
        concurrency: cronTasks.length,
        taskList: Object.fromEntries(
            cronTasks.map((task) => [task.name, () => task.runTask(context)]),
        ),
        parsedCronItems: parseCronItems(
            cronTasks.map((task) => ({ task: task.name, match: task.cronPattern })),
        ),
    };
    const shutdown = new AbortController();
    const runnersStopped = Promise.all(
        [...poolOptions, cronOptions].map((options) =>
            superviseRunner(context, options, shutdown.signal),
        ),
    );
    return {
        close: async (timeoutMs = SHUTDOWN_TIMEOUT_MS) => {
            shutdown.abort();
            await Promise.race([runnersStopped, setTimeout(timeoutMs, undefined, { ref: false })]);
        },
    };
}
