import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { uploadFile, type UploadPath, type UploadResult } from '@/api/fileRequests';
import { getErrorMessage } from '@/api/getErrorMessage';
import type { PickedDocument } from '@/services/fileTransfer/fileTransfer';
import { useServices } from '@/services/ServicesProvider';

interface DocumentUploadOptions<Path extends UploadPath> {
    path: Path;
    mimeTypes: string[];
    /** Returns a message for a document that must not be sent, else null. */
    validateDocument: (document: PickedDocument) => string | null;
    describeError?: (error: unknown) => string;
    onSuccess: (result: UploadResult<Path>) => void;
    /** Runs after a failed request, unless the user cancelled it. */
    onError: (message: string) => void;
}

export interface DocumentUpload {
    /** Set while a file is being uploaded. */
    fileName: string | null;
    progress: number;
    errorMessage: string | null;
    pickFile: () => void;
    cancelUpload: () => void;
    dismissError: () => void;
}

interface UploadVariables {
    document: PickedDocument;
    controller: AbortController;
}

/** Opens the system picker and posts the chosen file to `path`. */
export function useDocumentUpload<Path extends UploadPath>({
    path,
    mimeTypes,
    validateDocument,
    describeError = getErrorMessage,
    onSuccess,
    onError,
}: DocumentUploadOptions<Path>): DocumentUpload {
    const services = useServices();
    const [progress, setProgress] = useState(0);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    const mutation = useMutation({
        mutationFn: ({ document, controller: { signal } }: UploadVariables) =>
            uploadFile(services, path, { document, signal, onProgress: setProgress }),
        meta: { isErrorHandled: true },
        onSuccess,
        onError: (error, { controller }) => {
            if (controller.signal.aborted) return;
            setErrorMessage(describeError(error));
            onError(describeError(error));
        },
    });

    function startUpload(document: PickedDocument | null): void {
        if (!document) return;

        const validationMessage = validateDocument(document);
        setErrorMessage(validationMessage);
        setProgress(0);
        if (!validationMessage) mutation.mutate({ document, controller: new AbortController() });
    }

    function pickFile(): void {
        if (mutation.isPending) return;
        services.fileTransfer
            .pickDocument(mimeTypes)
            .then(startUpload, (error: unknown) => setErrorMessage(describeError(error)));
    }

    return {
        fileName: mutation.isPending ? mutation.variables.document.name : null,
        progress,
        errorMessage,
        pickFile,
        cancelUpload: () => mutation.variables?.controller.abort(),
        dismissError: () => setErrorMessage(null),
    };
}
