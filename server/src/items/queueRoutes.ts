import { z } from 'zod';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { itemSchema } from './itemSchemas.js';
import { listQueuedItems, reorderQueue } from './queue.js';

const queueSchema = z.object({ items: z.array(itemSchema) }).meta({ id: 'Queue' });

export const queueRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getQueue',
            summary: 'List the items queued for the next issue, in order',
            method: 'get',
            path: '/queue',
            access: 'assistant',
            response: queueSchema,
        },
        async ({ context, userId }) => ({ items: await listQueuedItems(context.database, userId) }),
    ),
    defineRoute(
        {
            operationId: 'reorderQueue',
            summary: 'Reorder the queue; queued items that are not listed go last',
            method: 'put',
            path: '/queue',
            access: 'user',
            body: z.object({ itemIds: z.array(z.uuid()).max(10_000) }),
            response: queueSchema,
        },
        async ({ context, userId, body }) => ({
            items: await reorderQueue(context.database, userId, body.itemIds),
        }),
    ),
];
