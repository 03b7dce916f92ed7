import type { JobDefinition } from '../jobs/jobDefinition.js';
import { processMail } from './processMail.js';

export const newsletterJobs: JobDefinition[] = [
    { name: 'processMail', pool: 'interactive', runJob: processMail },
];
