import { onCommand, sendEvent } from './appChannel';
import { getReadingArea } from './appearance';
import { getElement } from './elements';
import type { LocationTracker } from './location';
import type { PagedLayout } from './pagedLayout';
import { setUpPresses } from './presses';
import { hasSelection } from './selection';

const TAP_ZONE_WIDTH_RATIO = 0.3;
const DRAG_THRESHOLD_PX = 10;
const TURN_THRESHOLD_PX = 40;

export function setUpPageTurns(layout: PagedLayout, tracker: LocationTracker): void {
    function turnPage(step: number): void {
        layout.turnPage(step);
        tracker.recordMove();
    }

    function turnPageByTouch(step: number): void {
        turnPage(step);
        sendEvent({ type: 'controlsRequested', isVisible: false });
    }

    onCommand('turnPage', ({ step }) => turnPage(step));
    setUpSwipes(layout, turnPageByTouch);
    setUpPresses((event) => {
        const step = getTapZoneStep(event);
        if (step === 0) sendEvent({ type: 'backgroundPressed' });
        else turnPageByTouch(step);
    });
}

/** Returns 0 for the centre, and for the margins in which the app's buttons appear. */
function getTapZoneStep({ clientX, clientY }: MouseEvent): number {
    const { top, bottom } = getReadingArea();
    const zoneWidth = window.innerWidth * TAP_ZONE_WIDTH_RATIO;
    if (clientY < top || clientY > bottom) return 0;
    if (clientX < zoneWidth) return -1;
    return clientX > window.innerWidth - zoneWidth ? 1 : 0;
}

function isInWideScroller(target: EventTarget | null): boolean {
    const scroller = target instanceof Element ? target.closest('pre, .scroller') : null;
    return scroller !== null && scroller.scrollWidth > scroller.clientWidth;
}

function setUpSwipes(layout: PagedLayout, onSwipe: (step: number) => void): void {
    const main = getElement('main');
    let startX: number | undefined;
    let distance = 0;

    main.addEventListener('touchstart', ({ touches, target }) => {
        startX = isInWideScroller(target) ? undefined : touches[0]?.clientX;
        distance = 0;
    });
    main.addEventListener('touchmove', ({ touches: [touch] }) => {
        if (startX === undefined || !touch || hasSelection()) return;
        distance = touch.clientX - startX;
        if (Math.abs(distance) > DRAG_THRESHOLD_PX) layout.dragPage(distance);
    });
    main.addEventListener('touchend', () => {
        if (Math.abs(distance) > TURN_THRESHOLD_PX) onSwipe(-Math.sign(distance));
        else layout.turnPage(0);
    });
    main.addEventListener('touchcancel', () => layout.turnPage(0));
}
