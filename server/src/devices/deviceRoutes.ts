import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { getDevice, listDevices } from './deviceQueries.js';
import { deviceListSchema, deviceSchema, linkDeviceBodySchema } from './deviceSchemas.js';
import { linkDevice, unlinkDevice } from './linkDevice.js';
import { sendTestPage } from './sendTestPage.js';

export const deviceRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'listDevices',
            summary: 'List the linked devices, at most one of each kind',
            method: 'get',
            path: '/devices',
            access: 'user',
            response: deviceListSchema,
        },
        async ({ context, userId }) => ({ devices: await listDevices(context.database, userId) }),
    ),
    defineRoute(
        {
            operationId: 'linkDevice',
            summary: 'Link a device, which replaces the previous one of its kind',
            method: 'post',
            path: '/devices',
            access: 'user',
            requiresSubscription: true,
            body: linkDeviceBodySchema,
            response: deviceSchema,
            successStatuses: [201],
        },
        ({ context, userId, body }) => linkDevice(context, userId, body),
    ),
    defineRoute(
        {
            operationId: 'unlinkDevice',
            summary: 'Unlink a device',
            method: 'delete',
            path: '/devices/{id}',
            access: 'user',
            params: idParamsSchema,
        },
        async ({ context, userId, params }) =>
            unlinkDevice(context, await getDevice(context.database, userId, params.id)),
    ),
    defineRoute(
        {
            operationId: 'sendTestPage',
            summary: 'Mail a one-page EPUB to a mail-in device',
            method: 'post',
            path: '/devices/{id}/test',
            access: 'user',
            requiresSubscription: true,
            params: idParamsSchema,
        },
        async ({ context, userId, params }) =>
            sendTestPage(context, await getDevice(context.database, userId, params.id)),
    ),
];
