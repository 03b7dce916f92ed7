import { randomUUID } from 'node:crypto';
import type { ScheduleSettings } from '../src/schedules/scheduleSchemas.js';
import { folders, sources } from '../src/sources/sourceTables.js';
import type { TestServer, TestUser } from './testServer.js';

export const FRIDAY_NOON = '2027-01-08T12:00:00.000Z';
/** The first run of `SATURDAY_SCHEDULE` after `FRIDAY_NOON`, for a user in UTC. */
export const SATURDAY_RUN = '2027-01-09T07:00:00.000Z';

export const SATURDAY_SCHEDULE: ScheduleSettings = {
    weekdays: [6],
    time: '07:00',
    maxMinutes: 60,
    folderIds: [],
    includeUnfiled: true,
    enabled: true,
};

export async function insertFolder({ context }: TestServer, user: TestUser): Promise<string> {
    const id = randomUUID();
    await context.database.insert(folders).values({ id, userId: user.id, name: id, sortOrder: 0 });
    return id;
}

export async function insertSource(
    { context }: TestServer,
    user: TestUser,
    values: { folderId?: string; muted?: boolean },
): Promise<string> {
    const id = randomUUID();
    await context.database.insert(sources).values({
        id,
        userId: user.id,
        kind: 'newsletter',
        url: `mailto:${id}@example.org`,
        title: 'Weekly',
        ...values,
    });
    return id;
}
