import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '@/services/fileTransfer/fileTransfer';

/** expo-file-system leaves `[`, `]` and `^` unescaped, and Android's URI parser rejects them. */
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|[\]^]/g;

let hasDeletedOldTransfers = false;

/**
 * Returns a path in a new directory, so that concurrent transfers do not collide. Another app may
 * still be reading a shared file, so files are deleted by the first transfer of the next launch.
 */
function prepareTemporaryFile(fileName: string): File {
    const transfersDirectory = new Directory(Paths.cache, 'transfers');
    if (!hasDeletedOldTransfers && transfersDirectory.exists) transfersDirectory.delete();
    hasDeletedOldTransfers = true;

    const directory = new Directory(transfersDirectory, randomUUID());
    directory.create({ intermediates: true });
    return new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}

export const nativeFileTransfer: FileTransfer = {
    async pickDocument(mimeTypes) {
        const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) return null;

        // The picker's copy has a random name, and an upload sends the name on disk.
        const file = prepareTemporaryFile(asset.name);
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

    async shareFile({ fileName, mimeType, chunks }) {
        const file = prepareTemporaryFile(fileName);
        file.create();
        const handle = file.open(FileMode.WriteOnly);
        try {
            for await (const chunk of chunks) handle.writeBytes(chunk);
        } finally {
            handle.close();
        }
        await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },
};
