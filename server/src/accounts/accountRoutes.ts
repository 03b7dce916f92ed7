import { defineRoute, type Route } from '../http/defineRoute.js';
import { getSubscription } from '../subscriptions/entitlement.js';
import { getUser } from './accountQueries.js';
import { accountSchema } from './accountSchemas.js';

export const accountRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getAccount',
            summary: 'Get the account and its subscription',
            method: 'get',
            path: '/account',
            access: 'user',
            response: accountSchema,
        },
        async ({ context: { database }, userId }) => ({
            ...(await getUser(database, userId)),
            subscription: await getSubscription(database, userId),
        }),
    ),
];
