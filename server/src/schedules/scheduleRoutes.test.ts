import { describe, expect, it } from 'vitest';
import {
    FRIDAY_NOON,
    insertFolder,
    SATURDAY_SCHEDULE,
} from '../../test/fixtures/scheduleFixtures.js';
import { setClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();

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
        await user.api.delete(`/folders/${deletedFolderId}`).expect(204);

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
        await user.api.delete(`/folders/${folderId}`).expect(204);

        const response = await user.api
            .put('/schedule')
            .send({ ...SATURDAY_SCHEDULE, folderIds: [folderId] });

        expect(response).toMatchObject({ status: 200, body: { folderIds: [] } });
    });
});
