import { getDocumentAsync } from 'expo-document-picker';

import type {
    FileTransfer,
    PickedDocument,
    SharedFile,
    UploadRequest,
    UploadResponse,
} from '@/services/fileTransfer/fileTransfer';

/** Uses the browser's file input, and its download in place of the share sheet. */
export function createFakeFileTransfer(): FileTransfer {
    return { pickDocument, uploadDocument, shareFile };
}

async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const asset = assets?.[0];
    if (!asset) return null;

    return {
        uri: asset.uri,
        name: asset.name,
        sizeBytes: asset.size ?? 0,
        mimeType: asset.mimeType,
    };
}

async function uploadDocument(upload: UploadRequest): Promise<UploadResponse> {
    const content = await fetch(upload.document.uri);
    const form = new FormData();
    form.append('file', await content.blob(), upload.document.name);

    // fetch() reports no upload progress.
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', upload.url);
        for (const [name, value] of Object.entries(upload.headers)) {
            request.setRequestHeader(name, value);
        }
        request.upload.onprogress = ({ loaded, total }) => upload.onProgress?.(loaded / total);
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onerror = () => reject(new Error(`Upload failed for url=${upload.url}`));
        request.onabort = () => reject(new Error(`Upload aborted for url=${upload.url}`));
        upload.signal?.addEventListener('abort', () => request.abort());
        request.send(form);
    });
}

async function shareFile({ fileName, mimeType, chunks }: SharedFile): Promise<void> {
    const parts: BlobPart[] = [];
    for await (const chunk of chunks) parts.push(chunk);

    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
}
