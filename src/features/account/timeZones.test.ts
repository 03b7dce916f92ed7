import { filterTimeZones, formatCurrentTime, listTimeZones } from '@/features/account/timeZones';

it.each([
    ['new york', 'America/New_York'],
    ['Mumbai', 'Asia/Kolkata'],
    [' SÃO PAULO ', 'America/Sao_Paulo'],
    ['Koln, Germany', 'Europe/Berlin'],
    ['Asia/Calcutta', 'Asia/Kolkata'],
])('matches query=%j to %s', (query, expectedId) => {
    const options = filterTimeZones(listTimeZones([]), query);

    expect(options.map(({ id }) => id)).toEqual([expectedId]);
});

it('lists leadingIds first, without duplicates', () => {
    const ids = listTimeZones(['Asia/Tokyo', 'Asia/Tokyo']).map(({ id }) => id);

    expect(ids.lastIndexOf('Asia/Tokyo')).toBe(0);
});

it('returns no current time for a zone that the runtime lacks', () => {
    expect(formatCurrentTime('Mars/Gale')).toBeNull();
});
