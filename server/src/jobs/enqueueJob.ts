import { sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';

/** About four days of retries at the delay that `limitRetryDelays` allows. */
const MAX_ATTEMPT_COUNT = 2000;

export type JobName =
    | 'processItem'
    | 'processBackgroundItem'
    | 'processImportedItem'
    | 'processMail'
    | 'pollFeed'
    | 'runImport'
    | 'buildIssue'
    | 'sendDelivery'
    | 'runSchedule'
    | 'sendPush'
    | 'refreshPurchase'
    | 'deleteDirectory';

/**
 * Adds the job `name` for the row `id`, or reschedules it if it is already waiting.
 * Call it in the transaction that writes the row, so that both commit or neither does.
 */
export async function enqueueJob(
    database: Database,
    name: JobName,
    id: string,
    runAt: Date = new Date(),
): Promise<void> {
    await enqueueJobs(database, name, [id], runAt);
}

export async function enqueueJobs(
    database: Database,
    name: JobName,
    ids: string[],
    runAt: Date = new Date(),
): Promise<void> {
    if (ids.length === 0) return;
    // One call, because each call of `add_job` scans the jobs table.
    await database.execute(sql`
        select count(*) from graphile_worker.add_jobs(array(
            select json_populate_record(null::graphile_worker.job_spec, json_build_object(
                'identifier', ${name}::text,
                'payload', json_build_object('id', id),
                'run_at', ${runAt.toISOString()}::text,
                'max_attempts', ${MAX_ATTEMPT_COUNT}::int,
                'job_key', ${name}::text || ':' || id
            ))
            from unnest(${sql.param([...new Set(ids)])}::text[]) as id
        ))
    `);
}

export async function removeJobs(database: Database, name: JobName, ids: string[]): Promise<void> {
    await database.execute(sql`
        select graphile_worker.remove_job(${name}::text || ':' || id)
        from unnest(${sql.param(ids)}::text[]) as id
    `);
}
