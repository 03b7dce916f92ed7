import { addEventListener, getLinkingURL } from 'expo-linking';
import {
    getScheme,
    getShareExtensionKey,
    parseShareIntent,
    ShareIntentModule,
} from 'expo-share-intent';
import { AppState, Platform, type NativeEventSubscription } from 'react-native';

import type { ShareIntent } from '@/services/shareIntent/shareIntent';

/** The share extension stores the share and opens the app with a URL that names it. */
function requestIosShares(): NativeEventSubscription {
    function requestShare(url: string | null): void {
        if (url?.startsWith(`${getScheme()}://dataUrl=`)) ShareIntentModule?.getShareIntent(url);
    }

    requestShare(getLinkingURL());
    return addEventListener('url', ({ url }) => requestShare(url));
}

/** A running activity emits a share by itself. One that a share creates holds it until asked. */
function requestAndroidShares(): NativeEventSubscription {
    ShareIntentModule?.getShareIntent('');
    return AppState.addEventListener('change', (status) => {
        if (status === 'active') ShareIntentModule?.getShareIntent('');
    });
}

// The library's hook keeps only the latest share in React state; its module reports each one.
export const nativeShareIntent: ShareIntent = {
    onShare(listener) {
        const subscriptions = [
            ShareIntentModule?.addListener('onChange', ({ value }) => {
                listener(parseShareIntent(value, {}).text ?? '');
                // Otherwise the next subscriber, after sign-in, would receive the share again.
                ShareIntentModule?.clearShareIntent(getShareExtensionKey());
            }),
            ShareIntentModule?.addListener('onError', () => listener('')),
            Platform.OS === 'ios' ? requestIosShares() : requestAndroidShares(),
        ];

        return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
};
