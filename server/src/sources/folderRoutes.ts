import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { createFolder, deleteFolder, listFolders, renameFolder } from './folderQueries.js';
import { folderBodySchema, folderListSchema, folderSchema } from './sourceSchemas.js';

export const folderRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'listFolders',
            summary: 'List folders in order of creation',
            method: 'get',
            path: '/folders',
            access: 'user',
            response: folderListSchema,
        },
        async ({ context, userId }) => ({ folders: await listFolders(context.database, userId) }),
    ),
    defineRoute(
        {
            operationId: 'createFolder',
            summary: 'Create a folder',
            method: 'post',
            path: '/folders',
            access: 'user',
            body: folderBodySchema,
            response: folderSchema,
            successStatuses: [201],
        },
        ({ context, userId, body }) => createFolder(context.database, userId, body.name),
    ),
    defineRoute(
        {
            operationId: 'renameFolder',
            summary: 'Rename a folder',
            method: 'patch',
            path: '/folders/{id}',
            access: 'user',
            params: idParamsSchema,
            body: folderBodySchema,
            response: folderSchema,
        },
        ({ context, userId, params, body }) =>
            renameFolder(context.database, userId, params.id, body.name),
    ),
    defineRoute(
        {
            operationId: 'deleteFolder',
            summary: 'Delete a folder; its sources move to Unfiled',
            method: 'delete',
            path: '/folders/{id}',
            access: 'user',
            params: idParamsSchema,
        },
        ({ context, userId, params }) => deleteFolder(context.database, userId, params.id),
    ),
];
