import type { PageLocation } from '../bridge/pageEvents';
import { onCommand, sendEvent } from './appChannel';
import { applyAppearance } from './appearance';

/** Converts between positions, which do not depend on the font or the screen, and scroll offsets. */
export interface Layout {
    measurePosition(): number;
    measureProgress(): Pick<PageLocation, 'progress' | 'pagination'>;
    showPosition(position: number): void;
}

export interface LocationTracker {
    restorePosition(position: number): void;
    goToBlock(blockIndex: number): void;
    /** Call after the user has scrolled or turned a page. */
    recordMove(): void;
}

/** Keeps the reading position on screen through every reflow, and reports it to the app. */
export function trackLocation(layout: Layout): LocationTracker {
    let position = 0;
    let hasMoved = false;

    function reportLocation(): void {
        const location = { position, hasMoved, ...layout.measureProgress() };
        sendEvent({ type: 'locationChanged', location });
    }

    function showPosition(): void {
        // A view without a size would report the whole text as read.
        if (document.body.hidden || window.innerHeight === 0) return;
        layout.showPosition(position);
        reportLocation();
    }

    const tracker: LocationTracker = {
        restorePosition(restoredPosition) {
            if (hasMoved) return;
            position = restoredPosition;
            document.body.hidden = false;
            showPosition();
        },
        goToBlock(blockIndex) {
            position = blockIndex;
            hasMoved = true;
            showPosition();
        },
        recordMove() {
            position = layout.measurePosition();
            hasMoved = true;
            reportLocation();
        },
    };

    onCommand('restorePosition', (command) => tracker.restorePosition(command.position));
    onCommand('goToBlock', ({ blockIndex }) => tracker.goToBlock(blockIndex));
    onCommand('setAppearance', ({ appearance }) => {
        applyAppearance(appearance);
        showPosition();
    });
    window.addEventListener('resize', showPosition);
    return tracker;
}
