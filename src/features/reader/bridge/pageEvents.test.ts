import { parsePageEvent } from '@/features/reader/bridge/pageEvents';

it.each(['https://example.org/a', 'http://example.org/a', 'mailto:ada@example.org'])(
    'accepts the link %s',
    (url) => {
        const event = { type: 'linkPressed', url, text: 'Link' };

        expect(parsePageEvent(JSON.stringify(event))).toEqual(event);
    },
);

it.each(['javascript:void(0)', 'file:///notes.txt', 'tel:123', 'inkfold://inbox'])(
    'rejects the link %s',
    (url) => {
        expect(
            parsePageEvent(JSON.stringify({ type: 'linkPressed', url, text: 'Link' })),
        ).toBeNull();
    },
);

it.each(['/images/../account.json', 'https://example.org/a.jpg'])(
    'rejects the image source %s',
    (source) => {
        expect(parsePageEvent(JSON.stringify({ type: 'imageRequested', source }))).toBeNull();
    },
);

it('rejects a progress above 1', () => {
    const location = { position: 0, progress: 1.5, hasMoved: true };

    expect(parsePageEvent(JSON.stringify({ type: 'locationChanged', location }))).toBeNull();
});

it('rejects malformed JSON', () => {
    expect(parsePageEvent('{')).toBeNull();
});
