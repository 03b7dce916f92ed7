import { expect, it } from 'vitest';
import { parseFeedDate } from './parseFeedDate.js';

it.each([
    'Mon, 04 Jan 2027 13:00:00 PST',
    'Mon, 04 Jan 2027 13:00:00 PST (Pacific Standard Time)',
    'Mon, 04 Jan 2027 21:00:00 GMT',
    'Mon, 04 Jan 2027 21:00:00',
    'Mon,  4 Jan 27 22:00 +0100',
    'lun., 04 janv. 2027 22:00:00 CET',
    'Monday, 04-Jan-2027 21:00:00 UTC',
    'Tue, 05 Jan 2027 02:30:00 +05:30',
    'Mon Jan 04 2027 16:00:00 GMT-0500 (Eastern Standard Time)',
    'January 4, 2027 9:00 PM',
    '2027-01-04T21:00:00Z',
    '2027-01-04T13:00:00.000-08:00',
    '2027-01-04 21:00:00',
    '2027-01-04 23:00:00 +02',
])('reads %s as 21:00 UTC', (text) => {
    expect(parseFeedDate(text)).toEqual(new Date('2027-01-04T21:00:00Z'));
});

it('reads a date without a time as midnight UTC', () => {
    expect(parseFeedDate('2027-01-04')).toEqual(new Date('2027-01-04T00:00:00Z'));
});

it.each([
    '',
    'yesterday',
    'issue 5',
    '01/02/2027',
    '0001-01-01T00:00:00Z',
    'Mon, 01 Jan 0001 00:00:00 +0000',
    '2027-13-45',
])('returns null for the unreadable date "%s"', (text) => {
    expect(parseFeedDate(text)).toBeNull();
});
