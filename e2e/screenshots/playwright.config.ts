import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, {
    testDir: 'scenes',
    testMatch: '*.ts',
    use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
