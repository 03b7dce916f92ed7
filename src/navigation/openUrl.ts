import { Linking } from 'react-native';

import { showToast } from '@/components/toast/showToast';
import { i18n } from '@/i18n/i18n';

/** Opens `url` in another app. It shows a toast if no app handles it, and never rejects. */
export async function openUrl(url: string): Promise<void> {
    try {
        await Linking.openURL(url);
    } catch {
        showToast({ message: i18n.t('openUrlFailed', { url }), tone: 'error' });
    }
}
