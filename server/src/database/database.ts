import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { ConfigurationError } from '../config/environment.js';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 15_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type PooledDatabase = NodePgDatabase & { $client: pg.Pool };

function createPooledDatabase(pool: pg.Pool): PooledDatabase {
    const database = drizzle(pool, DRIZZLE_CONFIG);
    // Drizzle never releases a connection on which `begin` fails, so outages would drain the pool.
    database.transaction = async (runQueries, config) => {
        const client = await pool.connect();
        return drizzle(client, DRIZZLE_CONFIG)
            .transaction(runQueries, config)
            .finally(() => client.release());
    };
    return database;
}

export async function connectToDatabase(
    databaseUrl: string,
    logger: Logger,
): Promise<PooledDatabase> {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        max: MAX_CONNECTION_COUNT,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // Without these listeners, a connection that PostgreSQL closes would end the process.
    const logConnectionError = (error: Error): void =>
        logger.warn(`PostgreSQL connection closed: ${error.message}`);
    pool.on('error', logConnectionError);
    pool.on('connect', (client) => client.on('error', logConnectionError));

    try {
        await pool.query('select 1');
    } catch (error) {
        const { message, code } = error as NodeJS.ErrnoException;
        throw new ConfigurationError(
            `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/database`,
        );
    }
    return createPooledDatabase(pool);
}

/** Returns the row of a statement that always yields one, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
    const [row] = rows;
    if (row === undefined || rows.length > 1) {
        throw new Error(`Expected 1 row, got rowCount=${rows.length}`);
    }
    return row;
}
