import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { getImport, listRecentImports } from './importQueries.js';
import { importListSchema, importSchema } from './importSchemas.js';
import { startImport } from './startImport.js';

export const importRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'startImport',
            summary: "Import an OPML file or a reading app's export, recognized by its content",
            method: 'post',
            path: '/imports',
            access: 'user',
            maxUploadMegabytes: 2048,
            response: importSchema,
            successStatuses: [201],
        },
        ({ context, userId, file }) => startImport(context, userId, file),
    ),
    defineRoute(
        {
            operationId: 'listImports',
            summary: 'List the ten most recent imports',
            method: 'get',
            path: '/imports',
            access: 'user',
            response: importListSchema,
        },
        async ({ context, userId }) => ({
            imports: await listRecentImports(context.database, userId),
        }),
    ),
    defineRoute(
        {
            operationId: 'getImport',
            summary: "Get an import's progress or result",
            method: 'get',
            path: '/imports/{id}',
            access: 'user',
            params: idParamsSchema,
            response: importSchema,
        },
        ({ context, userId, params }) => getImport(context.database, userId, params.id),
    ),
];
