import type { Client } from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { connectToDatabase } from './database.js';

const { config, logger } = (await startTestServer()).context;

it('removes a connection from the pool when it closes before its transaction begins', async () => {
    const database = await connectToDatabase(config.databaseUrl, logger);
    onTestFinished(() => database.$client.end());
    database.$client.once('acquire', (client: Client) => void client.end());

    await expect(database.transaction(async () => undefined)).rejects.toThrow('begin');

    expect(database.$client.totalCount).toBe(0);
});

it('names DATABASE_URL when an unescaped password makes it unparsable', async () => {
    const connection = connectToDatabase('postgres://inkfold:p#ss@localhost/inkfold', logger);

    await expect(connection).rejects.toThrow('set DATABASE_URL');
});
