import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MS_PER_HOUR } from '../units.js';
import { computeNextRunAt } from './nextRunTime.js';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 200 };
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const timeZones = fc.constantFrom(
    'UTC',
    'America/New_York',
    'America/Nuuk',
    'America/Santiago',
    'Europe/Lisbon',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
);
const instants = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
});
const weekdayLists = fc.subarray(ALL_WEEKDAYS, { minLength: 1 });

function generateTimes(minHour: number, maxHour: number): fc.Arbitrary<string> {
    return fc
        .tuple(fc.integer({ min: minHour, max: maxHour }), fc.nat(59))
        .map((fields) => fields.map((field) => String(field).padStart(2, '0')).join(':'));
}

describe('computeNextRunAt', () => {
    it.each([
        ['counts Sunday as weekday 0', '07:00', '2027-01-08T12:00Z', '2027-01-10T12:00Z'],
        ['runs later on the same day', '07:00', '2027-01-10T11:59Z', '2027-01-10T12:00Z'],
        ['runs a week after a run', '07:00', '2027-01-10T12:00Z', '2027-01-17T12:00Z'],
        ['uses the local weekday', '23:00', '2027-01-11T01:00Z', '2027-01-11T04:00Z'],
        ['moves a skipped time forward', '02:30', '2027-03-13T12:00Z', '2027-03-14T07:30Z'],
        ['takes the first of a repeated time', '01:30', '2027-11-06T12:00Z', '2027-11-07T05:30Z'],
        ['skips the second of a repeated time', '01:30', '2027-11-07T05:30Z', '2027-11-14T06:30Z'],
    ])('%s in New York', (_title, time, after, expectedRunAt) => {
        const runAt = computeNextRunAt(
            { weekdays: [0], time },
            'America/New_York',
            new Date(after),
        );

        expect(runAt).toEqual(new Date(expectedRunAt));
    });

    it('keeps a run that daylight saving moves past midnight', () => {
        const sundayAfterMidnight = new Date('2027-03-28T01:10Z');

        const runAt = computeNextRunAt(
            { weekdays: [6], time: '23:30' },
            'America/Nuuk',
            sundayAfterMidnight,
        );

        expect(runAt).toEqual(new Date('2027-03-28T01:30Z'));
    });

    it('returns a selected local weekday and time outside the hours of daylight saving changes', () => {
        const property = fc.property(
            weekdayLists,
            generateTimes(4, 22),
            timeZones,
            instants,
            (weekdays, time, timeZone, after) => {
                const runAt = computeNextRunAt({ weekdays, time }, timeZone, after);

                const weekdayName = runAt.toLocaleDateString('en-US', {
                    timeZone,
                    weekday: 'short',
                });
                expect(weekdays).toContain(WEEKDAY_NAMES.indexOf(weekdayName));
                expect(runAt.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' })).toBe(
                    time,
                );
            },
        );

        fc.assert(property, PROPERTY_OPTIONS);
    });

    it('returns a time within the following week and an hour', () => {
        const property = fc.property(
            weekdayLists,
            generateTimes(0, 23),
            timeZones,
            instants,
            (weekdays, time, timeZone, after) => {
                const runAt = computeNextRunAt({ weekdays, time }, timeZone, after);

                const delayHours = (runAt.getTime() - after.getTime()) / MS_PER_HOUR;
                expect(delayHours).toBeGreaterThan(0);
                expect(delayHours).toBeLessThanOrEqual(7 * 24 + 1);
            },
        );

        fc.assert(property, PROPERTY_OPTIONS);
    });

    it('spaces the runs of a daily schedule 23 to 25 hours apart', () => {
        const property = fc.property(
            generateTimes(0, 23),
            timeZones,
            instants,
            (time, timeZone, after) => {
                const settings = { weekdays: ALL_WEEKDAYS, time };
                const firstRunAt = computeNextRunAt(settings, timeZone, after);

                const secondRunAt = computeNextRunAt(settings, timeZone, firstRunAt);

                const intervalHours = (secondRunAt.getTime() - firstRunAt.getTime()) / MS_PER_HOUR;
                expect(Math.abs(intervalHours - 24)).toBeLessThanOrEqual(1);
            },
        );

        fc.assert(property, PROPERTY_OPTIONS);
    });
});
