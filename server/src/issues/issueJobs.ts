import type { JobDefinition } from '../jobs/jobDefinition.js';

export const issueJobs: JobDefinition[] = [];
