import { countCharacters, getText, listTextNodes, replaceElement, selectAll } from './dom.js';

const CAPTION_SELECTOR = 'figcaption, [class*="caption" i]';
/** A wrapper with more text than this holds part of the article besides the caption. */
const MAX_CAPTION_LENGTH = 600;
const FIGURE_CONTENT_SELECTOR = 'blockquote, figure, math, pre, table';

/** Puts each image and its caption, credit included, into a `<figure>` and a `<figcaption>`. */
export function normalizeCaptions(root: Element): void {
    selectAll(root, CAPTION_SELECTOR).forEach(attachCaption);
    selectAll(root, 'figure').forEach(normalizeFigure);
}

function attachCaption(caption: Element): void {
    const isNested = Boolean(caption.parentElement?.closest('figcaption'));
    if (isNested || getText(caption) === '' || caption.querySelector('img')) return;
    const figure = caption.parentElement?.closest('figure') ?? wrapNearestImage(caption);
    figure?.append(replaceElement(caption, 'figcaption'));
}

function wrapNearestImage(wrapper: Element | null): Element | null {
    if (!wrapper || countCharacters(wrapper, MAX_CAPTION_LENGTH) > MAX_CAPTION_LENGTH) return null;
    const [image, ...otherImages] = selectAll(wrapper, 'img');
    if (!image) return wrapNearestImage(wrapper.parentElement);
    if (otherImages.some((other) => other.getAttribute('alt') !== image.getAttribute('alt'))) {
        return null;
    }
    return image.closest('figure') ?? replaceElement(image, 'figure', [image.cloneNode()]);
}

function normalizeFigure(figure: Element): void {
    if (figure.querySelector(FIGURE_CONTENT_SELECTOR)) return;
    const looseTextNodes = listTextNodes(figure).filter(
        (node) => node.data.trim() !== '' && !node.parentElement?.closest('figcaption'),
    );
    if (figure.querySelector('img')) {
        const credit = figure.appendChild(figure.ownerDocument.createElement('figcaption'));
        for (const node of looseTextNodes) credit.append(node, ' ');
    } else if (looseTextNodes.length === 0) {
        // The caption describes something that a script would have drawn.
        figure.remove();
    }
}
