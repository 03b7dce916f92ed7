import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { deleteItem, getItem, openItem, restartProcessing } from './itemQueries.js';
import {
    itemChangesSchema,
    itemCountsSchema,
    itemDetailSchema,
    itemPageSchema,
    itemSchema,
    listItemsQuerySchema,
    saveLinkBodySchema,
} from './itemSchemas.js';
import { getItemCounts, listItems } from './listItems.js';
import { saveLink } from './saveLink.js';
import { updateItem } from './updateItem.js';

export const itemRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'saveLink',
            summary: 'Save a link; a duplicate moves to the top and answers 200',
            method: 'post',
            path: '/items',
            access: 'assistant',
            body: saveLinkBodySchema,
            response: itemSchema,
            successStatuses: [201, 200],
        },
        async ({ context, userId, isAssistant, body, response }) => {
            const origin = isAssistant ? 'assistant' : body.origin;
            const { item, isDuplicate } = await saveLink(context.database, userId, {
                ...body,
                origin,
            });
            if (isDuplicate) response.status(200);
            return item;
        },
    ),
    defineRoute(
        {
            operationId: 'listItems',
            summary: 'List items, newest first',
            method: 'get',
            path: '/items',
            access: 'assistant',
            query: listItemsQuerySchema,
            response: itemPageSchema,
        },
        ({ context, userId, query }) => listItems(context.database, userId, query),
    ),
    defineRoute(
        {
            operationId: 'getItemCounts',
            summary: 'Count the unread items',
            method: 'get',
            path: '/items/counts',
            access: 'user',
            response: itemCountsSchema,
        },
        ({ context, userId }) => getItemCounts(context.database, userId),
    ),
    defineRoute(
        {
            operationId: 'getItem',
            summary: 'Get an item with its text',
            method: 'get',
            path: '/items/{id}',
            access: 'assistant',
            params: idParamsSchema,
            response: itemDetailSchema,
        },
        ({ context, userId, params }) => openItem(context.database, userId, params.id),
    ),
    defineRoute(
        {
            operationId: 'updateItem',
            summary: 'Queue, archive or restore an item, or record reading progress',
            method: 'patch',
            path: '/items/{id}',
            access: 'assistant',
            params: idParamsSchema,
            body: itemChangesSchema,
            response: itemSchema,
        },
        ({ context, userId, params, body }) =>
            updateItem(context.database, userId, params.id, body),
    ),
    defineRoute(
        {
            operationId: 'deleteItem',
            summary: 'Delete an item',
            method: 'delete',
            path: '/items/{id}',
            access: 'user',
            params: idParamsSchema,
        },
        ({ context, userId, params }) => deleteItem(context, userId, params.id),
    ),
    defineRoute(
        {
            operationId: 'retryItem',
            summary: 'Process a failed item again',
            method: 'post',
            path: '/items/{id}/retry',
            access: 'user',
            params: idParamsSchema,
            response: itemSchema,
        },
        async ({ context, userId, params }) => {
            await restartProcessing(context.database, userId, params.id);
            return getItem(context.database, userId, params.id);
        },
    ),
];
