import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { shareRemoteFile } from '@/api/fileRequests';
import { useServices } from '@/services/ServicesProvider';

const EXPORT_FILES = {
    library: { fileName: 'inkfold-library.zip', mimeType: 'application/zip' },
    // Few Android apps accept text/x-opml.
    opml: { fileName: 'inkfold-feeds.opml', mimeType: 'text/xml' },
};

export type ExportKind = keyof typeof EXPORT_FILES;

/** Downloads an export and opens the share sheet for it. */
export function useExportMutation(kind: ExportKind): UseMutationResult<void, Error, void> {
    const services = useServices();

    return useMutation({
        mutationFn: () => shareRemoteFile(services, `/exports/${kind}`, EXPORT_FILES[kind]),
    });
}
