export interface PickedDocument {
    uri: string;
    name: string;
    sizeBytes: number;
    mimeType?: string;
}

export interface UploadRequest {
    url: string;
    headers: Record<string, string>;
    document: PickedDocument;
    /** Receives the fraction sent, from 0 to 1. */
    onProgress?: (progress: number) => void;
    signal?: AbortSignal;
}

export interface UploadResponse {
    status: number;
    body: string;
}

export interface SharedFile {
    fileName: string;
    mimeType: string;
    /** Streamed, because a library export can exceed the available memory. */
    chunks: AsyncIterable<Uint8Array<ArrayBuffer>>;
}

export interface FileTransfer {
    /** Opens the system picker. Returns `null` if the user cancels. */
    pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
    /** Posts the document as the multipart field `file`. Rejects only if no response arrives. */
    uploadDocument(request: UploadRequest): Promise<UploadResponse>;
    /** Writes the file and opens the system share sheet for it. */
    shareFile(file: SharedFile): Promise<void>;
}
