import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import type { ServerConfig } from '../src/config/serverConfig.js';
import { computeSha256 } from '../src/security/secrets.js';
import { createLocalDatabase, dropLocalDatabase } from './localDatabases.js';
import { createLocalConfig } from './localSetup.js';

const PATH_HASH_LENGTH = 8;

/**
 * Creates the database and the configuration that the command line asks for: `--name` selects a
 * database and data directory, and `--reset` empties both first.
 */
export async function prepareDevConfig(smtpUrl: string): Promise<ServerConfig> {
    const { values: options } = parseArgs({
        options: { name: { type: 'string', default: 'dev' }, reset: { type: 'boolean' } },
    });
    const dataDirectory = fileURLToPath(new URL(`../.data/${options.name}`, import.meta.url));
    // Rows refer to files in dataDirectory, so each checkout needs its own database.
    const pathHash = computeSha256(dataDirectory).slice(0, PATH_HASH_LENGTH);
    const databaseName = `inkfold_${options.name}_${pathHash}`;
    if (options.reset || !existsSync(dataDirectory)) {
        await dropLocalDatabase(databaseName);
        await rm(dataDirectory, { recursive: true, force: true });
        await mkdir(dataDirectory, { recursive: true });
    }

    const port = Number(process.env.EXPO_PUBLIC_API_PORT ?? 4000);
    return createLocalConfig({
        // A phone on the same network must reach the API.
        HOST: process.env.HOST ?? '0.0.0.0',
        PORT: String(port),
        INBOUND_SMTP_PORT: String(port + 25),
        PUBLIC_URL: process.env.PUBLIC_URL ?? `http://localhost:${port}`,
        DATABASE_URL: await createLocalDatabase(databaseName),
        DATA_DIRECTORY: dataDirectory,
        SMTP_URL: smtpUrl,
    });
}
