import { FILE_TYPES } from '@/features/items/fileFormats';
import { i18n } from '@/i18n/i18n';
import type { PickedDocument } from '@/services/fileTransfer/fileTransfer';

export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

const t = i18n.getFixedT(null, 'errors');

/** Returns a message if the file's type or size would make the server refuse the upload. */
export function validateDocument(document: PickedDocument): string | null {
    const isSupported = Object.values(FILE_TYPES).some(
        ({ extension, mimeType }) =>
            document.mimeType === mimeType || document.name.toLowerCase().endsWith(extension),
    );
    if (!isSupported) return t('codes.unsupported_file_type');
    return document.sizeBytes > MAX_FILE_SIZE_BYTES ? t('codes.file_too_large') : null;
}
