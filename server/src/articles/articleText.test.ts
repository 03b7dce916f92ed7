import { describe, expect, it } from 'vitest';
import { countWords, getArticleText } from './articleText.js';
import { parseArticleHtml } from './parseArticleHtml.js';
import { calculateMinutes } from './readingTime.js';

describe('getArticleText', () => {
    it('separates blocks with a blank line', () => {
        const tree = parseArticleHtml('<h2>Tides</h2><p>High <b>water</b></p><hr><ul><li>Ebb</ul>');

        expect(getArticleText(tree)).toBe('Tides\n\nHigh water\n\nEbb');
    });
});

describe('countWords', () => {
    it.each([
        'It’s a well-known fact — “3.5 metres”, (roughly).',
        'Привет, Łódź! مرحبا 한국어 🙂',
        '今天天气很好，我们去公园散步。',
        '今日は天気がいいので、公園を散歩します。',
    ])('agrees with Intl.Segmenter on %s', (text) => {
        const segments = [...new Intl.Segmenter('en', { granularity: 'word' }).segment(text)];

        expect(countWords(text)).toBe(segments.filter(({ isWordLike }) => isWordLike).length);
    });
});

describe('calculateMinutes', () => {
    it.each([
        [1, 1],
        [230, 1],
        [231, 2],
    ])('rounds %i words up to %i minutes', (wordCount, expectedMinutes) => {
        expect(calculateMinutes(wordCount)).toBe(expectedMinutes);
    });
});
