import type { Listener } from '../http/startHttpServer.js';
import type { ServerContext } from '../serverContext.js';

export async function startSmtpListener(context: ServerContext): Promise<Listener> {
    return { port: context.config.inboundSmtpPort, close: async () => {} };
}
