import { strict as strictDateParser } from 'chrono-node';
import { MS_PER_DAY, MS_PER_SECOND } from '../../units.js';

export type DateOrder = 'dayFirst' | 'monthFirst';

const ZONED_ISO_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+ ?(?:Z|[+-]\d\d:?\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([/.-]) ?(\d{1,2})\2 ?(\d{4}|\d{2})\b(.*)$/;
const GROUPED_NUMBER_PATTERN = /^\d{1,3}(?:[,.'’\s]\d{3}){2,}/;
const MAX_DATE_LENGTH = 64;

const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const MIN_TIME_MS = Date.UTC(1990, 0);
const MAX_TIME_MS = Date.UTC(2100, 0);

function isPlausibleTime(timeMs: number): boolean {
    return timeMs >= MIN_TIME_MS && timeMs <= MAX_TIME_MS;
}

/** Returns NaN unless `text` is a number, which may have digit groups or a decimal comma. */
export function parseLocalizedNumber(text: string): number {
    const ungrouped = text.replace(GROUPED_NUMBER_PATTERN, (digits) => digits.replace(/\D/g, ''));
    return Number(ungrouped.replace(',', '.'));
}

/** Returns the order that a date such as `31/01/2024` proves. Dots always mean day first. */
export function getDateOrder(text: string): DateOrder | undefined {
    const [, first, separator, second] = YEAR_LAST_PATTERN.exec(text) ?? [];
    if (Number(second) > 12) return 'monthFirst';
    return Number(first) > 12 || separator === '.' ? 'dayFirst' : undefined;
}

/** Whether `text`, like `01/02/2024`, is a different date in each order. */
export function isAmbiguousDate(text: string): boolean {
    const [match, first, , second] = YEAR_LAST_PATTERN.exec(text) ?? [];
    return match !== undefined && Number(first) !== Number(second) && !getDateOrder(text);
}

/** Returns the times that `text` can stand for, of which at most one is plausible. */
function listCandidateTimes(text: string, columnOrder?: DateOrder): number[] {
    const number = parseLocalizedNumber(text);
    if (!Number.isNaN(number)) {
        return [number * MS_PER_SECOND, number, SPREADSHEET_EPOCH_MS + number * MS_PER_DAY];
    }
    if (ZONED_ISO_PATTERN.test(text)) return [Date.parse(text)];

    const isDayFirst = (getDateOrder(text) ?? columnOrder) === 'dayFirst';
    const monthFirstText = text.replace(
        YEAR_LAST_PATTERN,
        isDayFirst ? '$3/$1/$4$5' : '$1/$3/$4$5',
    );
    return strictDateParser
        .parse(monthFirstText, { timezone: 'UTC' })
        .filter(({ start }) => start.isCertain('year'))
        .map((result) => result.date().getTime());
}

/**
 * Returns the Unix milliseconds of a Unix time, a spreadsheet's serial number or a written date,
 * or null if `text` is none of these. A time without an offset is UTC, as the exports write it.
 */
export function parseSavedDate(text: string, columnOrder?: DateOrder): number | null {
    if (text.length > MAX_DATE_LENGTH) return null;
    return listCandidateTimes(text, columnOrder).map(Math.round).find(isPlausibleTime) ?? null;
}
