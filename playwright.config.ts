import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';

export default defineConfig({
    workers: 1,
    timeout: 120_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        launchOptions: CHROMIUM_LAUNCH_OPTIONS,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
    },
    projects: [{ name: 'readerPage', testDir: 'e2e/readerPage' }],
});
