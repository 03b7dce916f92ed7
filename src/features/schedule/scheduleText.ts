import type { Schedule } from '@/api/generated/schema';
import { isTimeZoneSupported } from '@/features/account/timeZones';
import { listWeekdays } from '@/features/schedule/weekdays';
import { formatDate, formatList, formatTime } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { formatClockTime } from '@/services/timePicker/clockTime';

const t = i18n.getFixedT(null, 'schedule');

const NAMED_WEEKDAY_SETS = [
    { name: 'everyDay', indexes: [0, 1, 2, 3, 4, 5, 6] },
    { name: 'mondayToFriday', indexes: [1, 2, 3, 4, 5] },
] as const;

function formatWeekdays(weekdayIndexes: number[]): string {
    const setKey = [...weekdayIndexes].sort().join();
    const namedSet = NAMED_WEEKDAY_SETS.find(({ indexes }) => indexes.join() === setKey);
    if (namedSet) return t(`summary.${namedSet.name}`);

    const weekdays = listWeekdays().filter(({ index }) => weekdayIndexes.includes(index));
    const nameForm = weekdays.length === 1 ? 'recurring' : 'short';
    return formatList(weekdays.map(({ name }) => t(`weekdays.${name}.${nameForm}`)));
}

/** Returns "Saturdays at 7:00 · up to 60 min". */
export function formatScheduleSummary({ enabled, weekdays, time, maxMinutes }: Schedule): string {
    if (!enabled) return t('summary.off');
    return t('summary.on', {
        days: formatWeekdays(weekdays),
        time: formatClockTime(time),
        maxMinutes,
    });
}

/** Returns "Saturday, Jan 9 at 7:00", or "Sat, 7:00" in the short style. */
export function formatRunTime(
    runAt: string,
    accountTimeZone: string,
    style: 'long' | 'short' = 'long',
): string {
    // Another phone may have set a zone that this one lacks. The time is then shown as local time.
    const timeZone = isTimeZoneSupported(accountTimeZone) ? accountTimeZone : undefined;

    return t(`runTime.${style}`, {
        weekday: new Date(runAt).toLocaleDateString(i18n.language, { weekday: style, timeZone }),
        date: formatDate(runAt, 'short', timeZone),
        time: formatTime(runAt, timeZone),
    });
}
