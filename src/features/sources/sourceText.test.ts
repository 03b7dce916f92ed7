import type { Source } from '@/api/generated/schema';
import { formatSourceCounts, getInitial, getStatusText } from '@/features/sources/sourceText';
import { createSource } from '@test/fixtures/source';

it.each([
    ['field notes', 'F'],
    ['The Idle Loop', 'I'],
    ['Theory', 'T'],
    ['«Привет»', 'П'],
    ['𠮷野家', '𠮷'],
    ['🙂', undefined],
])('returns the initial of title=%j', (title, expectedInitial) => {
    expect(getInitial(title)).toBe(expectedInitial);
});

it.each<[Partial<Source>, string]>([
    [{}, 'Updated just now'],
    [{ lastFetchedAt: null }, 'Waiting for the first update'],
    [{ kind: 'newsletter' }, 'Newsletter'],
    [{ muted: true }, 'Muted'],
    [{ errorCount: 4, failureCause: 'timed_out' }, 'Updated just now'],
    [
        { isFlagged: true, failureCause: 'not_found', failingSince: '2020-01-06T12:00:00' },
        'Not found since Jan 6, 2020',
    ],
])('describes a source with %j', (overrides, expectedText) => {
    expect(getStatusText(createSource(overrides))).toBe(expectedText);
});

it('counts feeds and newsletters separately', () => {
    const sources = [
        createSource(),
        createSource({ kind: 'json' }),
        createSource({ kind: 'newsletter' }),
    ];

    expect(formatSourceCounts(sources)).toBe('2 feeds · 1 newsletter');
});
