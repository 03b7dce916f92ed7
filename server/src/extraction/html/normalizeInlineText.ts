import { getText, replaceElement, selectAll } from './dom.js';

const QUOTATION_MARK_PATTERN = /^\p{Quotation_Mark}/u;

/** Writes out what a browser draws: the marks of a `<q>`, and ruby readings, in brackets. */
export function normalizeInlineText(root: Element): void {
    for (const element of selectAll(root, 'q, rt')) {
        if (element.localName === 'rt') {
            replaceElement(element, 'span', ['（', ...element.childNodes, '）']);
        } else if (!QUOTATION_MARK_PATTERN.test(getText(element))) {
            replaceElement(element, 'span', ['“', ...element.childNodes, '”']);
        }
    }
}
