import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { DocumentUpload } from '@/api/useDocumentUpload';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { UploadProgress } from '@/components/UploadProgress';

interface AddFileFormProps {
    upload: DocumentUpload;
}

export function AddFileForm({ upload }: AddFileFormProps): ReactElement {
    const { t } = useTranslation(['inbox', 'common']);
    const isOnline = useIsOnline();
    const { fileName, progress, errorMessage } = upload;

    return (
        <>
            <Box gap="s">
                <Box flexDirection="row" alignItems="center" gap="m">
                    <Tile content={FileText} tone="accent" size={50} />
                    <Box flex={1}>
                        <Text variant="rowLabel">{t('add.file.types')}</Text>
                        <Text variant="metadata">
                            {t(isOnline ? 'add.file.limit' : 'common:offline.needsConnection')}
                        </Text>
                    </Box>
                </Box>
                {errorMessage ? (
                    <FieldError message={errorMessage} />
                ) : (
                    <Text variant="metadata">{t('add.file.hint')}</Text>
                )}
            </Box>
            {fileName ? (
                <UploadProgress
                    fileName={fileName}
                    progress={progress}
                    onCancel={upload.cancelUpload}
                />
            ) : (
                <Button
                    label={t('add.file.choose')}
                    isDisabled={!isOnline}
                    onPress={upload.pickFile}
                />
            )}
        </>
    );
}
