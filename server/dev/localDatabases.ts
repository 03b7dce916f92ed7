import { userInfo } from 'node:os';
import { sql, type SQL } from 'drizzle-orm';
import { ConfigurationError } from '../src/config/environment.js';
import { connectToDatabase, type Database } from '../src/database/database.js';
import { createLogger } from '../src/logger.js';

/** The database through which the dev entry, the tests and the benchmarks create their own. */
const MAINTENANCE_DATABASE_URL =
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;

export async function runMaintenanceQueries(
    runQueries: (database: Database) => Promise<unknown>,
): Promise<void> {
    const database = await connectToDatabase(MAINTENANCE_DATABASE_URL, createLogger('silent'));
    await runQueries(database).finally(() => database.$client.end());
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function createLocalDatabase(
    name: string,
    options: SQL = sql`encoding 'UTF8'`,
): Promise<string> {
    await runMaintenanceQueries(async (database) => {
        const { rowCount } = await database.execute(
            sql`select from pg_database where datname = ${name}`,
        );
        if (rowCount) return;
        await database
            .execute(sql`create database ${sql.identifier(name)} template template0 ${options}`)
            .catch((error: Error) => {
                throw new ConfigurationError(
                    `Cannot create database ${name} (${String(error.cause)}). Give the role CREATEDB, or set DATABASE_URL to a role that has it`,
                );
            });
    });
    const url = new URL(MAINTENANCE_DATABASE_URL);
    url.pathname = `/${name}`;
    return url.href;
}

export async function dropLocalDatabase(name: string): Promise<void> {
    await runMaintenanceQueries((database) =>
        database.execute(sql`drop database if exists ${sql.identifier(name)} with (force)`),
    );
}
