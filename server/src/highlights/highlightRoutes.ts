import { z } from 'zod';
import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { getItem } from '../items/itemQueries.js';
import {
    deleteHighlight,
    listHighlightedArticles,
    listHighlights,
    saveHighlight,
} from './highlightQueries.js';
import {
    highlightedArticlePageSchema,
    highlightedArticlesQuerySchema,
    highlightInputSchema,
    highlightListSchema,
    highlightSchema,
} from './highlightSchemas.js';

export const highlightRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'listHighlights',
            summary: "List an article's highlights in reading order",
            method: 'get',
            path: '/highlights',
            access: 'user',
            query: z.object({ itemId: z.uuid() }),
            response: highlightListSchema,
        },
        async ({ context, userId, query }) => {
            const item = await getItem(context.database, userId, query.itemId);
            return { highlights: await listHighlights(context.database, userId, [item.id]) };
        },
    ),
    defineRoute(
        {
            operationId: 'listHighlightedArticles',
            summary: 'List highlights by article, most recently highlighted first',
            method: 'get',
            path: '/highlights/articles',
            access: 'user',
            query: highlightedArticlesQuerySchema,
            response: highlightedArticlePageSchema,
        },
        ({ context, userId, query }) => listHighlightedArticles(context.database, userId, query),
    ),
    defineRoute(
        {
            operationId: 'saveHighlight',
            summary: 'Create or replace a highlight, whose id the client chooses',
            method: 'put',
            path: '/highlights/{id}',
            access: 'user',
            params: idParamsSchema,
            body: highlightInputSchema,
            response: highlightSchema,
        },
        ({ context, userId, params, body }) =>
            saveHighlight(context.database, userId, params.id, body),
    ),
    defineRoute(
        {
            operationId: 'deleteHighlight',
            summary: 'Delete a highlight',
            method: 'delete',
            path: '/highlights/{id}',
            access: 'user',
            params: idParamsSchema,
        },
        ({ context, userId, params }) => deleteHighlight(context.database, userId, params.id),
    ),
];
