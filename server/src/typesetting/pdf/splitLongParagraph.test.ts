import { describe, expect, it } from 'vitest';
import { getInlineText } from '../../articles/articleText.js';
import { splitLongParagraph } from './splitLongParagraph.js';

function splitText(text: string): string[] {
    return splitLongParagraph([{ type: 'text', text }]).map(getInlineText);
}

describe('splitLongParagraph', () => {
    it('keeps a paragraph of usual length whole', () => {
        expect(splitText('One sentence. Another one')).toEqual(['One sentence. Another one']);
    });

    it('splits at the last sentence end within 6,000 characters', () => {
        const sentence = 'The tide came in early. ';

        expect(splitText(sentence.repeat(300))).toEqual([
            sentence.repeat(250),
            sentence.repeat(50),
        ]);
    });

    it('splits text that has no spaces', () => {
        expect(splitText('a'.repeat(7000))).toEqual(['a'.repeat(6000), 'a'.repeat(1000)]);
    });
});
