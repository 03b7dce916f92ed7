import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

// docs/phone-builds.md describes each variable that this file reads.

const APPLICATION_ID = 'app.inkfold';
const LIGHT_BACKGROUND_COLOR = '#F5F0E6';
const DARK_BACKGROUND_COLOR = '#0C0A09';
const ACCENT_COLOR = '#9A3412';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const REQUIRED_URL_VARIABLES = [
    'EXPO_PUBLIC_API_URL',
    'EXPO_PUBLIC_TERMS_URL',
    'EXPO_PUBLIC_PRIVACY_URL',
];

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** Google returns to the app through a URL scheme that is the iOS client ID in reverse order. */
function createGoogleSignInPlugins(iosClientId: string | undefined): Plugins {
    if (!iosClientId) return [];

    const iosUrlScheme = iosClientId.split('.').reverse().join('.');
    return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** Runs as a mod, so it fails a native build but not the dev entry, which needs no variable. */
function validateBuildVariables<ModConfig>(modConfig: ModConfig): ModConfig {
    for (const name of REQUIRED_URL_VARIABLES) {
        if (!/^https?:\/\/\S+$/.test(process.env[name] ?? '')) {
            throw new Error(`${name} must be an http or https URL; see docs/phone-builds.md`);
        }
    }
    if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) {
        throw new Error(`BUILD_NUMBER=${BUILD_NUMBER} must be a positive integer`);
    }
    return modConfig;
}

const config: ExpoConfig = {
    name: 'Inkfold',
    slug: 'inkfold',
    scheme: 'inkfold',
    version: '1.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: ACCENT_COLOR,
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: BUILD_NUMBER,
        appleTeamId: process.env.APPLE_TEAM_ID,
        usesAppleSignIn: true,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APPLICATION_ID,
        versionCode: Number(BUILD_NUMBER),
        googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: LIGHT_BACKGROUND_COLOR,
        },
        // Expo's template and libraries declare these for features that the app does not use.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.RECEIVE_BOOT_COMPLETED',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.USE_BIOMETRIC',
            'android.permission.USE_FINGERPRINT',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    plugins: [
        'expo-apple-authentication',
        'expo-font',
        'expo-iap',
        'expo-localization',
        ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-share-intent',
            {
                // This also names the Xcode target, so it must differ from the app's name.
                iosShareExtensionName: 'Save to Inkfold',
                iosActivationRules: {
                    NSExtensionActivationSupportsText: true,
                    NSExtensionActivationSupportsWebPageWithMaxCount: 1,
                    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
                },
                androidIntentFilters: ['text/*'],
            },
        ],
        [
            'expo-splash-screen',
            {
                image: './assets/splash.png',
                imageWidth: 180,
                backgroundColor: LIGHT_BACKGROUND_COLOR,
                dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
            },
        ],
        ...createGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ],
};

export default withAndroidManifest(
    withInfoPlist(config, validateBuildVariables),
    validateBuildVariables,
);
