import { formatTime } from '@/i18n/formatters';

/** Pickers and formatters take a `Date`. In UTC, no daylight saving change can shift its time. */
export const CLOCK_TIME_ZONE = 'UTC';

/** Converts `HH:mm` to a date that has this time in `CLOCK_TIME_ZONE`. */
export function parseClockTime(time: string): Date {
    return new Date(`2000-01-01T${time}:00Z`);
}

/** Returns the time of `date` in `CLOCK_TIME_ZONE` as `HH:mm`. */
export function serializeClockTime(date: Date): string {
    return [date.getUTCHours(), date.getUTCMinutes()]
        .map((value) => String(value).padStart(2, '0'))
        .join(':');
}

/** Formats `HH:mm` with the phone's 12-hour or 24-hour clock. */
export function formatClockTime(time: string): string {
    return formatTime(parseClockTime(time), CLOCK_TIME_ZONE);
}
