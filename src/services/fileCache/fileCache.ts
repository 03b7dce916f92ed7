interface CachedFile {
    key: string;
    sizeBytes: number;
    modifiedAtMs: number;
}

/**
 * The signed-in account's offline files; sign-out deletes them. A key is a file name, such as
 * `article-<id>.json`. Reading a missing key gives `null`.
 */
export interface FileCache {
    readText(key: string): Promise<string | null>;
    readBase64(key: string): Promise<string | null>;
    /** Returns a URI that an image component can display. */
    getUri(key: string): Promise<string | null>;
    writeFile(key: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
    deleteFile(key: string): Promise<void>;
    deleteAllFiles(): Promise<void>;
    listFiles(): Promise<CachedFile[]>;
}
