import type { JobDefinition } from '../jobs/jobDefinition.js';
import { processItem } from './processItem.js';

/** Feed entries and imports use the background pool, so a saved link never waits behind them. */
export const itemJobs: JobDefinition[] = [
    { name: 'processItem', pool: 'interactive', runJob: processItem },
    { name: 'processBackgroundItem', pool: 'background', runJob: processItem },
];
