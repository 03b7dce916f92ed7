import { once } from 'node:events';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { CLOSE_TIMEOUT_MS, waitUntilListening, type Listener } from '../listener.js';
import type { ServerContext } from '../serverContext.js';
import { MS_PER_HOUR } from '../units.js';
import { ApiError } from './apiError.js';
import type { Route } from './defineRoute.js';
import { createErrorHandler } from './errorHandler.js';
import { createOpenApiDocument } from './openApiDocument.js';

/** Long enough to upload a 2 GB library over a slow connection. */
const REQUEST_TIMEOUT_MS = MS_PER_HOUR;

/** Headers and query strings hold tokens and search terms, so the log omits them. */
const REQUEST_LOG_SERIALIZERS = {
    req: ({ method, url }: Request) => ({ method, path: url.split('?')[0] }),
    res: ({ statusCode }: Response) => ({ statusCode }),
};

function createApp(context: ServerContext, routes: Route[]): Express {
    const app = express();
    app.set('trust proxy', context.config.trustedProxies);
    app.use(pinoHttp({ logger: context.logger, serializers: REQUEST_LOG_SERIALIZERS }));
    app.use(helmet(), ...context.httpMiddleware);

    for (const route of routes) {
        const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
        app[route.method](expressPath, (request, response) =>
            route.handleRequest(context, request, response),
        );
    }
    const openApiDocument = {
        ...createOpenApiDocument(routes),
        servers: [{ url: context.config.publicUrl }],
    };
    app.get('/openapi.json', (_request, response) => response.json(openApiDocument));

    app.use(rejectUnknownRoute, createErrorHandler(context.logger));
    return app;
}

const rejectUnknownRoute: RequestHandler = ({ method, path }) => {
    throw new ApiError('not_found', `No route for method=${method} path=${path}`);
};

export async function startHttpServer(context: ServerContext, routes: Route[]): Promise<Listener> {
    const server = createApp(context, routes).listen(context.config.port, context.config.host);
    server.requestTimeout = REQUEST_TIMEOUT_MS;
    return {
        port: await waitUntilListening(server, 'PORT'),
        close: async () => {
            const timer = setTimeout(() => server.closeAllConnections(), CLOSE_TIMEOUT_MS);
            await once(server.close(), 'close');
            clearTimeout(timer);
        },
    };
}
