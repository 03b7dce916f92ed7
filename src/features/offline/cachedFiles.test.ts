import { startSession } from '@/features/auth/stores/sessionStore';
import { loadCachedJson, trimFileCache } from '@/features/offline/cachedFiles';
import type { FileCache } from '@/services/fileCache/fileCache';
import { TEST_SESSION } from '@test/fixtures/account';
import { createTestServices } from '@test/testServices';

let fileCache: FileCache;

beforeEach(() => {
    fileCache = createTestServices().fileCache;
    startSession(TEST_SESSION);
});

describe('loadCachedJson', () => {
    it('returns the stored value without a second download', async () => {
        await loadCachedJson(fileCache, 'issue.json', async () => 'first');

        const value = await loadCachedJson(fileCache, 'issue.json', async () => 'second');

        expect(value).toBe('first');
    });

    it('downloads again when the file is truncated', async () => {
        await fileCache.writeFile('issue.json', '{"title":');

        const value = await loadCachedJson(fileCache, 'issue.json', async () => 'downloaded');

        expect(value).toBe('downloaded');
    });

    it('returns the download when the file cannot be written', async () => {
        fileCache.writeFile = () => Promise.reject(new Error('Disk full'));

        const value = await loadCachedJson(fileCache, 'issue.json', async () => 'downloaded');

        expect(value).toBe('downloaded');
    });

    it('does not store a download that ends after the account has changed', async () => {
        await loadCachedJson(fileCache, 'issue.json', async () => {
            startSession({ userId: 'user-2', token: 'other-token' });
            return 'private';
        });

        expect(await fileCache.listFiles()).toEqual([]);
    });
});

describe('trimFileCache', () => {
    it.each([
        { maxSizeBytes: 10, maxFileCount: 100 },
        { maxSizeBytes: 100, maxFileCount: 2 },
    ])('deletes the oldest files beyond %j', async (limits) => {
        jest.useFakeTimers();
        for (const key of ['oldest', 'middle', 'newest']) {
            await fileCache.writeFile(key, '12345');
            jest.advanceTimersByTime(1);
        }

        await trimFileCache(fileCache, limits);

        expect(await fileCache.listFiles()).toMatchObject([{ key: 'middle' }, { key: 'newest' }]);
    });

    it('resolves when the directory is unreadable', async () => {
        fileCache.listFiles = () => Promise.reject(new Error('Permission denied'));

        await expect(trimFileCache(fileCache)).resolves.toBeUndefined();
    });
});
