import { onCommand, sendEvent } from './appChannel';
import { getElement } from './elements';
import type { LocationTracker } from './location';
import type { ScrollingLayout } from './scrollingLayout';
import { listTextSegments } from './textRanges';

const REPORT_INTERVAL_MS = 100;
const DRAG_THRESHOLD_PX = 32;
/** The height of the text that stays visible above a restored range. */
const RANGE_CONTEXT_PX = 96;

export function setUpScrolling(
    blocks: HTMLElement[],
    layout: ScrollingLayout,
    tracker: LocationTracker,
): void {
    let reportTimer: number | undefined;

    window.addEventListener('scroll', () => {
        reportTimer ??= window.setTimeout(() => {
            reportTimer = undefined;
            if (layout.hasScrolled()) tracker.recordMove();
        }, REPORT_INTERVAL_MS);
    });

    onCommand('restoreRange', ({ range }) => {
        document.body.hidden = false;
        const bounds = listTextSegments(blocks, range)[0]?.getBoundingClientRect();
        tracker.restorePosition(bounds ? layout.getPositionAt(bounds.top - RANGE_CONTEXT_PX) : 0);
    });

    toggleControlsOnDrag();
}

/** Scroll events would also hide the controls when a screen reader or the narration scrolls. */
function toggleControlsOnDrag(): void {
    const main = getElement('main');
    let anchorY = 0;

    function startDrag({ touches }: TouchEvent): void {
        anchorY = touches[0]?.screenY ?? 0;
    }

    function continueDrag({ touches }: TouchEvent): void {
        const distance = (touches[0]?.screenY ?? anchorY) - anchorY;
        if (Math.abs(distance) < DRAG_THRESHOLD_PX) return;
        anchorY += distance;
        requestControls(distance > 0);
    }

    main.addEventListener('touchstart', startDrag, { passive: true });
    main.addEventListener('touchmove', continueDrag, { passive: true });
    main.addEventListener('wheel', ({ deltaY }) => requestControls(deltaY < 0), { passive: true });
}

function requestControls(isVisible: boolean): void {
    sendEvent({ type: 'controlsRequested', isVisible });
}
