import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE = 200;
const MOVE_COUNT = 10;
/** A finger that lifts while moving starts a fling, during which Chromium ignores a tap. */
const REST_BEFORE_LIFT_MS = 300;

/** Drags one finger across the centre of `element`. Playwright's own touch API only taps. */
export async function swipeElement(element: Locator, direction: 'left' | 'right'): Promise<void> {
    // A trial waits until the element is at rest and uncovered.
    await element.hover({ trial: true });
    const bounds = await element.boundingBox();
    if (!bounds) throw new Error(`Cannot swipe the invisible element=${element}`);

    const deltaX = direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
    const startX = bounds.x + (bounds.width - deltaX) / 2;
    const y = bounds.y + bounds.height / 2;
    const devTools = await element.page().context().newCDPSession(element.page());
    for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
        await devTools.send('Input.dispatchTouchEvent', {
            type: moveIndex === 0 ? 'touchStart' : 'touchMove',
            touchPoints: [{ x: startX + (deltaX * moveIndex) / MOVE_COUNT, y }],
            timestamp: (Date.now() - REST_BEFORE_LIFT_MS) / 1000,
        });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
