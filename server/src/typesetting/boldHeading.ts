import { getBlockText, isBoldParagraph } from '../articles/articleText.js';
import type { Block } from '../articles/articleTree.js';

const MAX_HEADING_LENGTH = 90;
const MAX_QUESTION_LENGTH = 400;

/** Whether `block` is a bold line or an interviewer's bold question, which is set as a heading. */
export function isBoldHeading(block: Block): boolean {
    if (!isBoldParagraph(block)) return false;
    const text = getBlockText(block);
    return text.length <= (text.endsWith('?') ? MAX_QUESTION_LENGTH : MAX_HEADING_LENGTH);
}
