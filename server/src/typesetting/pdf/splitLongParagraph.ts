import { getInlineText } from '../../articles/articleText.js';
import type { Inline } from '../../articles/articleTree.js';

/** About three pages. */
const MAX_PARAGRAPH_LENGTH = 6000;
const PREFIX = `.{1,${MAX_PARAGRAPH_LENGTH}}`;
/** The longest prefix that ends a sentence, else a word, else a character. */
const CHUNK_PATTERN = new RegExp(`${PREFIX}(?:(?<=[.!?] |。)|$)|${PREFIX}(?<= )|${PREFIX}`, 'gsu');

/** Typst needs a gigabyte for one paragraph of 60,000 words, as in a text file without breaks. */
export function splitLongParagraph(inlines: Inline[]): Inline[][] {
    if (getInlineText(inlines).length <= MAX_PARAGRAPH_LENGTH) return [inlines];
    const paragraphs: Inline[][] = [[]];
    let paragraphLength = 0;
    for (const inline of inlines.flatMap(splitText)) {
        const { length } = getInlineText([inline]);
        if (paragraphLength > 0 && paragraphLength + length > MAX_PARAGRAPH_LENGTH) {
            paragraphs.push([]);
            paragraphLength = 0;
        }
        paragraphs.at(-1)?.push(inline);
        paragraphLength += length;
    }
    return paragraphs;
}

function splitText(inline: Inline): Inline[] {
    if ('children' in inline) {
        return splitLongParagraph(inline.children).map((children) => ({ ...inline, children }));
    }
    if (inline.type !== 'text') return [inline];
    return (inline.text.match(CHUNK_PATTERN) ?? []).map((text) => ({ type: 'text', text }));
}
