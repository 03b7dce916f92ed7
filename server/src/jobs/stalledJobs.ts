import { lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../serverContext.js';
import { enqueueJob, type JobName } from './enqueueJob.js';
import type { CronTask } from './jobDefinition.js';
import { jobHeartbeats } from './jobTables.js';

const HEARTBEAT_INTERVAL_MS = 20_000;
const STALL_THRESHOLD = sql`now() - interval '70 seconds'`;

/** Records heartbeats for `jobId` while `runJob` runs, which marks the job as not stalled. */
export async function runWithHeartbeat(
    { database, logger }: ServerContext,
    jobId: string,
    runJob: () => Promise<void>,
): Promise<void> {
    const timer = setInterval(() => {
        database
            .insert(jobHeartbeats)
            .values({ jobId })
            .onConflictDoUpdate({ target: jobHeartbeats.jobId, set: { recordedAt: sql`now()` } })
            .catch((error: unknown) => logger.warn({ error, jobId }, 'Heartbeat failed'));
    }, HEARTBEAT_INTERVAL_MS);
    try {
        await runJob();
    } finally {
        clearInterval(timer);
    }
}

/** graphile-worker keeps the job of a dead process locked for 4 hours; its key replaces it now. */
async function requeueStalledJobs({ database, logger }: ServerContext): Promise<void> {
    await database.delete(jobHeartbeats).where(lt(jobHeartbeats.recordedAt, STALL_THRESHOLD));
    const stalledJobs = await database.execute<{ name: JobName; key: string }>(sql`
        select task_identifier as name, key
        from graphile_worker.jobs
        where locked_at < ${STALL_THRESHOLD}
            and key is not null
            and id::text not in (select job_id from ${jobHeartbeats})
    `);
    for (const { name, key } of stalledJobs.rows) {
        logger.warn({ key }, 'Requeueing stalled job');
        await enqueueJob(database, name, key.slice(`${name}:`.length));
    }
}

export const requeueStalledJobsTask: CronTask = {
    name: 'requeueStalledJobs',
    cronPattern: '* * * * *',
    runTask: requeueStalledJobs,
};
