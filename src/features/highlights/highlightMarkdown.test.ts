import { formatHighlightsMarkdown } from '@/features/highlights/highlightMarkdown';
import { createHighlight } from '@test/fixtures/highlight';

const ARTICLE = { itemId: 'item', title: 'Tides', author: null, sourceTitle: null, url: null };

it('writes the title, the byline, and each quote with its note', () => {
    const markdown = formatHighlightsMarkdown({
        ...ARTICLE,
        author: 'Ada Marsh',
        url: 'https://example.org/a_(b)',
        highlights: [createHighlight({ text: 'One.\n\nTwo.', note: 'Check *this*' })],
    });

    expect(markdown).toBe(
        '# Tides\n\nAda Marsh · <https://example.org/a_(b)>\n\n> One.\n>\n> Two.\n\nCheck *this*\n',
    );
});

it.each([
    ['D&D <5e> &amp;', 'D&D \\<5e\\> \\&amp;'],
    ['![a](b) *c*', '!\\[a\\](b) \\*c\\*'],
    ['# One', '\\# One'],
    ['1974. A year', '1974\\. A year'],
])('keeps the quoted text %s literal', (text, expectedQuote) => {
    const markdown = formatHighlightsMarkdown({
        ...ARTICLE,
        highlights: [createHighlight({ text })],
    });

    expect(markdown).toBe(`# Tides\n\n> ${expectedQuote}\n`);
});
