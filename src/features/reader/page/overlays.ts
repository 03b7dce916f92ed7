import { onCommand, sendEvent } from './appChannel';
import { getElement } from './elements';

export function openOverlay(id: 'footnote' | 'image-viewer'): void {
    const dialog = getElement(id);
    if (!(dialog instanceof HTMLDialogElement) || dialog.open) return;
    dialog.showModal();
    sendEvent({ type: 'overlayToggled', isOpen: true });
}

/** An overlay closes on any press that its content has not handled. */
export function setUpOverlays(): void {
    for (const dialog of document.querySelectorAll('dialog')) {
        dialog.addEventListener('click', ({ defaultPrevented }) => {
            if (!defaultPrevented) dialog.close();
        });
        dialog.addEventListener('close', () =>
            sendEvent({ type: 'overlayToggled', isOpen: false }),
        );
        onCommand('closeOverlay', () => dialog.close());
    }
}
