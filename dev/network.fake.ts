import { create } from 'zustand';

import type { Network } from '@/services/network/network';

const useOfflineSwitchStore = create(() => ({ isOffline: false }));

/** While true, the app has no network, so it sends no request. */
export function setSimulatedOffline(isOffline: boolean): void {
    useOfflineSwitchStore.setState({ isOffline });
}

export function useIsSimulatedOffline(): boolean {
    return useOfflineSwitchStore((state) => state.isOffline);
}

/** Returns `network`, disconnected while `setSimulatedOffline` is on. */
export function addOfflineSwitch(network: Network): Network {
    return {
        onConnectionChange(listener) {
            let isConnected = true;

            function reportState(): void {
                listener(isConnected && !useOfflineSwitchStore.getState().isOffline);
            }

            const unsubscribeFromSwitch = useOfflineSwitchStore.subscribe(reportState);
            const unsubscribeFromNetwork = network.onConnectionChange((nextIsConnected) => {
                isConnected = nextIsConnected;
                reportState();
            });

            return () => {
                unsubscribeFromSwitch();
                unsubscribeFromNetwork();
            };
        },
    };
}

/** Follows the browser's `online` and `offline` events. */
export function createFakeNetwork(): Network {
    return {
        onConnectionChange(listener) {
            const controller = new AbortController();
            const { signal } = controller;
            window.addEventListener('online', () => listener(true), { signal });
            window.addEventListener('offline', () => listener(false), { signal });

            // navigator.onLine is false on a loopback-only host, where the dev server is reachable.
            listener(true);

            return () => controller.abort();
        },
    };
}
