import { pollFeed } from '../feeds/pollFeed.js';
import type { JobDefinition } from '../jobs/jobDefinition.js';

export const sourceJobs: JobDefinition[] = [{ name: 'pollFeed', pool: 'feeds', runJob: pollFeed }];
