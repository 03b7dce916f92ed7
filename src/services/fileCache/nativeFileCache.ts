import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from '@/services/fileCache/fileCache';

function openDirectory(): Directory {
    // The system may delete cache directories at any time.
    const directory = new Directory(Paths.cache, 'offline');
    directory.create({ idempotent: true });
    return directory;
}

function findFile(key: string): File | null {
    const file = new File(openDirectory(), key);
    return file.exists ? file : null;
}

export const nativeFileCache: FileCache = {
    readText: async (key) => findFile(key)?.text() ?? null,
    readBase64: async (key) => findFile(key)?.base64() ?? null,
    getUri: async (key) => findFile(key)?.uri ?? null,
    writeFile: async (key, content) => new File(openDirectory(), key).write(content),
    deleteFile: async (key) => findFile(key)?.delete(),
    deleteAllFiles: async () => openDirectory().delete(),
    listFiles: async () =>
        openDirectory()
            .list()
            .filter((entry) => entry instanceof File)
            .map((file) => ({
                key: file.name,
                sizeBytes: file.size,
                modifiedAtMs: file.lastModified ?? 0,
            })),
};
