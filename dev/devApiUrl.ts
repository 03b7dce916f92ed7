import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '4000';

/** Returns the address of the dev server, which runs on the same host as Metro. */
export function getDevApiUrl(): string {
    const { hostname } =
        Platform.OS === 'web'
            ? window.location
            : new URL(`http://${Constants.expoConfig?.hostUri}`);

    return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
