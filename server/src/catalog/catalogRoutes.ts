import { defineRoute, type Route } from '../http/defineRoute.js';
import { createCredential, findCredential, revokeCredential } from './catalogCredentials.js';
import { catalogLoginSchema, catalogSchema } from './catalogSchemas.js';
import { opdsRoutes } from './opdsRoutes.js';
import { getCatalogUrl } from './renderCatalog.js';

export const catalogRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getCatalog',
            summary: "Get the OPDS catalog's address and its credential, without the password",
            method: 'get',
            path: '/catalog',
            access: 'user',
            response: catalogSchema,
        },
        async ({ context, userId }) => ({
            url: getCatalogUrl(context.config),
            credential: await findCredential(context.database, userId),
        }),
    ),
    defineRoute(
        {
            operationId: 'createCatalogCredential',
            summary: "Create the catalog's read-only password, which replaces the previous one",
            method: 'post',
            path: '/catalog/credential',
            access: 'user',
            requiresSubscription: true,
            response: catalogLoginSchema,
            successStatuses: [201],
        },
        async ({ context, userId }) => ({
            url: getCatalogUrl(context.config),
            ...(await createCredential(context, userId)),
        }),
    ),
    defineRoute(
        {
            operationId: 'revokeCatalogCredential',
            summary: "Revoke the catalog's password",
            method: 'delete',
            path: '/catalog/credential',
            access: 'user',
        },
        ({ context, userId }) => revokeCredential(context.database, userId),
    ),
    ...opdsRoutes,
];
