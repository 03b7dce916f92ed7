import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { createdTokenSchema, createTokenBodySchema, tokenListSchema } from './assistantSchemas.js';
import {
    createAssistantToken,
    listAssistantTokens,
    revokeAssistantToken,
} from './assistantTokens.js';
import { MCP_PATH, mcpRoutes } from './mcpRoutes.js';

export const assistantRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'listAssistantTokens',
            summary: 'List the unrevoked assistant tokens, newest first, and the server URLs',
            method: 'get',
            path: '/assistant-tokens',
            access: 'user',
            response: tokenListSchema,
        },
        async ({ context: { config, database }, userId }) => ({
            tokens: await listAssistantTokens(database, userId),
            serverUrl: config.publicUrl,
            mcpUrl: `${config.publicUrl}${MCP_PATH}`,
        }),
    ),
    defineRoute(
        {
            operationId: 'createAssistantToken',
            summary: 'Create an assistant token',
            method: 'post',
            path: '/assistant-tokens',
            access: 'user',
            requiresSubscription: true,
            body: createTokenBodySchema,
            response: createdTokenSchema,
            successStatuses: [201],
        },
        ({ context, userId, body }) => createAssistantToken(context.database, userId, body.name),
    ),
    defineRoute(
        {
            operationId: 'revokeAssistantToken',
            summary: 'Revoke an assistant token',
            method: 'delete',
            path: '/assistant-tokens/{id}',
            access: 'user',
            params: idParamsSchema,
        },
        ({ context, userId, params }) => revokeAssistantToken(context.database, userId, params.id),
    ),
    ...mcpRoutes,
];
