import type { Schedule, ScheduleSettings } from '@/api/generated/schema';

export type ScheduleDraft = Required<ScheduleSettings>;

/** Returns the settings of `schedule` with `edits` applied. Its lists are sorted. */
export function createDraft(schedule: Schedule, edits: Partial<ScheduleDraft> = {}): ScheduleDraft {
    const { enabled, weekdays, time, maxMinutes, folderIds, includeUnfiled } = {
        ...schedule,
        ...edits,
    };

    return {
        enabled,
        weekdays: [...weekdays].sort(),
        time,
        maxMinutes,
        folderIds: [...folderIds].sort(),
        includeUnfiled,
    };
}

export function hasChanges(schedule: Schedule, edits: Partial<ScheduleDraft>): boolean {
    return JSON.stringify(createDraft(schedule, edits)) !== JSON.stringify(createDraft(schedule));
}

export function isWeekdayMissing({ enabled, weekdays }: ScheduleDraft): boolean {
    return enabled && weekdays.length === 0;
}

/** Unfiled counts as a folder. */
export function hasSelectedFolder({ folderIds, includeUnfiled }: ScheduleDraft): boolean {
    return includeUnfiled || folderIds.length > 0;
}
