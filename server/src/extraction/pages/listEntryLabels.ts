import { countCharacters } from '../html/dom.js';
import type { GetTextShare } from './runReadability.js';

const LABEL_NAME_PATTERN = /author|byline|date|timestamp/i;
export const MIN_ENTRY_COUNT = 3;
const MAX_LABEL_LENGTH = 40;

/**
 * Returns the names or times among `elements` if they precede several parts of the text. They are
 * then the speakers of an interview or the times of a liveblog, and not a byline.
 */
export function listEntryLabels(elements: Element[], getTextShare: GetTextShare): Element[] {
    const labels = elements.filter(isNameOrTime);
    const entries = [...new Set(labels.map(findNextElement))];
    const entryCount = entries.filter((entry) => entry && getTextShare(entry) > 0).length;
    return entryCount >= MIN_ENTRY_COUNT ? labels : [];
}

function isNameOrTime(element: Element): boolean {
    return (
        LABEL_NAME_PATTERN.test(element.className) &&
        countCharacters(element, MAX_LABEL_LENGTH) <= MAX_LABEL_LENGTH
    );
}

/** Returns the first element after the end of `element`. */
function findNextElement(element: Element | null): Element | null {
    return element && (element.nextElementSibling ?? findNextElement(element.parentElement));
}
