import type { PageHighlight } from '../bridge/pageCommands';
import { onCommand } from './appChannel';
import { listTextSegments } from './textRanges';

function removeMarks(): void {
    for (const mark of document.querySelectorAll('mark')) {
        const parent = mark.parentNode;
        mark.replaceWith(...mark.childNodes);
        parent?.normalize();
    }
}

function addMarks(blocks: HTMLElement[], { id, range, hasNote }: PageHighlight): void {
    for (const [segmentIndex, segment] of listTextSegments(blocks, range).entries()) {
        const mark = document.createElement('mark');
        mark.dataset.highlightId = id;
        mark.classList.toggle('annotated', hasNote && segmentIndex === 0);
        segment.surroundContents(mark);
    }
}

/** Uses `<mark>` elements, because the CSS Custom Highlight API needs iOS 17.2. */
export function setUpHighlights(blocks: HTMLElement[]): void {
    onCommand('setHighlights', ({ highlights }) => {
        removeMarks();
        for (const highlight of highlights) addMarks(blocks, highlight);
    });
}
