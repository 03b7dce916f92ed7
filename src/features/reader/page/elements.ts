type ElementId = 'main' | 'footnote' | 'footnote-text' | 'image-viewer' | 'image-viewport';

/** Returns one of the fixed elements that `renderReaderDocument` writes. */
export function getElement(id: ElementId): HTMLElement {
    const element = document.getElementById(id);
    if (!element) throw new Error(`The document has no element with id=${id}`);
    return element;
}
