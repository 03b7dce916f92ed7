import { sql, type SQL } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createLocalDatabase, dropLocalDatabase } from '../../dev/localDatabases.js';
import { users } from '../accounts/accountTables.js';
import { createLogger } from '../logger.js';
import { generateReadableSecret } from '../security/secrets.js';
import { connectToDatabase, type PooledDatabase } from './database.js';
import { migrateDatabase } from './migrateDatabase.js';

async function connectToEmptyDatabase(options?: SQL): Promise<PooledDatabase> {
    const name = `inkfold_test_${generateReadableSecret(10)}`;
    const databaseUrl = await createLocalDatabase(name, options);
    const database = await connectToDatabase(databaseUrl, createLogger('silent'));
    onTestFinished(async () => {
        await database.$client.end();
        await dropLocalDatabase(name);
    });
    return database;
}

it('serializes concurrent migrations of an empty database', async () => {
    const database = await connectToEmptyDatabase();

    await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

    expect(await database.$count(users)).toBe(0);
});

it('refuses a database whose encoding is not UTF-8', async () => {
    const database = await connectToEmptyDatabase(sql`encoding 'SQL_ASCII' locale 'C'`);

    await expect(migrateDatabase(database)).rejects.toThrow('got encoding=SQL_ASCII');
});
