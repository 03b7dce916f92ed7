import { ApiError } from '../http/apiError.js';
import { defineRoute, type Route } from '../http/defineRoute.js';

export const exportRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'exportLibrary',
            summary: 'Download all articles, files, highlights and sources as one ZIP',
            method: 'get',
            path: '/exports/library',
            access: 'user',
            responseMediaType: 'application/zip',
        },
        () => Promise.reject(new ApiError('not_configured', 'Exporting is not implemented yet')),
    ),
    defineRoute(
        {
            operationId: 'exportOpml',
            summary: 'Download the followed feeds as OPML',
            method: 'get',
            path: '/exports/opml',
            access: 'user',
            responseMediaType: 'text/x-opml',
        },
        () => Promise.reject(new ApiError('not_configured', 'Exporting is not implemented yet')),
    ),
];
