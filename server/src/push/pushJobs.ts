import type { JobDefinition } from '../jobs/jobDefinition.js';

export const pushJobs: JobDefinition[] = [];
