import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { enqueueJob, enqueueJobs } from './enqueueJob.js';

const { database } = (await startTestServer()).context;

it('keeps one job for an id that is repeated or already waiting', async () => {
    await enqueueJob(database, 'processItem', 'a');

    await enqueueJobs(database, 'processItem', ['a', 'b', 'b']);

    const { rows } = await database.execute(sql`select key from graphile_worker.jobs order by key`);
    expect(rows).toEqual([{ key: 'processItem:a' }, { key: 'processItem:b' }]);
});
