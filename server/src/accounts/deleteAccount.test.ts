import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { linkTablet } from '../../test/fixtures/deviceFixtures.js';
import {
    createFollower,
    createPost,
    runPolls,
    serveFeed,
} from '../../test/fixtures/feedFixtures.js';
import { fetchItemTitles } from '../../test/fixtures/itemFixtures.js';
import { createPopulatedUser } from '../../test/fixtures/populatedUser.js';
import { createAssistant } from '../../test/fixtures/signInFixtures.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { getUserDirectory, writeDataFile } from '../storage/dataFiles.js';

/** Every account on this server is deleted by its test, so any remaining data is a leak. */
const server = await startTestServer();
const sharedServer = await startTestServer();
const site = await startTestSite();
const { config, database } = server.context;

/** Their rows expire by themselves, and hold only hashed counters and job numbers. */
const ANONYMOUS_TABLES = ['rate_limits', 'job_heartbeats'];

async function listTablesWithUserData(): Promise<string[]> {
    const tables = await database.execute<{ name: string }>(
        sql`select tablename as name from pg_tables where schemaname = 'public'`,
    );
    const tableNames: string[] = [];
    for (const { name } of tables.rows) {
        const { rowCount } = await database.execute(sql`select from ${sql.identifier(name)}`);
        if (rowCount) tableNames.push(name);
    }
    return tableNames.filter((name) => !ANONYMOUS_TABLES.includes(name));
}

async function listJobKeys(): Promise<string[]> {
    const jobs = await database.execute<{ key: string }>(sql`select key from graphile_worker.jobs`);
    return jobs.rows.map(({ key }) => key);
}

async function listDataFiles(): Promise<string[]> {
    const entries = await readdir(config.dataDirectory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

describe('DELETE /account', () => {
    it.each(['waiting', 'completed'])(
        'leaves no row, file or job of an account with %s jobs',
        async (jobState) => {
            const user = await createPopulatedUser(server, site);
            if (jobState === 'completed') await server.runDueJobs();

            await user.api.delete('/account').expect(204);

            expect(await listTablesWithUserData()).toEqual([]);
            expect(await listDataFiles()).toEqual([]);
            expect(
                (await listJobKeys()).filter((key) => !key.startsWith('deleteDirectory:')),
            ).toEqual([]);
        },
    );

    it('deletes a file that a running job writes afterwards', async () => {
        const user = await server.createUser();
        await user.api.delete('/account');
        await writeDataFile(path.join(getUserDirectory(config, user.id), 'late.pdf'), Buffer.of(1));
        advanceClock({ minutes: 30 });

        await server.runDueJobs();

        expect(await listDataFiles()).toEqual([]);
    });

    it('invalidates session and assistant tokens', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const assistant = await createAssistant(server, user);

        await user.api.delete('/account');

        expect((await user.api.get('/items')).status).toBe(401);
        expect((await assistant.api.get('/items')).status).toBe(401);
    });

    it('revokes the tablet link', async () => {
        const user = await server.createUser();
        const { deviceToken } = await linkTablet(server, user);

        await user.api.delete('/account');

        expect(server.dependencies.tabletClient.isRevoked(deviceToken)).toBe(true);
    });

    it('keeps polling a feed that another user follows', async () => {
        const feed = serveFeed(site, [createPost(1)]);
        const deletedFollower = await createFollower(sharedServer, feed.url);
        const remainingFollower = await createFollower(sharedServer, feed.url);
        await deletedFollower.api.delete('/account');
        feed.items.push(createPost(2));

        await runPolls(sharedServer);

        expect(await fetchItemTitles(remainingFollower)).toEqual(['Post 2', 'Post 1']);
    });
});
