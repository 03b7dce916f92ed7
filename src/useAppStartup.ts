import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { configureApi } from '@/api/client';
import { monitorConnectivity } from '@/api/connectivity';
import { deletePersistedQueries } from '@/api/queryPersistence';
import { hideToast } from '@/components/toast/showToast';
import { resumeSignOut } from '@/features/auth/signOut';
import { onSessionEnd, persistSession, restoreSession } from '@/features/auth/stores/sessionStore';
import type { Services } from '@/services/services';
import { useAppearanceStore } from '@/theme/appearanceStore';
import { fontAssets } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Connects `services` and loads fonts and stored state. Returns true once the app can render. */
export function useAppStartup(services: Services): boolean {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const [isStateRestored, setIsStateRestored] = useState(false);
    const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

    useEffect(() => connectServices(services), [services]);

    useEffect(() => {
        // If storage is unreadable, the app starts signed out and with the system appearance.
        void Promise.allSettled([
            restoreSession(services.secureStorage),
            useAppearanceStore.persist.rehydrate(),
        ]).then(() => setIsStateRestored(true));
    }, [services]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return isReady;
}

function connectServices(services: Services): () => void {
    const { apiUrl, network, secureStorage, fileCache } = services;
    configureApi(apiUrl);

    const cleanupFunctions = [
        monitorConnectivity(network, apiUrl),
        monitorAppFocus(),
        persistSession(secureStorage),
        resumeSignOut(services),
        onSessionEnd(({ userId }) => {
            // A toast's Undo action would otherwise run as the next account.
            hideToast();
            void Promise.allSettled([deletePersistedQueries(userId), fileCache.deleteAllFiles()]);
        }),
    ];

    return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
}

function monitorAppFocus(): () => void {
    const subscription = AppState.addEventListener('change', (status) => {
        focusManager.setFocused(status === 'active');
    });
    return () => subscription.remove();
}
