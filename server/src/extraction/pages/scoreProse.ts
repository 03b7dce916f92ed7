import { getText, selectAll } from '../html/dom.js';

const MIN_PROSE_PARAGRAPH_LENGTH = 80;
const OTHER_TEXT_WEIGHT = 0.3;
const LINKED_TEXT_WEIGHT = 2;

/** Returns the characters of prose in `element`, less a penalty for labels and links. */
export function scoreProse(element: Element): number {
    const proseLength = sumLengths(element, 'p', MIN_PROSE_PARAGRAPH_LENGTH);
    const otherLength = getText(element).length - proseLength;
    const linkedLength = sumLengths(element, 'a[href]', 0);
    return proseLength - otherLength * OTHER_TEXT_WEIGHT - linkedLength * LINKED_TEXT_WEIGHT;
}

function sumLengths(root: Element, selector: string, minLength: number): number {
    return (root.matches(selector) ? [root] : selectAll(root, selector))
        .map((element) => getText(element).length)
        .filter((length) => length >= minLength)
        .reduce((sum, length) => sum + length, 0);
}
