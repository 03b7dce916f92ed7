import { getCalendars } from 'expo-localization';

export function getPhoneTimeZone(): string {
    return getCalendars()[0].timeZone ?? 'UTC';
}
