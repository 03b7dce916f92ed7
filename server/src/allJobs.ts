import { deliveryJobs } from './deliveries/deliveryJobs.js';
import { deleteExpiredRateLimitsTask } from './http/rateLimits.js';
import { importJobs } from './imports/importJobs.js';
import { issueJobs } from './issues/issueJobs.js';
import { itemJobs } from './items/itemJobs.js';
import { deleteExhaustedJobsTask, limitRetryDelaysTask } from './jobs/failedJobs.js';
import type { CronTask, JobDefinition } from './jobs/jobDefinition.js';
import { requeueStalledJobsTask } from './jobs/stalledJobs.js';
import { newsletterJobs } from './newsletters/newsletterJobs.js';
import { pushJobs } from './push/pushJobs.js';
import { scheduleJobs } from './schedules/scheduleJobs.js';
import { sourceJobs } from './sources/sourceJobs.js';
import { deleteDirectoryJob } from './storage/directoryDeletion.js';
import { deleteOrphanedUploadsTask } from './storage/orphanedUploads.js';
import { subscriptionJobs } from './subscriptions/subscriptionJobs.js';

export const allJobs: JobDefinition[] = [
    ...itemJobs,
    ...sourceJobs,
    ...newsletterJobs,
    ...importJobs,
    ...issueJobs,
    ...deliveryJobs,
    ...scheduleJobs,
    ...pushJobs,
    ...subscriptionJobs,
    deleteDirectoryJob,
];

export const allCronTasks: CronTask[] = [
    requeueStalledJobsTask,
    limitRetryDelaysTask,
    deleteExhaustedJobsTask,
    deleteExpiredRateLimitsTask,
    deleteOrphanedUploadsTask,
];
