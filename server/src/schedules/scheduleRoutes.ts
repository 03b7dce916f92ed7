import { defineRoute, type Route } from '../http/defineRoute.js';
import { requireEntitlement } from '../subscriptions/entitlement.js';
import { getScheduleDetail, saveSchedule } from './scheduleQueries.js';
import { scheduleSchema, scheduleSettingsSchema } from './scheduleSchemas.js';

export const scheduleRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getSchedule',
            summary: 'Get the schedule with its next run and the result of its last one',
            method: 'get',
            path: '/schedule',
            access: 'user',
            response: scheduleSchema,
        },
        ({ context, userId }) => getScheduleDetail(context.database, userId),
    ),
    defineRoute(
        {
            operationId: 'saveSchedule',
            summary: 'Save the schedule; an enabled one needs a subscription',
            method: 'put',
            path: '/schedule',
            access: 'user',
            body: scheduleSettingsSchema,
            response: scheduleSchema,
        },
        async ({ context: { database }, userId, body }) => {
            if (body.enabled) await requireEntitlement(database, userId);
            return saveSchedule(database, userId, body);
        },
    ),
];
