import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { ConfigurationError } from '../config/environment.js';
import { getOnlyRow, type PooledDatabase } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function requireUtf8Encoding(database: PooledDatabase): Promise<void> {
    const { rows } = await database.execute<{ server_encoding: string }>(sql`show server_encoding`);
    const encoding = getOnlyRow(rows).server_encoding;
    if (encoding !== 'UTF8') {
        throw new ConfigurationError(
            `DATABASE_URL must name a database with encoding=UTF8, got encoding=${encoding}`,
        );
    }
}

/** Applies pending migrations. The lock serializes processes that start at the same time. */
export async function migrateDatabase(database: PooledDatabase): Promise<void> {
    await requireUtf8Encoding(database);
    await database.transaction(async (lockTransaction) => {
        await lockTransaction.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
        await runMigrations({ pgPool: database.$client });
        await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    });
}
