import { expect, type Page, type Request } from '@playwright/test';

import { test } from '../support/fixtures';
import type { TestAccount } from '../support/TestAccount';
import { captureVariants, emulateFirstVariant, waitUntilStable } from './captureVariants';
import { signInToDemoAccount } from './sceneAccounts';
import { enableAirplaneMode, failRequests, stallRequests, type Step } from './steps';

interface Scene {
    name: string;
    /** Defaults to the demo account, which scenes share and must not change. Null is signed out. */
    account?: (() => Promise<TestAccount>) | null;
    /** Runs before the app starts. */
    network?: Step;
    steps?: Step[];
    /** Shows that the steps have reached the scene. */
    text?: string | RegExp;
    /** Set for a state that would end by itself, such as a toast or a pending request. */
    isTransient?: boolean;
}

/** The duration of the shortest toast. */
const LONG_TIMEOUT_MS = 3_000;

async function disableLongTimeouts(page: Page): Promise<void> {
    await page.addInitScript((longTimeoutMs) => {
        const startTimeout = window.setTimeout;
        Object.assign(window, {
            setTimeout: (handler: TimerHandler, delayMs = 0, ...parameters: unknown[]) =>
                delayMs < longTimeoutMs ? startTimeout(handler, delayMs, ...parameters) : 0,
        });
    }, LONG_TIMEOUT_MS);
}

function trackPendingRequests(page: Page): Set<Request> {
    const requests = new Set<Request>();
    page.on('request', (request) => requests.add(request));
    page.on('response', (response) => requests.delete(response.request()));
    page.on('requestfailed', (request) => requests.delete(request));
    return requests;
}

/** A response can render rows that request images, so requests are counted after rendering. */
async function waitUntilLoaded(page: Page, pendingRequests: Set<Request>): Promise<void> {
    await expect
        .poll(async () => {
            const previousCount = pendingRequests.size;
            await waitUntilStable(page.mainFrame());
            return previousCount + pendingRequests.size;
        })
        .toBe(0);
}

/** Registers one Playwright test per scene, titled `<feature>-<name>`. */
export function defineScenes(feature: string, scenes: Scene[]): void {
    for (const { account = signInToDemoAccount, steps = [], ...scene } of scenes) {
        const title = `${feature}-${scene.name}`;

        test(title, async ({ app, page }) => {
            const pendingRequests = trackPendingRequests(page);
            if (scene.isTransient) await disableLongTimeouts(page);
            await emulateFirstVariant(page);
            await scene.network?.(app);
            await app.launchApp(await account?.());

            for (const runStep of steps) await runStep(app);
            if (scene.text) await expect(app.getText(scene.text).first()).toBeVisible();
            if (!scene.isTransient) await waitUntilLoaded(page, pendingRequests);

            await captureVariants(page, title);
        });
    }
}

/** Returns the loading, error and offline scenes of a screen that has no cached data for `path`. */
export function createFallbackScenes(name: string, path: string | RegExp, steps: Step[]): Scene[] {
    const waitForSkeleton: Step = (app) =>
        app.screen.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
    const waitForError: Step = (app) => app.getButton('Retry').first().waitFor();

    return [
        {
            name: `${name}-loading`,
            network: stallRequests(path),
            steps: [...steps, waitForSkeleton],
            isTransient: true,
        },
        { name: `${name}-error`, network: failRequests(path), steps: [...steps, waitForError] },
        {
            name: `${name}-offline`,
            network: failRequests(path),
            steps: [...steps, waitForError, enableAirplaneMode],
            text: /offline/i,
        },
    ];
}
