import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['{src,dev,test}/**/*.test.ts'],
        // Worker processes inherit this option, which lets them load their TypeScript entries.
        env: { NODE_OPTIONS: '--import tsx' },
        testTimeout: 120_000,
        hookTimeout: 120_000,
        expect: { poll: { timeout: 90_000 } },
    },
});
