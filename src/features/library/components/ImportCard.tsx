import ImportIcon from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentUpload } from '@/api/useDocumentUpload';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { ChooseFileButton } from '@/features/library/components/ChooseFileButton';
import { UploadProgress } from '@/features/library/components/UploadProgress';

interface ImportCardProps {
    upload: DocumentUpload;
}

export function ImportCard({ upload }: ImportCardProps): ReactElement {
    const { t } = useTranslation('library');

    return (
        <Card gap="m">
            <Tile content={ImportIcon} tone="accent" />
            <Box gap="xs">
                <Text role="heading" variant="sheetTitle">
                    {t('upload.title')}
                </Text>
                <Text color="onSurfaceVariant">{t('upload.message')}</Text>
            </Box>
            {upload.errorMessage ? <FieldError message={upload.errorMessage} /> : null}
            {upload.fileName ? (
                <UploadProgress
                    fileName={upload.fileName}
                    progress={upload.progress}
                    onCancel={upload.cancelUpload}
                />
            ) : (
                <ChooseFileButton onPress={upload.pickFile} />
            )}
        </Card>
    );
}
