import { and, eq } from 'drizzle-orm';
import { Router } from 'express';
import { authenticateRequest } from '../src/auth/authenticateRequest.js';
import { matchUserDeliveries, retryDeliveriesNow } from '../src/deliveries/deliveryQueries.js';
import { runSchedule } from '../src/schedules/runSchedule.js';
import { schedules } from '../src/schedules/scheduleTables.js';
import type { ServerContext } from '../src/serverContext.js';

/** Each route ends a delay for the user whose session token the request carries. */
export function createJobControlRouter(context: ServerContext): Router {
    const { database } = context;
    return Router()
        .post('/schedule/run', async (request, response) => {
            const { userId } = await authenticateRequest(context, request);
            await database
                .update(schedules)
                .set({ nextRunAt: new Date() })
                .where(and(eq(schedules.userId, userId), schedules.enabled));
            await runSchedule(context, userId);
            response.status(204).end();
        })
        .post('/deliveries/retry', async (request, response) => {
            const { userId } = await authenticateRequest(context, request);
            await retryDeliveriesNow(database, matchUserDeliveries(database, userId));
            response.status(204).end();
        });
}
