import { getReadingArea } from './appearance';
import { getElement } from './elements';
import { openOverlay } from './overlays';

const REFERENCE_GAP_PX = 12;

/** Shows the note of `reference` in a card next to it. */
export function openFootnote(reference: HTMLElement): void {
    // The articles of an issue number their notes separately, so an id is unique only in its article.
    const article = reference.closest('article');
    const noteId = reference.getAttribute('href')?.slice(1) ?? '';
    const note = article?.querySelector(`[id="${CSS.escape(noteId)}"]`);
    if (!article || !note) return;

    const text = getElement('footnote-text');
    text.replaceChildren(...note.cloneNode(true).childNodes);
    text.dataset.number = reference.textContent;
    text.lang = article.lang;
    text.dir = article.dir;
    positionCard(reference);
    window.onresize = () => positionCard(reference);
    openOverlay('footnote');
}

/** Uses the side of the reference that has more space. */
function positionCard(reference: HTMLElement): void {
    const referenceBounds = reference.getBoundingClientRect();
    const readingArea = getReadingArea();
    const spaceAbove = referenceBounds.top - readingArea.top;
    const spaceBelow = readingArea.bottom - referenceBounds.bottom;
    const isBelow = spaceBelow > spaceAbove;
    const { style } = getElement('footnote');

    style.top = isBelow ? `${referenceBounds.bottom + REFERENCE_GAP_PX}px` : 'auto';
    style.bottom = isBelow
        ? 'auto'
        : `${window.innerHeight - referenceBounds.top + REFERENCE_GAP_PX}px`;
    style.maxHeight = `${Math.max(spaceAbove, spaceBelow)}px`;
}
