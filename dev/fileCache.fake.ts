import { clear, createStore, del, entries, get, set } from 'idb-keyval';

import type { FileCache } from '@/services/fileCache/fileCache';

import { readBase64 } from './readBase64';

/** Keeps files in IndexedDB, so that they survive a page reload. */
export function createFakeFileCache(): FileCache {
    const store = createStore('inkfold', 'fileCache');

    async function readFile<Content>(
        key: string,
        readContent: (file: File) => Content | Promise<Content>,
    ): Promise<Content | null> {
        const file = await get<File>(key, store);
        return file ? readContent(file) : null;
    }

    return {
        readText: (key) => readFile(key, (file) => file.text()),
        readBase64: (key) => readFile(key, readBase64),
        getUri: (key) => readFile(key, (file) => URL.createObjectURL(file)),
        writeFile: (key, content) => set(key, new File([content], key), store),
        deleteFile: (key) => del(key, store),
        deleteAllFiles: () => clear(store),
        async listFiles() {
            const storedEntries = await entries<string, File>(store);
            return storedEntries.map(([key, file]) => ({
                key,
                sizeBytes: file.size,
                modifiedAtMs: file.lastModified,
            }));
        },
    };
}
