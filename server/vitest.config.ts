import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['{src,dev,test}/**/*.test.ts'],
        // Worker processes inherit this option, which lets them load their TypeScript entries.
        env: { NODE_OPTIONS: '--import tsx' },
        // Each file has its own database, and importing the server anew costs seconds a file.
        isolate: false,
        restoreMocks: true,
        testTimeout: 120_000,
        hookTimeout: 120_000,
        expect: { poll: { timeout: 90_000 } },
    },
});
