import type { Database } from '../database/database.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { getSubscription } from '../subscriptions/entitlement.js';
import { getUser } from './accountQueries.js';
import { accountChangesSchema, accountSchema, type Account } from './accountSchemas.js';
import { deleteAccount } from './deleteAccount.js';
import { changeTimezone, replaceForwardingAddress } from './updateAccount.js';

async function getAccount(database: Database, userId: string): Promise<Account> {
    const user = await getUser(database, userId);
    return { ...user, subscription: await getSubscription(database, userId) };
}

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
        ({ context, userId }) => getAccount(context.database, userId),
    ),
    defineRoute(
        {
            operationId: 'updateAccount',
            summary: 'Change the time zone; the schedule keeps its local time',
            method: 'patch',
            path: '/account',
            access: 'user',
            body: accountChangesSchema,
            response: accountSchema,
        },
        async ({ context, userId, body }) => {
            await changeTimezone(context.database, userId, body.timezone);
            return getAccount(context.database, userId);
        },
    ),
    defineRoute(
        {
            operationId: 'replaceForwardingAddress',
            summary: 'Replace the forwarding address; the previous one stops receiving mail',
            method: 'post',
            path: '/account/forwarding-address',
            access: 'user',
            response: accountSchema,
        },
        async ({ context, userId }) => {
            await replaceForwardingAddress(context, userId);
            return getAccount(context.database, userId);
        },
    ),
    defineRoute(
        {
            operationId: 'deleteAccount',
            summary: 'Delete the account and all its data; store billing is cancelled in the store',
            method: 'delete',
            path: '/account',
            access: 'user',
        },
        ({ context, userId }) => deleteAccount(context, userId),
    ),
];
