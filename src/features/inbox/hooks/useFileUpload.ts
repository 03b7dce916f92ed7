import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDocumentUpload, type DocumentUpload } from '@/api/useDocumentUpload';
import { showToast } from '@/components/toast/showToast';
import { validateDocument } from '@/features/inbox/validateDocument';
import { FILE_TYPES } from '@/features/items/fileFormats';
import { invalidateItems } from '@/features/items/itemCache';

interface FileUploadOptions {
    /** An upload continues while its form is hidden, and then reports a failure in a toast. */
    isFormVisible: boolean;
    onUploaded: () => void;
}

export function useFileUpload({ isFormVisible, onUploaded }: FileUploadOptions): DocumentUpload {
    const { t } = useTranslation('inbox');
    const queryClient = useQueryClient();

    return useDocumentUpload({
        path: '/items/files',
        mimeTypes: Object.values(FILE_TYPES).map(({ mimeType }) => mimeType),
        validateDocument,
        onSuccess: () => {
            void invalidateItems(queryClient);
            if (isFormVisible) onUploaded();
            showToast({ message: t('add.file.added'), tone: 'success' });
        },
        onError: (message) => {
            if (!isFormVisible) showToast({ message, tone: 'error' });
        },
    });
}
