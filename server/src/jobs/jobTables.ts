import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { INSTANT } from '../database/columns.js';

export const jobHeartbeats = pgTable('job_heartbeats', {
    jobId: text().primaryKey(),
    recordedAt: timestamp(INSTANT).notNull().defaultNow(),
});
