import type { JobDefinition } from '../jobs/jobDefinition.js';
import { sendDelivery } from './sendDelivery.js';

export const deliveryJobs: JobDefinition[] = [
    { name: 'sendDelivery', pool: 'deliveries', runJob: sendDelivery },
];
