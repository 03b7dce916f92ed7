import { allCronTasks, allJobs } from './allJobs.js';
import { allRoutes } from './allRoutes.js';
import type { ServerConfig } from './config/serverConfig.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { startHttpServer } from './http/startHttpServer.js';
import { startJobRunners } from './jobs/jobRunners.js';
import { startSmtpListener } from './newsletters/startSmtpListener.js';
import {
    closeServerContext,
    openServerContext,
    type ServerContext,
    type ServerDependencies,
} from './serverContext.js';
import { createDataDirectory } from './storage/dataFiles.js';

export interface RunningServer {
    context: ServerContext;
    httpPort: number;
    smtpPort: number;
    /** Stops accepting work, waits for the work in progress, then releases every resource. */
    close: () => Promise<void>;
}

export async function startServer(
    config: ServerConfig,
    dependencies: ServerDependencies,
): Promise<RunningServer> {
    await createDataDirectory(config);
    const context = await openServerContext(config, dependencies);
    await migrateDatabase(context.database);
    const smtpListener = await startSmtpListener(context);
    const httpServer = await startHttpServer(context, allRoutes);
    // Last, so that a process that fails to start holds no job.
    const jobRunners = startJobRunners(context, allJobs, allCronTasks);

    return {
        context,
        httpPort: httpServer.port,
        smtpPort: smtpListener.port,
        close: async () => {
            await Promise.all([httpServer.close(), smtpListener.close(), jobRunners.close()]);
            await closeServerContext(context);
        },
    };
}
