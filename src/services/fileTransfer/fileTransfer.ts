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

export interface DownloadRequest {
    url: string;
    headers: Record<string, string>;
    fileName: string;
    mimeType: string;
}

export interface FileTransfer {
    /** Opens the system picker. Returns `null` if the user cancels. */
    pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
    /** Posts the document as the multipart field `file`. Rejects only if no response arrives. */
    uploadDocument(request: UploadRequest): Promise<UploadResponse>;
    /** Downloads the file and opens the system share sheet for it. */
    downloadAndShareFile(request: DownloadRequest): Promise<void>;
}
