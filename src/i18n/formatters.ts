import { getCalendars, getLocales } from 'expo-localization';

import { i18n } from '@/i18n/i18n';

/** A `Date`, an ISO 8601 string or milliseconds since the epoch. */
type DateInput = Date | string | number;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const MAX_MINUTES_WITHOUT_HOURS = 240;
const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

// The text is English; the order of day and month and the clock follow the phone's settings.
const locale = `en-${getLocales()[0].regionCode ?? 'US'}`;
const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : 'h12';

const DATE_STYLES = {
    /** Jan 8 */
    short: { month: 'short', day: 'numeric' },
    /** January 8 */
    long: { month: 'long', day: 'numeric' },
    /** Friday, January 8 */
    full: { weekday: 'long', month: 'long', day: 'numeric' },
} as const;

// Constructing a formatter is too slow on Hermes to repeat for each list row.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

function formatDateTime(date: DateInput, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const format = dateTimeFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
    dateTimeFormats.set(cacheKey, format);
    return format.format(new Date(date));
}

/** Formats a date, adding the year unless it is the current one. */
export function formatDate(
    date: DateInput,
    style: keyof typeof DATE_STYLES = 'long',
    timeZone?: string,
): string {
    const isCurrentYear = new Date(date).getFullYear() === new Date().getFullYear();
    const year = isCurrentYear ? undefined : 'numeric';
    return formatDateTime(date, { ...DATE_STYLES[style], year, timeZone });
}

/** Formats a time of day that never wraps before its AM or PM. */
export function formatTime(date: DateInput, timeZone?: string): string {
    const time = formatDateTime(date, { hour: 'numeric', minute: '2-digit', hourCycle, timeZone });
    return time.replace(' ', '\u00A0');
}

/** Formats a past instant: "12 min ago", "Yesterday", "Tuesday". Hermes lacks RelativeTimeFormat. */
export function formatRelativeTime(date: DateInput): string {
    const elapsedMs = Date.now() - new Date(date).getTime();
    if (elapsedMs < MINUTE_MS) return i18n.t('time.justNow');
    if (elapsedMs < HOUR_MS) {
        return i18n.t('time.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
    }
    if (elapsedMs < DAY_MS) {
        return i18n.t('time.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
    }

    const dayCount = countCalendarDaysSince(date);
    if (dayCount <= 1) return i18n.t('time.yesterday');
    return dayCount < 7 ? formatDateTime(date, { weekday: 'long' }) : formatDate(date, 'short');
}

function countCalendarDaysSince(date: DateInput): number {
    const elapsedMs = new Date().setHours(0, 0, 0, 0) - new Date(date).setHours(0, 0, 0, 0);
    // A day with a daylight saving change has 23 or 25 hours.
    return Math.round(elapsedMs / DAY_MS);
}

/** Formats a reading time: "47 min", or "5 h 10 min" above the longest schedule limit. */
export function formatMinutes(minutes: number): string {
    if (minutes <= MAX_MINUTES_WITHOUT_HOURS) return i18n.t('time.minutes', { minutes });
    return i18n.t('time.hoursAndMinutes', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
    });
}

/** Joins `values` as "A, B and C". Hermes lacks ListFormat. */
export function formatList(values: string[]): string {
    const leading = values.slice(0, -1).join(', ');
    const last = values.at(-1) ?? '';
    return leading ? i18n.t('list', { leading, last }) : last;
}

/** Joins the present `parts` of a metadata line: "Field Notes · 18 min". */
export function joinMetadata(parts: (string | false | null | undefined)[]): string {
    return parts.flatMap((part) => (part ? isolateRightToLeftText(part) : [])).join(' · ');
}

/** Without the marks, a Hebrew or Arabic name reverses the "2 min" that follows it. */
function isolateRightToLeftText(text: string): string {
    return RIGHT_TO_LEFT_PATTERN.test(text)
        ? `${LEFT_TO_RIGHT_MARK}${text}${LEFT_TO_RIGHT_MARK}`
        : text;
}
