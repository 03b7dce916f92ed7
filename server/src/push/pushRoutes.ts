import { z } from 'zod';
import { readBearerToken } from '../auth/authenticateRequest.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { computeSha256 } from '../security/secrets.js';
import { pushPlatformEnum } from './pushTables.js';
import { registerPushToken } from './registerPushToken.js';

const pushTokenSchema = z
    .object({
        platform: z.enum(pushPlatformEnum.enumValues),
        // An APNs token becomes part of a request path.
        token: z.string().regex(/^[\w:-]{1,1024}$/, 'must be an APNs or FCM device token'),
    })
    .meta({ id: 'PushToken' });

export const pushRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'registerPushToken',
            summary: "Register this phone's push token for as long as the session lasts",
            method: 'put',
            path: '/push-token',
            access: 'user',
            body: pushTokenSchema,
        },
        ({ context, userId, request, body }) =>
            registerPushToken(context, {
                ...body,
                userId,
                sessionTokenHash: computeSha256(readBearerToken(request)),
            }),
    ),
];
