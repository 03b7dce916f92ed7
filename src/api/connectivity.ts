import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import type { Network } from '@/services/network/network';

export const HEALTH_CHECK_INTERVAL_MS = 3_000;
const HEALTH_CHECK_TIMEOUT_MS = 10_000;

interface Connectivity {
    hasNetwork: boolean;
    isServerReachable: boolean;
}

const useConnectivityStore = create<Connectivity>(() => ({
    hasNetwork: true,
    isServerReachable: true,
}));

function selectIsOnline({ hasNetwork, isServerReachable }: Connectivity): boolean {
    return hasNetwork && isServerReachable;
}

useConnectivityStore.subscribe((state) => onlineManager.setOnline(selectIsOnline(state)));

/** False without a network or while the server is unreachable. Outside React, use onlineManager. */
export function useIsOnline(): boolean {
    return useConnectivityStore(selectIsOnline);
}

export function hasNetworkConnection(): boolean {
    return useConnectivityStore.getState().hasNetwork;
}

export function setServerReachable(isServerReachable: boolean): void {
    useConnectivityStore.setState({ isServerReachable });
}

/** Follows `network`, and polls an unreachable server until it answers. Returns a stop function. */
export function monitorConnectivity(network: Network, apiUrl: string): () => void {
    // A new network may reach a server that the previous one could not.
    const unsubscribe = network.onConnectionChange((hasNetwork) => {
        useConnectivityStore.setState({ hasNetwork, isServerReachable: true });
    });

    const timer = setInterval(() => {
        const { hasNetwork, isServerReachable } = useConnectivityStore.getState();
        if (hasNetwork && !isServerReachable) void checkServerHealth(apiUrl);
    }, HEALTH_CHECK_INTERVAL_MS);

    return () => {
        unsubscribe();
        clearInterval(timer);
    };
}

async function checkServerHealth(apiUrl: string): Promise<void> {
    const signal = AbortSignal.timeout(HEALTH_CHECK_TIMEOUT_MS);
    const response = await fetch(`${apiUrl}/health`, { signal }).catch(() => null);
    if (response?.ok) setServerReachable(true);
}
