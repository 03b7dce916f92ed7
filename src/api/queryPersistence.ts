import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { serializeQueryCache } from '@/api/serializeQueryCache';
import { getSession, type Session } from '@/features/auth/stores/sessionStore';

/** A cache with another value is discarded, so this does not follow the app's version. */
const CACHE_FORMAT_VERSION = '1.0.0';

type PersistOptions = PersistQueryClientProviderProps['persistOptions'];

function getStorageKey(userId: string | undefined): string {
    return `queries.${userId}`;
}

/** Persists the queries of the account of `session`, for as long as that session lasts. */
export function createPersistOptions(session: Session | null): PersistOptions {
    // Writes are throttled, so one can run after sign-out has deleted the stored value.
    async function writeIfSignedIn(key: string, value: string): Promise<void> {
        if (session && getSession() === session) await AsyncStorage.setItem(key, value);
    }

    return {
        persister: createAsyncStoragePersister({
            key: getStorageKey(session?.userId),
            storage: { ...AsyncStorage, setItem: writeIfSignedIn },
            serialize: serializeQueryCache,
        }),
        maxAge: Infinity,
        buster: CACHE_FORMAT_VERSION,
        dehydrateOptions: {
            // The default would drop the data of a query whose last refetch failed.
            shouldDehydrateQuery: ({ state, meta }) =>
                state.data !== undefined && meta?.isPersisted !== false,
            shouldDehydrateMutation: () => false,
        },
    };
}

export function deletePersistedQueries(userId: string): Promise<void> {
    return AsyncStorage.removeItem(getStorageKey(userId));
}
