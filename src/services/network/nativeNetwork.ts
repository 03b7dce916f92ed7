import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Network } from '@/services/network/network';

export const nativeNetwork: Network = {
    onConnectionChange(listener) {
        // An unknown state counts as connected: the next request shows whether it is.
        function reportState({ isConnected = true }: NetworkState): void {
            listener(isConnected);
        }

        function refreshState(): void {
            getNetworkStateAsync().then(reportState, () => reportState({}));
        }

        const subscriptions = [
            addNetworkStateListener(reportState),
            // A suspended app receives no network events.
            AppState.addEventListener('change', refreshState),
        ];
        refreshState();

        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};
