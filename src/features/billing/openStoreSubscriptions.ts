import type { Store } from '@/api/generated/schema';
import { openUrl } from '@/navigation/openUrl';

const MANAGEMENT_URLS: Record<Store, string> = {
    apple: 'https://apps.apple.com/account/subscriptions',
    google: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the store that bills the subscription, which may not be the store of this phone. */
export function openStoreSubscriptions(store: Store): void {
    void openUrl(MANAGEMENT_URLS[store]);
}
