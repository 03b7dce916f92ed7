import { collapseWhitespace } from '../../articles/safeValues.js';

const ISO_DATE_PATTERN = /^([12]\d{3}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?))?(.*)/i;
/** Matches `4 Jan 2027` and `January 4, 2027`, after a weekday in any language. */
const TEXT_DATE_PATTERN =
    /(\d\d?[ -][a-z]{3,9}\.?[ -](?:[12]\d)?\d\d|[a-z]{3,9}\.? \d\d?,? [12]\d{3})\b(?:,? (?:- )?(\d\d?:\d\d(?::\d\d)?(?: [AP]M)?))?(.*)/i;
const NUMERIC_OFFSET_PATTERN = /([+-])(\d\d?):?(\d\d)?\b/;

/** The zones of RFC 822, and the unambiguous ones that publishers use besides. */
const OFFSET_BY_ZONE = new Map(
    Object.entries({
        PST: '-0800',
        PDT: '-0700',
        MST: '-0700',
        MDT: '-0600',
        CST: '-0600',
        CDT: '-0500',
        EST: '-0500',
        EDT: '-0400',
        BST: '+0100',
        CET: '+0100',
        CEST: '+0200',
        EET: '+0200',
        EEST: '+0300',
        MSK: '+0300',
        JST: '+0900',
        KST: '+0900',
        AEST: '+1000',
        AEDT: '+1100',
        NZST: '+1200',
        NZDT: '+1300',
    }),
);

/** Returns `±hhmm`. A missing or unknown zone is UTC, never the server's own. */
function parseOffset(zone: string): string {
    const [, sign, hours, minutes = '00'] = NUMERIC_OFFSET_PATTERN.exec(zone) ?? [];
    if (sign && hours) return `${sign}${hours.padStart(2, '0')}${minutes}`;
    const [abbreviation = ''] = zone.trim().split(' ');
    return OFFSET_BY_ZONE.get(abbreviation.toUpperCase()) ?? '+0000';
}

/** Reads an ISO 8601 or RFC 822 date. `Date` alone would also accept text such as `issue 5`. */
export function parseFeedDate(value: string | undefined): Date | null {
    const text = collapseWhitespace(value ?? '');
    const [, day, time = '00:00', zone = ''] =
        ISO_DATE_PATTERN.exec(text) ?? TEXT_DATE_PATTERN.exec(text) ?? [];
    if (!day) return null;
    const date = new Date(`${day} ${time} GMT${parseOffset(zone)}`);
    return Number.isNaN(date.getTime()) ? null : date;
}
