import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/services/secureStorage/secureStorage';

// iOS can launch the app while the phone is locked, when the default keychain class is unreadable.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
