import { getText, selectAll } from '../html/dom.js';
import { measureLength } from './measureLength.js';

const MIN_PROSE_PARAGRAPH_LENGTH = 80;
const OTHER_TEXT_WEIGHT = 0.3;
const LINKED_TEXT_WEIGHT = 2;

/** Returns the characters of prose in `element`, less a penalty for labels and links. */
export function scoreProse(element: Element): number {
    const proseLength = sumLengths(element, 'p', MIN_PROSE_PARAGRAPH_LENGTH);
    const otherLength = measureLength(getText(element)) - proseLength;
    const linkedLength = sumLengths(element, 'a[href]');
    return proseLength - otherLength * OTHER_TEXT_WEIGHT - linkedLength * LINKED_TEXT_WEIGHT;
}

/** Returns the share, from 0 to 1, of the text of `element` that is linked; 1 without text. */
export function measureLinkShare(element: Element): number {
    const textLength = measureLength(getText(element));
    return textLength === 0 ? 1 : sumLengths(element, 'a[href]') / textLength;
}

function sumLengths(root: Element, selector: string, minLength = 0): number {
    return (root.matches(selector) ? [root] : selectAll(root, selector))
        .map((element) => measureLength(getText(element)))
        .filter((length) => length >= minLength)
        .reduce((sum, length) => sum + length, 0);
}
