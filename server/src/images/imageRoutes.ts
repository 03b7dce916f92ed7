import { z } from 'zod';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { sendDataFile } from '../http/sendDataFile.js';
import { getImagePath, IMAGE_ID_PATTERN } from './imagePaths.js';

export const imageRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getImage',
            summary: "Download an article's image or thumbnail",
            method: 'get',
            path: '/images/{id}',
            access: 'user',
            params: z.object({ id: z.string().regex(IMAGE_ID_PATTERN) }),
            responseMediaType: 'image/*',
        },
        ({ context, userId, params, response }) =>
            sendDataFile(response, getImagePath(context.config, userId, params.id)),
    ),
];
