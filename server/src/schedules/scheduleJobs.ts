import type { JobDefinition } from '../jobs/jobDefinition.js';
import { runSchedule } from './runSchedule.js';

/** The job's id is the user's id. */
export const scheduleJobs: JobDefinition[] = [
    { name: 'runSchedule', pool: 'issues', runJob: runSchedule },
];
