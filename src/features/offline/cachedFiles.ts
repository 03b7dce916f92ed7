import * as v from 'valibot';

import { getSession } from '@/features/auth/stores/sessionStore';
import type { FileCache } from '@/services/fileCache/fileCache';

interface CacheLimits {
    maxSizeBytes: number;
    maxFileCount: number;
}

const CACHE_LIMITS: CacheLimits = { maxSizeBytes: 250 * 1024 * 1024, maxFileCount: 3_000 };

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** Returns null for a file that is missing, unreadable or truncated. */
export async function readCachedJson<Value>(
    fileCache: FileCache,
    key: string,
): Promise<Value | null> {
    const json = v.safeParse(jsonSchema, await fileCache.readText(key).catch(() => null));
    return json.success ? (json.output as Value) : null;
}

/**
 * Returns a `writeFile` for the current account. Call it before a download: sign-out empties the
 * cache, and a response that arrives later must not be stored for the next account.
 */
export function createCacheWriter(fileCache: FileCache): FileCache['writeFile'] {
    const userId = getSession()?.userId;

    return async (key, content) => {
        if (!userId || getSession()?.userId !== userId) return;
        // A full disk must not prevent reading online.
        await fileCache.writeFile(key, content).catch(() => undefined);
    };
}

/** Returns the file `key`, else downloads and stores it. For content that never changes. */
export async function loadCachedJson<Value>(
    fileCache: FileCache,
    key: string,
    downloadValue: () => Promise<Value>,
): Promise<Value> {
    const writeFile = createCacheWriter(fileCache);
    const cachedValue = await readCachedJson<Value>(fileCache, key);
    if (cachedValue !== null) return cachedValue;

    const value = await downloadValue();
    await writeFile(key, JSON.stringify(value));
    return value;
}

/** Deletes the least recently written files that exceed the limits. It never rejects. */
export async function trimFileCache(
    fileCache: FileCache,
    { maxSizeBytes, maxFileCount } = CACHE_LIMITS,
): Promise<void> {
    const files = await fileCache.listFiles().catch(() => []);
    files.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);

    let totalSizeBytes = 0;
    for (const [index, { key, sizeBytes }] of files.entries()) {
        totalSizeBytes += sizeBytes;
        if (totalSizeBytes > maxSizeBytes || index >= maxFileCount) {
            await fileCache.deleteFile(key).catch(() => undefined);
        }
    }
}
