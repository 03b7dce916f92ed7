import {
    formatList,
    formatMinutes,
    formatRelativeTime,
    formatTime,
    joinMetadata,
} from '@/i18n/formatters';

it.each([
    ['2027-01-08T12:00:30', 'Just now'],
    ['2027-01-08T11:48:00', '12\u00A0min ago'],
    ['2027-01-08T07:00:00', '5\u00A0h ago'],
    ['2027-01-07T01:00:00', 'Yesterday'],
    ['2027-01-06T23:00:00', 'Wednesday'],
    ['2027-01-01T12:00:00', 'Jan 1'],
    ['2026-12-26T12:00:00', 'Dec 26, 2026'],
])('formats %s relative to noon on 2027-01-08 as "%s"', (date, expectedText) => {
    jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00') });

    expect(formatRelativeTime(date)).toBe(expectedText);
});

it('formats a time in the given time zone', () => {
    expect(formatTime('2027-01-08T23:30:00Z', 'America/New_York')).toBe('18:30');
});

it.each([
    [240, '240\u00A0min'],
    [310, '5\u00A0h 10\u00A0min'],
])('formats %i minutes as "%s"', (minutes, expectedText) => {
    expect(formatMinutes(minutes)).toBe(expectedText);
});

it.each([
    [['Monday'], 'Monday'],
    [['Monday', 'Friday', 'Sunday'], 'Monday, Friday and Sunday'],
])('formats the list %j as "%s"', (values, expectedText) => {
    expect(formatList(values)).toBe(expectedText);
});

it('isolates a right-to-left part of a metadata line', () => {
    expect(joinMetadata(['رسائل', '2 min'])).toBe('\u200Eرسائل\u200E · 2 min');
});
