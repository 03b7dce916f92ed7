import type { JobDefinition } from '../jobs/jobDefinition.js';
import { buildIssue } from './buildIssue.js';

export const issueJobs: JobDefinition[] = [
    { name: 'buildIssue', pool: 'issues', runJob: buildIssue },
];
