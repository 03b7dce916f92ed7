import { useNavigation } from '@react-navigation/native';
import ImportIcon from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentUpload } from '@/api/useDocumentUpload';
import { Box } from '@/components/Box';
import { Notice } from '@/components/Notice';
import { UploadProgress } from '@/components/UploadProgress';
import { useRecentImportsQuery } from '@/features/library/hooks/importQueries';
import { formatProgress, isRunning } from '@/features/library/importProgress';
import { joinMetadata } from '@/i18n/formatters';

interface ImportBannerProps {
    upload: DocumentUpload;
}

/** Shows an upload, its error or a running import above a list. It includes the screen margin. */
export function ImportBanner({ upload }: ImportBannerProps): ReactElement | null {
    const { t } = useTranslation('library');
    const navigation = useNavigation();
    const runningImport = useRecentImportsQuery().data?.imports.find(isRunning);

    if (!upload.fileName && !upload.errorMessage && !runningImport) return null;

    return (
        <Box gap="s" paddingHorizontal="l" paddingBottom="s">
            {upload.fileName ? (
                <UploadProgress
                    fileName={upload.fileName}
                    progress={upload.progress}
                    onCancel={upload.cancelUpload}
                />
            ) : null}
            {upload.errorMessage ? (
                <Notice
                    tone="error"
                    message={upload.errorMessage}
                    action={{ label: t('upload.dismiss'), onPress: upload.dismissError }}
                />
            ) : null}
            {runningImport && (
                <Notice
                    icon={ImportIcon}
                    message={joinMetadata([t('outcomes.running'), formatProgress(runningImport)])}
                    action={{
                        label: t('progress.view'),
                        onPress: () =>
                            navigation.navigate('ImportProgress', { importId: runningImport.id }),
                    }}
                />
            )}
        </Box>
    );
}
