import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute, type Route } from './defineRoute.js';

export const healthRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getHealth',
            summary: 'Check that the server can reach its database',
            method: 'get',
            path: '/health',
            access: 'public',
            response: z.object({ status: z.literal('ok') }),
        },
        async ({ context }) => {
            await context.database.execute(sql`select 1`);
            return { status: 'ok' as const };
        },
    ),
];
