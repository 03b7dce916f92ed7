import type { PageAction } from '../bridge/pageEvents';
import { sendEvent } from './appChannel';
import { getElement } from './elements';
import { openFootnote } from './footnotes';
import { openImageViewer } from './imageViewer';
import { hasSelection } from './selection';

const CONTROL_SELECTOR = 'a, img.loaded, [data-action]';

function findPressedElement({ target }: MouseEvent): HTMLElement | null {
    if (!(target instanceof Element)) return null;
    // A link inside a highlight remains a link.
    return target.closest<HTMLElement>(CONTROL_SELECTOR) ?? target.closest('mark');
}

function activateElement(element: HTMLElement): void {
    const { action, highlightId } = element.dataset;

    if (element.matches('[role="doc-noteref"]')) {
        openFootnote(element);
    } else if (element instanceof HTMLAnchorElement) {
        sendEvent({ type: 'linkPressed', url: element.href, text: element.textContent });
    } else if (element instanceof HTMLImageElement) {
        openImageViewer(element);
    } else if (highlightId) {
        sendEvent({ type: 'highlightPressed', highlightId });
    } else {
        sendEvent({ type: 'actionPressed', action: action as PageAction });
    }
}

/** Routes each press to the element under it, or else to `onBackgroundPress`. */
export function setUpPresses(onBackgroundPress: (event: MouseEvent) => void): void {
    const main = getElement('main');
    let isDismissingSelection = false;

    function handlePress(event: MouseEvent): void {
        event.preventDefault();
        const element = findPressedElement(event);
        if (isDismissingSelection || hasSelection()) return;

        if (element) activateElement(element);
        else if (event.currentTarget === main) onBackgroundPress(event);
    }

    document.addEventListener('pointerdown', () => {
        isDismissingSelection = hasSelection();
    });
    // iOS dispatches no click for plain text if the only listener is on the body or the document.
    main.addEventListener('click', handlePress);
    getElement('footnote-text').addEventListener('click', handlePress);
}
