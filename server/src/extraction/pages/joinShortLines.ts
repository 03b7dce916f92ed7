import { countCharacters, replaceElement, selectAll } from '../html/dom.js';

const MIN_LINE_COUNT = 2;
const MAX_LINE_LENGTH = 100;
const LINE_CONTENT_TAGS = new Set(['b', 'br', 'em', 'i', 'span', 'strong']);

/** Rewrites a wrapper of short `<div>` lines, such as a stanza, as text with line breaks. */
export function joinShortLines(root: Element): void {
    for (const wrapper of [root, ...selectAll(root, 'div')]) {
        const lines = [...wrapper.children];
        const hasOwnText = wrapper.childNodes.length > lines.length;
        if (lines.length < MIN_LINE_COUNT || hasOwnText || !lines.every(isShortLine)) continue;
        for (const line of lines) {
            const span = replaceElement(line, 'span');
            if (!span.querySelector('br')) span.after(root.ownerDocument.createElement('br'));
        }
    }
}

function isShortLine(element: Element): boolean {
    return (
        element.localName === 'div' &&
        [...element.children].every(({ localName }) => LINE_CONTENT_TAGS.has(localName)) &&
        countCharacters(element, MAX_LINE_LENGTH) <= MAX_LINE_LENGTH
    );
}
