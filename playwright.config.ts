import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
    use: { screenshot: 'only-on-failure' },
    projects: [
        { name: 'flows', testDir: 'e2e/flows' },
        { name: 'readerPage', testDir: 'e2e/readerPage' },
    ],
});
