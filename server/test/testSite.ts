import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { afterAll } from 'vitest';

export interface TestSite {
    /** Serves `handler` at a new path, for any method and subpath, and returns its URL. */
    serveHandler: (handler: RequestHandler) => string;
    serveContent: (content: string | Buffer, mediaType?: string) => string;
}

/** Starts a loopback web server for one test file. */
export async function startTestSite(): Promise<TestSite> {
    const app = express();
    const server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    afterAll(() => server.close().closeAllConnections());

    const serveHandler = (handler: RequestHandler): string => {
        const path = `/${randomUUID()}`;
        app.use(path, handler);
        return `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
    };
    return {
        serveHandler,
        serveContent: (content, mediaType = 'text/html') =>
            serveHandler((_request, response) => response.type(mediaType).send(content)),
    };
}
