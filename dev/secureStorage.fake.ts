import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/secureStorage/secureStorage';

const KEY_PREFIX = 'secureStorage.';

/** Stores values unencrypted, in AsyncStorage. */
export function createFakeSecureStorage(): SecureStorage {
    return {
        getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
        setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
        removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
    };
}
