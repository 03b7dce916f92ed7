import { and, eq, inArray, ne } from 'drizzle-orm';
import { getUser, runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import { ApiError } from '../http/apiError.js';
import { getIssue } from '../issues/issueQueries.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { listFolders } from '../sources/folderQueries.js';
import { folders } from '../sources/sourceTables.js';
import { computeNextRunAt } from './nextRunTime.js';
import type { ScheduleDetail, ScheduleSettings } from './scheduleSchemas.js';
import { schedules, type Schedule } from './scheduleTables.js';

const SATURDAY = 6;

const DEFAULT_SCHEDULE = {
    weekdays: [SATURDAY],
    time: '07:00',
    maxMinutes: 60,
    includeUnfiled: true,
    enabled: false,
    nextRunAt: null,
    lastRun: null,
};

export async function findSchedule(
    database: Database,
    userId: string,
): Promise<Schedule | undefined> {
    const [schedule] = await database.select().from(schedules).where(eq(schedules.userId, userId));
    return schedule;
}

async function getLastRun(
    database: Database,
    { userId, lastRunAt, lastResult, lastIssueId }: Schedule,
): Promise<ScheduleDetail['lastRun']> {
    if (!lastRunAt || !lastResult) return null;
    const issue = lastIssueId ? await getIssue(database, userId, lastIssueId) : null;
    return { ranAt: lastRunAt, result: lastResult, issue };
}

/** Before the first save, returns a schedule that is off and includes every folder. */
export async function getScheduleDetail(
    database: Database,
    userId: string,
): Promise<ScheduleDetail> {
    const { timezone } = await getUser(database, userId);
    const allFolderIds = (await listFolders(database, userId)).map(({ id }) => id);
    const schedule = await findSchedule(database, userId);
    if (!schedule) return { ...DEFAULT_SCHEDULE, timezone, folderIds: allFolderIds };

    return {
        ...schedule,
        timezone,
        folderIds: schedule.folderIds.filter((id) => allFolderIds.includes(id)),
        lastRun: await getLastRun(database, schedule),
    };
}

/** Stores `schedule` with its first run after now, and enqueues that run. */
export async function writeSchedule(
    transaction: Database,
    schedule: typeof schedules.$inferInsert,
): Promise<void> {
    const { timezone } = await getUser(transaction, schedule.userId);
    const nextRunAt = schedule.enabled ? computeNextRunAt(schedule, timezone, new Date()) : null;
    const values = { ...schedule, nextRunAt };
    await transaction
        .insert(schedules)
        .values(values)
        .onConflictDoUpdate({ target: schedules.userId, set: values });
    if (nextRunAt) await enqueueJob(transaction, 'runSchedule', schedule.userId, nextRunAt);
}

/** A deleted folder is accepted, so that a form opened before the deletion can still be saved. */
async function rejectForeignFolders(
    database: Database,
    userId: string,
    folderIds: string[],
): Promise<void> {
    const [folder] = await database
        .select({ id: folders.id })
        .from(folders)
        .where(and(inArray(folders.id, folderIds), ne(folders.userId, userId)));
    if (folder) throw new ApiError('not_found', `No folder with id=${folder.id}`);
}

export function saveSchedule(
    database: Database,
    userId: string,
    settings: ScheduleSettings,
): Promise<ScheduleDetail> {
    return runWithUserLock(database, userId, async (transaction) => {
        await rejectForeignFolders(transaction, userId, settings.folderIds);
        await writeSchedule(transaction, {
            ...settings,
            userId,
            weekdays: [...new Set(settings.weekdays)].sort((first, second) => first - second),
            folderIds: [...new Set(settings.folderIds)],
        });
        return getScheduleDetail(transaction, userId);
    });
}

/** Recomputes `nextRunAt`. Call it in the transaction that changed the user's time zone. */
export async function rescheduleNextRun(transaction: Database, userId: string): Promise<void> {
    const schedule = await findSchedule(transaction, userId);
    // An overdue run is kept; it computes its successor in the new time zone.
    if (schedule?.nextRunAt && schedule.nextRunAt > new Date()) {
        await writeSchedule(transaction, schedule);
    }
}
