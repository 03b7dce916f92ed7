import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
    FRIDAY_NOON,
    insertFolder,
    SATURDAY_RUN,
    SATURDAY_SCHEDULE,
} from '../../test/fixtures/scheduleFixtures.js';
import { setClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';
import { users } from '../accounts/accountTables.js';
import { folders } from '../sources/sourceTables.js';
import { rescheduleNextRun } from './scheduleQueries.js';

const server = await startTestServer();
const { database } = server.context;

describe('GET /schedule', () => {
    it('defaults to a disabled schedule with every folder and Unfiled', async () => {
        const user = await server.createUser({ timezone: 'Europe/Lisbon' });
        const folderId = await insertFolder(server, user);

        const response = await user.api.get('/schedule');

        expect(response.body).toEqual({
            ...SATURDAY_SCHEDULE,
            folderIds: [folderId],
            enabled: false,
            timezone: 'Europe/Lisbon',
            nextRunAt: null,
            lastRun: null,
        });
    });

    it('omits a folder that was deleted after the save', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const keptFolderId = await insertFolder(server, user);
        const deletedFolderId = await insertFolder(server, user);
        await user.api
            .put('/schedule')
            .send({ ...SATURDAY_SCHEDULE, folderIds: [keptFolderId, deletedFolderId] });
        await database.delete(folders).where(eq(folders.id, deletedFolderId));

        const response = await user.api.get('/schedule');

        expect(response.body.folderIds).toEqual([keptFolderId]);
    });
});

describe('PUT /schedule', () => {
    it("returns the next run in the user's time zone", async () => {
        setClock(FRIDAY_NOON);
        const user = await server.createUser({ isSubscribed: true, timezone: 'Asia/Tokyo' });

        const response = await user.api.put('/schedule').send(SATURDAY_SCHEDULE);

        expect(response.body.nextRunAt).toBe('2027-01-08T22:00:00.000Z');
    });

    it('sorts and deduplicates weekdays', async () => {
        const user = await server.createUser({ isSubscribed: true });

        const response = await user.api
            .put('/schedule')
            .send({ ...SATURDAY_SCHEDULE, weekdays: [6, 0, 6] });

        expect(response.body.weekdays).toEqual([0, 6]);
    });

    it.each([
        { enabled: true, expectedStatus: 402 },
        { enabled: false, expectedStatus: 200 },
    ])(
        'answers $expectedStatus to enabled=$enabled without a subscription',
        async ({ enabled, expectedStatus }) => {
            const user = await server.createUser();

            const response = await user.api
                .put('/schedule')
                .send({ ...SATURDAY_SCHEDULE, enabled });

            expect(response.status).toBe(expectedStatus);
        },
    );

    it.each([
        { weekdays: [] },
        { weekdays: [7] },
        { time: '24:00' },
        { time: '7:00' },
        { maxMinutes: 9 },
        { maxMinutes: 241 },
    ])('refuses %j', async (values) => {
        const user = await server.createUser({ isSubscribed: true });

        const response = await user.api.put('/schedule').send({ ...SATURDAY_SCHEDULE, ...values });

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    });

    it('ignores a folder that was deleted before the save', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const folderId = await insertFolder(server, user);
        await database.delete(folders).where(eq(folders.id, folderId));

        const response = await user.api
            .put('/schedule')
            .send({ ...SATURDAY_SCHEDULE, folderIds: [folderId] });

        expect(response).toMatchObject({ status: 200, body: { folderIds: [] } });
    });

    it("answers 404 for another user's folder", async () => {
        const user = await server.createUser({ isSubscribed: true });
        const folderIds = [await insertFolder(server, await server.createUser())];

        const response = await user.api.put('/schedule').send({ ...SATURDAY_SCHEDULE, folderIds });

        expect(response.status).toBe(404);
    });
});

describe('rescheduleNextRun', () => {
    it.each([
        ['moves the next run to the new time zone', FRIDAY_NOON, '2027-01-08T22:00:00.000Z'],
        ['keeps an overdue run', '2027-01-09T07:01:00Z', SATURDAY_RUN],
    ])('%s', async (_title, changedAt, expectedRunAt) => {
        setClock(FRIDAY_NOON);
        const user = await server.createUser({ isSubscribed: true });
        await user.api.put('/schedule').send(SATURDAY_SCHEDULE);
        setClock(changedAt);
        await database.update(users).set({ timezone: 'Asia/Tokyo' }).where(eq(users.id, user.id));

        await rescheduleNextRun(database, user.id);

        expect((await user.api.get('/schedule')).body.nextRunAt).toBe(expectedRunAt);
    });
});
