import type { ServerContext } from '../serverContext.js';
import type { JobName } from './enqueueJob.js';

/** Each pool has its own workers, so a backlog or a hanging peer in one never delays another. */
export const JOB_POOLS = [
    { name: 'interactive', concurrency: 16, isLatencySensitive: true },
    { name: 'issues', concurrency: 4, isLatencySensitive: true },
    { name: 'deliveries', concurrency: 8, isLatencySensitive: false },
    { name: 'feeds', concurrency: 24, isLatencySensitive: false },
    { name: 'imports', concurrency: 4, isLatencySensitive: false },
    { name: 'background', concurrency: 6, isLatencySensitive: false },
] as const;

/** A job must be idempotent: it runs again if it throws or if its process dies. */
export interface JobDefinition {
    name: JobName;
    pool: (typeof JOB_POOLS)[number]['name'];
    runJob: (context: ServerContext, id: string, attemptNumber: number) => Promise<void>;
}

/** Runs once per matching minute, in one of the server processes. */
export interface CronTask {
    name: string;
    cronPattern: string;
    runTask: (context: ServerContext) => Promise<void>;
}
