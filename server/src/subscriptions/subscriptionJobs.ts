import type { JobDefinition } from '../jobs/jobDefinition.js';
import { refreshPurchase } from './purchaseUpdates.js';

/** In the background pool, a large import could delay a renewal until access has lapsed. */
export const subscriptionJobs: JobDefinition[] = [
    { name: 'refreshPurchase', pool: 'issues', runJob: refreshPurchase },
];
