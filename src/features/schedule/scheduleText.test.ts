import { formatRunTime, formatScheduleSummary } from '@/features/schedule/scheduleText';
import { createSchedule } from '@test/fixtures/schedule';

it.each([
    { weekdays: [6], expectedText: 'Saturdays at 07:00' },
    { weekdays: [0, 1, 3], expectedText: 'Mon, Wed and Sun at 07:00' },
    { weekdays: [1, 2, 3, 4, 5], expectedText: 'Mon to Fri at 07:00' },
    { weekdays: [0, 1, 2, 3, 4, 5, 6], expectedText: 'Every day at 07:00' },
])('summarizes weekdays=$weekdays as "$expectedText"', ({ weekdays, expectedText }) => {
    expect(formatScheduleSummary(createSchedule({ weekdays }))).toContain(expectedText);
});

it("formats a run time in the schedule's time zone", () => {
    expect(formatRunTime('2027-01-09T02:00:00Z', 'America/New_York', 'short')).toBe(
        'Fri,\u00A021:00',
    );
});

it('formats a run time as local time for a zone that the runtime lacks', () => {
    const runAt = new Date(2027, 0, 9, 7).toISOString();

    expect(formatRunTime(runAt, 'Mars/Gale', 'short')).toBe('Sat,\u00A007:00');
});
