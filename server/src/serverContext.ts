import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { IdentityProviders } from './auth/identityProvider.js';
import type { ServerConfig } from './config/serverConfig.js';
import { connectToDatabase, type PooledDatabase } from './database/database.js';
import type { TabletClient } from './devices/tabletClient.js';
import type { ExtractionTasks } from './extraction/extractionTasks.js';
import type { UrlFetcher } from './fetching/urlFetcher.js';
import type { MailTransport } from './mail/mailTransport.js';
import type { PushSender } from './push/pushSender.js';
import type { PurchaseVerifiers } from './subscriptions/purchaseVerifier.js';
import type { TypesettingTasks } from './typesetting/typesettingTasks.js';
import { createProcessPool, type ProcessPool } from './workers/processPool.js';

/** What an entry point hands in: above all, the clients of everything outside the server. */
export interface ServerDependencies {
    logger: Logger;
    fetchUrl: UrlFetcher;
    mailTransport: MailTransport;
    identityProviders: IdentityProviders;
    purchaseVerifiers: PurchaseVerifiers;
    tabletClient: TabletClient;
    pushSender: PushSender;
    /** Runs before the API's routes. */
    httpMiddleware: RequestHandler[];
}

/** What routes and jobs receive. */
export interface ServerContext extends ServerDependencies {
    config: ServerConfig;
    database: PooledDatabase;
    extractionPool: ProcessPool<ExtractionTasks>;
    typesettingPool: ProcessPool<TypesettingTasks>;
}

export async function openServerContext(
    config: ServerConfig,
    dependencies: ServerDependencies,
): Promise<ServerContext> {
    return {
        ...dependencies,
        config,
        database: await connectToDatabase(config.databaseUrl, dependencies.logger),
        extractionPool: createProcessPool({
            workerModule: 'extraction/extractionWorker',
            maxProcessCount: 4,
            maxHeapMegabytes: 1024,
            taskTimeoutMs: 60_000,
        }),
        typesettingPool: createProcessPool({
            workerModule: 'typesetting/typesettingWorker',
            maxProcessCount: 2,
            maxHeapMegabytes: 2048,
            taskTimeoutMs: 240_000,
            idleTimeoutMs: 600_000,
        }),
    };
}

export async function closeServerContext(context: ServerContext): Promise<void> {
    context.extractionPool.close();
    context.typesettingPool.close();
    await context.database.$client.end();
}
