import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '@/services/fileTransfer/fileTransfer';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|]/g;

/** Returns a path in `directoryName`, deleting the previous transfer's file to bound disk use. */
function prepareTemporaryFile(directoryName: string, fileName: string): File {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
    directory.create();
    return new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}

export const nativeFileTransfer: FileTransfer = {
    async pickDocument(mimeTypes) {
        const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) return null;

        // The picker's copy has a random name, and an upload sends the name on disk.
        const file = prepareTemporaryFile('uploads', asset.name);
        await new File(asset.uri).move(file);

        return { uri: file.uri, name: asset.name, sizeBytes: file.size, mimeType: asset.mimeType };
    },

    uploadDocument({ url, headers, document, onProgress, signal }) {
        return new File(document.uri).upload(url, {
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            mimeType: document.mimeType,
            // A background session waits for an unreachable server instead of failing.
            sessionType: 'foreground',
            headers,
            signal,
            onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
        });
    },

    async downloadAndShareFile({ url, headers, fileName, mimeType }) {
        const destination = prepareTemporaryFile('downloads', fileName);
        const file = await File.downloadFileAsync(url, destination, { headers });
        await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },
};
