import { defineRoute, type Route } from '../http/defineRoute.js';
import { readLibraryFiles } from './exportLibrary.js';
import { listExportedSources, renderOpml } from './exportSources.js';
import { writeZip } from './writeZip.js';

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
        async ({ context, userId, response }) => {
            response.attachment('inkfold-library.zip');
            await writeZip(readLibraryFiles(context, userId), response).catch((error: unknown) => {
                const isCancelledByClient = response.destroyed;
                if (!isCancelledByClient) throw error;
            });
        },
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
        async ({ context, userId, response }) => {
            const opml = renderOpml(await listExportedSources(context.database, userId));
            response.attachment('inkfold-feeds.opml').send(opml);
        },
    ),
];
