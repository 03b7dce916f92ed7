import { sql } from 'drizzle-orm';
import type { CronTask } from './jobDefinition.js';

const LATEST_RETRY_TIME = sql`now() + interval '2 minutes'`;

/** graphile-worker's retry delay grows to 6 hours, by which it would prolong an outage. */
export const limitRetryDelaysTask: CronTask = {
    name: 'limitRetryDelays',
    cronPattern: '* * * * *',
    runTask: async ({ database }) => {
        await database.execute(sql`
            select graphile_worker.reschedule_jobs(array_agg(id), run_at => ${LATEST_RETRY_TIME})
            from graphile_worker.jobs
            where attempts > 0 and run_at > ${LATEST_RETRY_TIME}
        `);
    },
};

/** A job that was replaced while it was locked counts as exhausted too. */
export const deleteExhaustedJobsTask: CronTask = {
    name: 'deleteExhaustedJobs',
    cronPattern: '0 * * * *',
    runTask: async ({ database }) => {
        await database.execute(sql`
            select graphile_worker.complete_jobs(array_agg(id))
            from graphile_worker.jobs
            where attempts >= max_attempts
        `);
    },
};
