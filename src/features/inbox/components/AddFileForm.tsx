import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentUpload } from '@/api/useDocumentUpload';
import { Box } from '@/components/Box';
import { FieldError } from '@/components/FieldError';
import { OnlineButton } from '@/components/OnlineButton';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { UploadProgress } from '@/components/UploadProgress';

interface AddFileFormProps {
    upload: DocumentUpload;
}

export function AddFileForm({ upload }: AddFileFormProps): ReactElement {
    const { t } = useTranslation('inbox');
    const { fileName, progress, errorMessage } = upload;

    return (
        <>
            <Box gap="s">
                <Box flexDirection="row" alignItems="center" gap="m">
                    <Tile content={FileText} tone="accent" size={50} />
                    <Box flex={1}>
                        <Text variant="rowLabel">{t('add.file.types')}</Text>
                        <Text variant="metadata">{t('add.file.limit')}</Text>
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
                <OnlineButton label={t('add.file.choose')} onPress={upload.pickFile} />
            )}
        </>
    );
}
