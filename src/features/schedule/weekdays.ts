import { getCalendars } from 'expo-localization';

/** `index` is the API's value for the day, and `name` selects its text. */
const WEEKDAYS = [
    { index: 0, name: 'sunday' },
    { index: 1, name: 'monday' },
    { index: 2, name: 'tuesday' },
    { index: 3, name: 'wednesday' },
    { index: 4, name: 'thursday' },
    { index: 5, name: 'friday' },
    { index: 6, name: 'saturday' },
] as const;

/** Returns the days of the week in the order of the phone's calendar. */
export function listWeekdays(): (typeof WEEKDAYS)[number][] {
    // expo-localization numbers the days from Sunday=1.
    const firstIndex = (getCalendars()[0].firstWeekday ?? 1) - 1;
    return [...WEEKDAYS.slice(firstIndex), ...WEEKDAYS.slice(0, firstIndex)];
}
