import { defineRoute, type Route } from '../http/defineRoute.js';
import { searchItems } from './searchItems.js';
import { searchQuerySchema, searchResultsSchema } from './searchSchemas.js';

export const searchRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'searchItems',
            summary:
                'Search the title, author, source and text of every item, archived ones included',
            method: 'get',
            path: '/search',
            access: 'assistant',
            query: searchQuerySchema,
            response: searchResultsSchema,
        },
        ({ context, userId, query }) => searchItems(context.database, userId, query.q),
    ),
];
