import { execFileSync } from 'node:child_process';

const BUILD_VARIABLES = {
    EXPO_PUBLIC_API_URL: 'https://api.inkfold.test',
    EXPO_PUBLIC_TERMS_URL: 'https://inkfold.test/terms',
    EXPO_PUBLIC_PRIVACY_URL: 'https://inkfold.test/privacy',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client.apps.googleusercontent.com',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client.apps.googleusercontent.com',
    APPLE_TEAM_ID: 'TEAM123456',
    BUILD_NUMBER: '42',
};

export const API_URL = BUILD_VARIABLES.EXPO_PUBLIC_API_URL;

interface ExpoOptions {
    projectDirectory: string;
    /** Receives Metro's cache, so that no other build reuses modules with these inlined values. */
    temporaryDirectory: string;
}

/** Runs the Expo CLI offline, with placeholder build variables in place of any .env file. */
export function runExpo(
    args: string[],
    { projectDirectory, temporaryDirectory }: ExpoOptions,
): void {
    execFileSync('npx', ['expo', ...args], {
        cwd: projectDirectory,
        stdio: ['ignore', 'ignore', 'inherit'],
        env: {
            ...process.env,
            ...BUILD_VARIABLES,
            CI: '1',
            EXPO_NO_DOTENV: '1',
            EXPO_OFFLINE: '1',
            TMPDIR: temporaryDirectory,
        },
    });
}
