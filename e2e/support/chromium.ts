import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH.');
    return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
    executablePath: findChromium(),
    args: [
        // An emulated GPU takes more CPU time than software rendering.
        '--disable-gpu',
        // In a process of its own, the reader's iframe ignores deviceScaleFactor.
        '--disable-site-isolation-trials',
    ],
};
