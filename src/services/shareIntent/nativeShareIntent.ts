import { addEventListener, getLinkingURL } from 'expo-linking';
import {
    getScheme,
    getShareExtensionKey,
    parseShareIntent,
    ShareIntentModule,
} from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import type { ShareIntent } from '@/services/shareIntent/shareIntent';

/** Asks the native module to emit the share that it holds, if any. */
function requestShare(url: string | null): void {
    if (Platform.OS === 'android') void ShareIntentModule?.getShareIntent('');
    else if (url?.startsWith(`${getScheme()}://dataUrl=`))
        void ShareIntentModule?.getShareIntent(url);
}

export const nativeShareIntent: ShareIntent = {
    onShare(listener) {
        const subscriptions = [
            ShareIntentModule?.addListener('onChange', ({ value }) => {
                void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
                listener(parseShareIntent(value, {}).text ?? '');
            }),
            addEventListener('url', ({ url }) => requestShare(url)),
            AppState.addEventListener('change', (status) => {
                if (status === 'active') requestShare(null);
            }),
        ];
        requestShare(getLinkingURL());

        return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
};
