import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import type { PageLocation } from '@/features/reader/bridge/pageEvents';

const SAVE_INTERVAL_MS = 2_000;

/**
 * Passes the latest location to `onSave` at intervals, and when the user leaves the screen or the
 * app. Returns a function that does so at once.
 */
export function useLocationSaving(
    bridge: PageBridge,
    onSave: (location: PageLocation) => void,
): () => void {
    const unsavedLocationRef = useRef<PageLocation>(null);
    const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

    function flushLocation(): void {
        clearTimeout(timerRef.current);
        if (unsavedLocationRef.current) onSave(unsavedLocationRef.current);
        unsavedLocationRef.current = null;
    }

    const flushLatestLocation = useEffectEvent(flushLocation);

    useEffect(() => {
        const appStateSubscription = AppState.addEventListener('change', flushLatestLocation);
        const removeListener = bridge.addListener((event) => {
            if (event.type !== 'locationChanged') return;
            if (!unsavedLocationRef.current) {
                timerRef.current = setTimeout(flushLatestLocation, SAVE_INTERVAL_MS);
            }
            unsavedLocationRef.current = event.location;
        });

        return () => {
            appStateSubscription.remove();
            removeListener();
            flushLatestLocation();
        };
    }, [bridge]);

    return flushLocation;
}
