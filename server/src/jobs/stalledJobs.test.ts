import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createArticlePage } from '../../test/fixtures/itemFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { getOnlyRow } from '../database/database.js';
import { jobHeartbeats } from './jobTables.js';
import { requeueStalledJobsTask } from './stalledJobs.js';

const server = await startTestServer();
const site = await startTestSite();
const user = await server.createUser();

/** Saves a link and locks its job as a worker would have done two minutes ago. */
async function saveLinkWithLockedJob(): Promise<{ itemId: string; jobId: string }> {
    const { body } = await user.api
        .post('/items')
        .send({ url: site.serveContent(createArticlePage()) });
    const { rows } = await server.context.database.execute<{ id: string }>(sql`
        update graphile_worker._private_jobs
        set locked_at = now() - interval '2 minutes', locked_by = 'another process'
        where key = ${`processItem:${body.id}`}
        returning id
    `);
    return { itemId: body.id, jobId: getOnlyRow(rows).id };
}

describe('requeueStalledJobs', () => {
    it('requeues a locked job without a heartbeat', async () => {
        const { itemId } = await saveLinkWithLockedJob();

        await requeueStalledJobsTask.runTask(server.context);
        await server.runDueJobs();

        expect((await user.api.get(`/items/${itemId}`)).body.status).toBe('ready');
    });

    it('leaves a locked job with a recent heartbeat to its worker', async () => {
        const { itemId, jobId } = await saveLinkWithLockedJob();
        await server.context.database.insert(jobHeartbeats).values({ jobId });

        await requeueStalledJobsTask.runTask(server.context);
        await server.runDueJobs();

        expect((await user.api.get(`/items/${itemId}`)).body.status).toBe('processing');
    });
});
