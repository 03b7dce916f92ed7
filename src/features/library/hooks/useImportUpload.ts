import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import type { Import } from '@/api/generated/schema';
import { getErrorMessage } from '@/api/getErrorMessage';
import { useDocumentUpload, type DocumentUpload } from '@/api/useDocumentUpload';
import { showToast } from '@/components/toast/showToast';
import { cacheStartedImport } from '@/features/library/hooks/importQueries';
import { i18n } from '@/i18n/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import type { PickedDocument } from '@/services/fileTransfer/fileTransfer';

const MAX_IMPORT_BYTES = 2 * 1024 ** 3;
/** OPML has no registered type, so a narrower filter would disable its files in the picker. */
const MIME_TYPES = ['*/*'];

function validateDocument({ sizeBytes }: PickedDocument): string | null {
    return sizeBytes > MAX_IMPORT_BYTES ? i18n.t('library:upload.tooLarge') : null;
}

/** The default text of `file_too_large` names the limit of a document upload. */
function describeError(error: unknown): string {
    const isTooLarge = hasErrorCode(error, 'file_too_large');
    return isTooLarge ? i18n.t('library:upload.tooLarge') : getErrorMessage(error);
}

function openImport({ id }: Import): void {
    navigationRef.navigate('ImportProgress', { importId: id });
}

/** Uploads a file and opens its import. If the user has left the screen, it reports in a toast. */
export function useImportUpload(): DocumentUpload {
    const navigation = useNavigation();
    const queryClient = useQueryClient();

    return useDocumentUpload({
        path: '/imports',
        mimeTypes: MIME_TYPES,
        validateDocument,
        describeError,
        onSuccess: (startedImport) => {
            cacheStartedImport(queryClient, startedImport);
            if (navigation.isFocused()) {
                openImport(startedImport);
                return;
            }
            showToast({
                message: i18n.t('library:upload.started'),
                action: {
                    label: i18n.t('library:progress.view'),
                    onPress: () => openImport(startedImport),
                },
            });
        },
        onError: (message) => {
            if (!navigation.isFocused()) showToast({ message, tone: 'error' });
        },
    });
}
