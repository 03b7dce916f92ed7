function createProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/src', '<rootDir>/dev'],
        testMatch: ['**/*.test.ts?(x)'],
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/nativeMocks.ts', '<rootDir>/test/setup.ts'],
        // React's scheduler uses these; faking them makes a rendering test hang.
        fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
        moduleNameMapper: {
            '^@/(.*)$': '<rootDir>/src/$1',
            '^@test/(.*)$': '<rootDir>/test/$1',
            '^lucide-react-native/icons/(.*)$':
                '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
            '^react-native-gesture-handler/ReanimatedSwipeable$':
                '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
        },
    };
}

module.exports = {
    projects: ['ios', 'android'].map(createProject),
    // By default, a 2-core machine would run every file in one process.
    maxWorkers: '100%',
    // A worker's memory grows with each file that it runs.
    workerIdleMemoryLimit: '1GB',
    // The first render of a run also transforms React Native's lazily required modules.
    testTimeout: 180_000,
};
