import path from 'node:path';

import type { Frame, Page } from '@playwright/test';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
const STABLE_FRAME_COUNT = 10;
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** Neighbours differ in one setting: react-native-web can miss a scheme change during a resize. */
const VARIANTS = [
    { ...LARGE_PHONE, colorScheme: 'light' },
    { ...LARGE_PHONE, colorScheme: 'dark' },
    { ...SMALL_PHONE, colorScheme: 'dark' },
    { ...SMALL_PHONE, colorScheme: 'light' },
] as const;

async function emulateVariant(
    page: Page,
    { viewport, insets, colorScheme }: (typeof VARIANTS)[number],
): Promise<void> {
    const devTools = await page.context().newCDPSession(page);
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.emulateMedia({ colorScheme });
}

/** Resolves when the images have loaded and the DOM is unchanged for `STABLE_FRAME_COUNT` frames. */
export async function waitUntilStable(frame: Frame): Promise<void> {
    await frame.evaluate(async (requiredFrameCount) => {
        let frameCount = 0;
        const observer = new MutationObserver(() => (frameCount = 0));
        observer.observe(document, { subtree: true, childList: true, attributes: true });
        while (frameCount < requiredFrameCount) {
            await new Promise(requestAnimationFrame);
            const isLoaded = Array.from(document.images).every(
                (image) => image.complete || image.loading === 'lazy',
            );
            frameCount = isLoaded ? frameCount + 1 : 0;
        }
        observer.disconnect();
    }, STABLE_FRAME_COUNT);
}

/** Call it before the app starts, since a toast keeps the position at which it appeared. */
export async function emulateFirstVariant(page: Page): Promise<void> {
    await emulateVariant(page, VARIANTS[0]);
}

/** Writes `<name>.<width>.<color_scheme>.png` for each phone and colour scheme. */
export async function captureVariants(page: Page, name: string): Promise<void> {
    for (const variant of VARIANTS) {
        const { viewport, colorScheme } = variant;
        await emulateVariant(page, variant);
        for (const frame of page.frames()) await waitUntilStable(frame);
        await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport.width}.${colorScheme}.png`),
            animations: 'disabled',
            style: '[aria-label="Dev menu"] { display: none }',
        });
    }
}
