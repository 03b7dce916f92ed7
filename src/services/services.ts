import type { ComponentType } from 'react';

import type { Billing } from '@/services/billing/billing';
import type { FileCache } from '@/services/fileCache/fileCache';
import type { FileTransfer } from '@/services/fileTransfer/fileTransfer';
import type { HtmlViewProps } from '@/services/htmlView/htmlView';
import type { Network } from '@/services/network/network';
import type { ProviderSignIn } from '@/services/providerSignIn/providerSignIn';
import type { Push } from '@/services/push/push';
import type { SecureStorage } from '@/services/secureStorage/secureStorage';
import type { ShareIntent } from '@/services/shareIntent/shareIntent';
import type { Speech } from '@/services/speech/speech';
import type { TimePickerProps } from '@/services/timePicker/timePicker';

/** Everything that the app needs from its environment. The entry point supplies it. */
export interface Services {
    apiUrl: string;
    legalUrls: { terms: string; privacy: string };
    billing: Billing;
    fileCache: FileCache;
    fileTransfer: FileTransfer;
    network: Network;
    providerSignIn: ProviderSignIn;
    push: Push;
    secureStorage: SecureStorage;
    shareIntent: ShareIntent;
    speech: Speech;
    HtmlView: ComponentType<HtmlViewProps>;
    TimePicker: ComponentType<TimePickerProps>;
}
