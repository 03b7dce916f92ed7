import { defineRoute, type Route } from '../http/defineRoute.js';
import { getSubscription } from './entitlement.js';
import { receiveAppStoreNotification, submitPurchase } from './purchaseUpdates.js';
import {
    appStoreNotificationBodySchema,
    submitPurchaseBodySchema,
    subscriptionSchema,
} from './subscriptionSchemas.js';

export const subscriptionRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'submitPurchase',
            summary: 'Verify a new, changed or restored purchase with its store; idempotent',
            method: 'post',
            path: '/purchases',
            access: 'user',
            body: submitPurchaseBodySchema,
            response: subscriptionSchema,
        },
        async ({ context, userId, body }) => {
            await submitPurchase(context, userId, body);
            return getSubscription(context.database, userId);
        },
    ),
    defineRoute(
        {
            operationId: 'receiveAppStoreNotification',
            summary: 'Receive an App Store Server Notification, version 2',
            method: 'post',
            path: '/app-store/notifications',
            access: 'public',
            body: appStoreNotificationBodySchema,
            successStatuses: [200],
        },
        ({ context, body }) => receiveAppStoreNotification(context, body.signedPayload),
    ),
];
