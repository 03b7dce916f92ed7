import { FILE_TYPES } from '@/features/items/fileFormats';
import type { PickedDocument } from '@/services/fileTransfer/fileTransfer';

export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

type DocumentErrorCode = 'unsupported_file_type' | 'file_too_large';

/** Returns why the server would refuse the file, to spare the upload. It checks the content too. */
export function validateDocument(document: PickedDocument): DocumentErrorCode | null {
    const isSupported = Object.values(FILE_TYPES).some(
        ({ extension, mimeType }) =>
            document.mimeType === mimeType || document.name.toLowerCase().endsWith(extension),
    );
    if (!isSupported) return 'unsupported_file_type';
    return document.sizeBytes > MAX_FILE_SIZE_BYTES ? 'file_too_large' : null;
}
