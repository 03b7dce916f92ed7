import { expect, it } from 'vitest';
import { setClock } from '../../test/testClock.js';
import { computeSha256 } from '../security/secrets.js';
import { getNextPollTime } from './pollSchedule.js';

/** Polled on the hour and the half hour. */
const FEED_ID = '00000000-0000-4000-8000-000000000000';

it('spreads feeds over every minute of the interval', () => {
    setClock('2027-01-04T12:00:00Z');
    const feedIds = Array.from({ length: 500 }, (_, index) => computeSha256(String(index)));

    const minutes = feedIds.map((feedId) => getNextPollTime(feedId).getUTCMinutes());

    expect(new Set(minutes).size).toBe(30);
});

it.each([
    [null, '2027-01-04T12:30:00Z'],
    ['60', '2027-01-04T12:30:00Z'],
    ['soon', '2027-01-04T12:30:00Z'],
    ['6000', '2027-01-04T14:00:00Z'],
    ['Mon, 04 Jan 2027 15:10:00 GMT', '2027-01-04T15:30:00Z'],
    ['99999999999999999', '2027-01-11T12:30:00Z'],
])('schedules the poll after 12:00:05 with Retry-After=%s at %s', (retryAfter, expected) => {
    setClock('2027-01-04T12:00:05Z');

    expect(getNextPollTime(FEED_ID, retryAfter)).toEqual(new Date(expected));
});
