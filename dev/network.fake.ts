import type { Network } from '@/services/network/network';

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
