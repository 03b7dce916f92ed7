import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { ServerConfig } from '../config/serverConfig.js';
import type { Database } from '../database/database.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { JobDefinition } from '../jobs/jobDefinition.js';

/** Deletes `directory` if, and after, `transaction` commits. */
export async function enqueueDirectoryDeletion(
    transaction: Database,
    config: ServerConfig,
    directory: string,
    runAt?: Date,
): Promise<void> {
    await enqueueJob(
        transaction,
        'deleteDirectory',
        path.relative(config.dataDirectory, directory),
        runAt,
    );
}

export const deleteDirectoryJob: JobDefinition = {
    name: 'deleteDirectory',
    pool: 'background',
    runJob: ({ config }, relativePath) =>
        rm(path.join(config.dataDirectory, relativePath), { recursive: true, force: true }),
};
