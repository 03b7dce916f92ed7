import { Temporal } from 'temporal-polyfill';
import type { ScheduleSettings } from './scheduleSchemas.js';

const DAYS_PER_WEEK = 7;

/**
 * Returns the first run strictly after `after`. A local time that daylight saving skips moves
 * forward by the gap, and a repeated one counts only at its first occurrence.
 */
export function computeNextRunAt(
    { weekdays, time }: Pick<ScheduleSettings, 'weekdays' | 'time'>,
    timeZone: string,
    after: Date,
): Date {
    const today = Temporal.Instant.fromEpochMilliseconds(after.getTime())
        .toZonedDateTimeISO(timeZone)
        .toPlainDate();

    // Starts at yesterday, whose run moves past midnight where the gap is at the end of the day.
    for (let dayOffset = -1; dayOffset <= DAYS_PER_WEEK; dayOffset++) {
        const date = today.add({ days: dayOffset });
        // Temporal numbers Sunday 7.
        if (!weekdays.includes(date.dayOfWeek % DAYS_PER_WEEK)) continue;
        const runAt = new Date(
            date.toZonedDateTime({ timeZone, plainTime: time }).epochMilliseconds,
        );
        if (runAt > after) return runAt;
    }
    throw new Error(`No run within a week for weekdays=[${weekdays.join()}]`);
}
