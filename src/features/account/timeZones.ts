import { rawTimeZones } from '@vvo/tzdb';

import { formatTime } from '@/i18n/formatters';

export interface TimeZoneOption {
    /** The IANA name. */
    id: string;
    city: string;
    country: string | undefined;
    searchText: string;
}

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(id: string): string {
    return id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function normalizeSearchText(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();
}

function createOption(id: string): TimeZoneOption {
    const zone =
        rawTimeZones.find(({ name }) => name === id) ??
        rawTimeZones.find(({ group }) => group.includes(id));
    const city = getTimeZoneCity(id);
    const country = zone?.countryName;
    const keywords = [
        id,
        country,
        zone?.alternativeName,
        zone?.abbreviation,
        zone?.mainCities,
        zone?.group,
    ].flat();
    return { id, city, country, searchText: normalizeSearchText(keywords.join(' ')) };
}

/** Lists the zones of `leadingIds`, then all others by city. */
export function listTimeZones(leadingIds: string[]): TimeZoneOption[] {
    const sortedIds = rawTimeZones
        .map(({ name }) => name)
        .sort((first, second) => (getTimeZoneCity(first) < getTimeZoneCity(second) ? -1 : 1));
    return [...new Set([...leadingIds, ...sortedIds, 'UTC'])].map(createOption);
}

/** Keeps the options that match every word of `query`, ignoring case and accents. */
export function filterTimeZones(options: TimeZoneOption[], query: string): TimeZoneOption[] {
    const words = normalizeSearchText(query).split(/[\s,]+/);
    return options.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

/** Returns false for a zone that is newer than the phone's time zone data. */
export function isTimeZoneSupported(id: string): boolean {
    try {
        formatTime(0, id);
        return true;
    } catch {
        return false;
    }
}

export function formatCurrentTime(id: string): string | null {
    return isTimeZoneSupported(id) ? formatTime(Date.now(), id) : null;
}
