import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.inkfold';
const LIGHT_BACKGROUND_COLOR = '#F5F0E6';
const DARK_BACKGROUND_COLOR = '#0C0A09';

const config: ExpoConfig = {
    name: 'Inkfold',
    slug: 'inkfold',
    scheme: 'inkfold',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: LIGHT_BACKGROUND_COLOR,
        },
    },
    plugins: [
        'expo-font',
        'expo-localization',
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash.png',
                imageWidth: 180,
                backgroundColor: LIGHT_BACKGROUND_COLOR,
                dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
            },
        ],
    ],
};

export default config;
