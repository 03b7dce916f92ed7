import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { uploadFile } from '@/api/fileRequests';
import { getErrorMessage } from '@/api/getErrorMessage';
import { showToast } from '@/components/toast/showToast';
import { validateDocument } from '@/features/inbox/validateDocument';
import { FILE_TYPES } from '@/features/items/fileFormats';
import { invalidateItems } from '@/features/items/itemCache';
import type { PickedDocument } from '@/services/fileTransfer/fileTransfer';
import { useServices } from '@/services/ServicesProvider';

const MIME_TYPES = Object.values(FILE_TYPES).map(({ mimeType }) => mimeType);

interface Upload {
    document: PickedDocument;
    controller: AbortController;
}

interface FileUploadOptions {
    /** An upload continues while its form is hidden, and then reports a failure in a toast. */
    isFormVisible: boolean;
    onUploaded: () => void;
}

export interface FileUpload {
    /** Set while a file is being uploaded. */
    fileName: string | null;
    progress: number;
    errorMessage: string | null;
    pickFile: () => void;
    cancelUpload: () => void;
}

export function useFileUpload({ isFormVisible, onUploaded }: FileUploadOptions): FileUpload {
    const { t } = useTranslation(['inbox', 'errors']);
    const services = useServices();
    const queryClient = useQueryClient();
    const [progress, setProgress] = useState(0);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    const mutation = useMutation({
        mutationFn: ({ document, controller: { signal } }: Upload) =>
            uploadFile(services, '/items/files', { document, signal, onProgress: setProgress }),
        meta: { isErrorHandled: true },
        onSuccess: () => {
            void invalidateItems(queryClient);
            if (isFormVisible) onUploaded();
            showToast({ message: t('add.file.added'), tone: 'success' });
        },
        onError: (error, { controller }) => {
            if (controller.signal.aborted) return;
            setErrorMessage(getErrorMessage(error));
            if (!isFormVisible) showToast({ message: getErrorMessage(error), tone: 'error' });
        },
    });

    function startUpload(document: PickedDocument | null): void {
        if (!document) return;

        const errorCode = validateDocument(document);
        setErrorMessage(errorCode && t(`errors:codes.${errorCode}`));
        setProgress(0);
        if (!errorCode) mutation.mutate({ document, controller: new AbortController() });
    }

    function pickFile(): void {
        services.fileTransfer
            .pickDocument(MIME_TYPES)
            .then(startUpload, (error: unknown) => setErrorMessage(getErrorMessage(error)));
    }

    return {
        fileName: mutation.isPending ? mutation.variables.document.name : null,
        progress,
        errorMessage,
        pickFile,
        cancelUpload: () => mutation.variables?.controller.abort(),
    };
}
