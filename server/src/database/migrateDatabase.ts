import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { PooledDatabase } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. The lock serializes processes that start at the same time. */
export async function migrateDatabase(database: PooledDatabase): Promise<void> {
    await database.transaction(async (lockTransaction) => {
        await lockTransaction.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
        await runMigrations({ pgPool: database.$client });
        await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    });
}
