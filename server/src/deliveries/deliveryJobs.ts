import type { JobDefinition } from '../jobs/jobDefinition.js';

export const deliveryJobs: JobDefinition[] = [];
