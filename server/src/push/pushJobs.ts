import type { JobDefinition } from '../jobs/jobDefinition.js';
import { sendPush } from './sendPush.js';

export const pushJobs: JobDefinition[] = [
    { name: 'sendPush', pool: 'deliveries', runJob: sendPush },
];
