import { nativeBilling } from '@/services/billing/nativeBilling';
import { nativeFileCache } from '@/services/fileCache/nativeFileCache';
import { nativeFileTransfer } from '@/services/fileTransfer/nativeFileTransfer';
import { NativeHtmlView } from '@/services/htmlView/NativeHtmlView';
import { nativeNetwork } from '@/services/network/nativeNetwork';
import { nativeProviderSignIn } from '@/services/providerSignIn/nativeProviderSignIn';
import { nativePush } from '@/services/push/nativePush';
import { nativeSecureStorage } from '@/services/secureStorage/nativeSecureStorage';
import type { Services } from '@/services/services';
import { nativeShareIntent } from '@/services/shareIntent/nativeShareIntent';
import { nativeSpeech } from '@/services/speech/nativeSpeech';
import { NativeTimePicker } from '@/services/timePicker/NativeTimePicker';

type BuildSettings = Pick<Services, 'apiUrl' | 'legalUrls'>;

export function createNativeServices({ apiUrl, legalUrls }: BuildSettings): Services {
    return {
        apiUrl: apiUrl.replace(/\/$/, ''),
        legalUrls,
        billing: nativeBilling,
        fileCache: nativeFileCache,
        fileTransfer: nativeFileTransfer,
        network: nativeNetwork,
        providerSignIn: nativeProviderSignIn,
        push: nativePush,
        secureStorage: nativeSecureStorage,
        shareIntent: nativeShareIntent,
        speech: nativeSpeech,
        HtmlView: NativeHtmlView,
        TimePicker: NativeTimePicker,
    };
}
