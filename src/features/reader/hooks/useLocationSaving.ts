import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import type { PageLocation } from '@/features/reader/bridge/pageEvents';

const SAVE_INTERVAL_MS = 2_000;

/** Passes the latest location to `onSave` at intervals, and when the user leaves the screen or the app. */
export function useLocationSaving(
    bridge: PageBridge,
    onSave: (location: PageLocation) => void,
): void {
    const saveLocation = useEffectEvent(onSave);

    useEffect(() => {
        let unsavedLocation: PageLocation | null = null;
        let timer: ReturnType<typeof setTimeout> | undefined;

        function flushLocation(): void {
            clearTimeout(timer);
            if (unsavedLocation) saveLocation(unsavedLocation);
            unsavedLocation = null;
        }

        const appStateSubscription = AppState.addEventListener('change', flushLocation);
        const removeListener = bridge.addListener((event) => {
            if (event.type !== 'locationChanged') return;
            if (!unsavedLocation) timer = setTimeout(flushLocation, SAVE_INTERVAL_MS);
            unsavedLocation = event.location;
        });

        return () => {
            appStateSubscription.remove();
            removeListener();
            flushLocation();
        };
    }, [bridge]);
}
