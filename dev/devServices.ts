import { Platform } from 'react-native';

import { nativeFileCache } from '@/services/fileCache/nativeFileCache';
import { nativeFileTransfer } from '@/services/fileTransfer/nativeFileTransfer';
import { NativeHtmlView } from '@/services/htmlView/NativeHtmlView';
import { nativeNetwork } from '@/services/network/nativeNetwork';
import { nativeSecureStorage } from '@/services/secureStorage/nativeSecureStorage';
import type { Services } from '@/services/services';
import { nativeSpeech } from '@/services/speech/nativeSpeech';
import { NativeTimePicker } from '@/services/timePicker/NativeTimePicker';

import { createFakeBilling } from './billing.fake';
import { getDevApiUrl } from './devApiUrl';
import { createFakeFileCache } from './fileCache.fake';
import { createFakeFileTransfer } from './fileTransfer.fake';
import { FakeHtmlView } from './HtmlView.fake';
import { addOfflineSwitch, createFakeNetwork } from './network.fake';
import { createFakeProviderSignIn } from './providerSignIn.fake';
import { createFakePush } from './push.fake';
import { createFakeSecureStorage } from './secureStorage.fake';
import { createFakeShareIntent } from './shareIntent.fake';
import { createFakeSpeech } from './speech.fake';
import { FakeTimePicker } from './TimePicker.fake';

/** The services whose native modules Expo Go includes and a browser lacks. */
type DeviceServices = Omit<
    Services,
    'apiUrl' | 'legalUrls' | 'billing' | 'providerSignIn' | 'push' | 'shareIntent'
>;

const phoneServices: DeviceServices = {
    fileCache: nativeFileCache,
    fileTransfer: nativeFileTransfer,
    network: addOfflineSwitch(nativeNetwork),
    secureStorage: nativeSecureStorage,
    speech: nativeSpeech,
    HtmlView: NativeHtmlView,
    TimePicker: NativeTimePicker,
};

function createBrowserServices(): DeviceServices {
    return {
        fileCache: createFakeFileCache(),
        fileTransfer: createFakeFileTransfer(),
        network: addOfflineSwitch(createFakeNetwork()),
        secureStorage: createFakeSecureStorage(),
        speech: createFakeSpeech(),
        HtmlView: FakeHtmlView,
        TimePicker: FakeTimePicker,
    };
}

export function createDevServices(): Services {
    const apiUrl = getDevApiUrl();

    return {
        apiUrl,
        legalUrls: { terms: `${apiUrl}/dev/legal`, privacy: `${apiUrl}/dev/legal` },
        billing: createFakeBilling(),
        providerSignIn: createFakeProviderSignIn(),
        push: createFakePush(),
        shareIntent: createFakeShareIntent(),
        ...(Platform.OS === 'web' ? createBrowserServices() : phoneServices),
    };
}
