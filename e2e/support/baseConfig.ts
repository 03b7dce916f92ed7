import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, INSTANCE_NAME } from './addresses';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';
import { TIME_ZONE } from './TestAccount';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const BUNDLE_DIRECTORY = `dist/${INSTANCE_NAME}`;
const STARTUP_TIMEOUT_MS = 900_000;

// Metro caches modules in TMPDIR with EXPO_PUBLIC_API_PORT inlined, so each port has its own cache.
const metroCacheDirectory = path.join(ROOT_DIRECTORY, 'node_modules/.cache', INSTANCE_NAME);
mkdirSync(metroCacheDirectory, { recursive: true });

/** Starts the dev server on an empty database, and serves a production build of the dev entry. */
export const baseConfig = defineConfig({
    workers: 2,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    timeout: 180_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        launchOptions: CHROMIUM_LAUNCH_OPTIONS,
        actionTimeout: 30_000,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
        locale: 'en-US',
        timezoneId: TIME_ZONE,
        permissions: ['clipboard-read', 'clipboard-write'],
    },
    webServer: [
        {
            name: 'server',
            command: `npm run dev --prefix server -- --name ${INSTANCE_NAME} --reset`,
            cwd: ROOT_DIRECTORY,
            env: { HOST: '127.0.0.1', PUBLIC_URL: API_URL, EXPO_PUBLIC_API_PORT: String(API_PORT) },
            url: `${API_URL}/dev/ready`,
            timeout: STARTUP_TIMEOUT_MS,
        },
        {
            name: 'app',
            command: `npx expo export --platform web --output-dir ${BUNDLE_DIRECTORY} && npx expo serve ${BUNDLE_DIRECTORY} --port ${APP_PORT}`,
            cwd: path.join(ROOT_DIRECTORY, 'dev'),
            env: {
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                EXPO_PUBLIC_API_PORT: String(API_PORT),
                TMPDIR: metroCacheDirectory,
            },
            url: APP_URL,
            timeout: STARTUP_TIMEOUT_MS,
        },
    ],
});
