import { onCommand, sendEvent } from './appChannel';
import { createPassage } from './textRanges';

export function hasSelection(): boolean {
    return document.getSelection()?.isCollapsed === false;
}

export function setUpSelection(blocks: HTMLElement[]): void {
    document.addEventListener('selectionchange', () => {
        const range = hasSelection() && document.getSelection()?.getRangeAt(0);
        sendEvent({
            type: 'selectionChanged',
            passage: range ? createPassage(blocks, range) : null,
        });
    });
    onCommand('clearSelection', () => document.getSelection()?.removeAllRanges());
}
