import ImportIcon from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentUpload } from '@/api/useDocumentUpload';
import { FieldError } from '@/components/FieldError';
import { MessageCard } from '@/components/MessageCard';
import { UploadProgress } from '@/components/UploadProgress';
import { ChooseFileButton } from '@/features/library/components/ChooseFileButton';

interface ImportCardProps {
    upload: DocumentUpload;
}

export function ImportCard({ upload }: ImportCardProps): ReactElement {
    const { t } = useTranslation('library');

    return (
        <MessageCard icon={ImportIcon} title={t('upload.title')} message={t('upload.message')}>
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
        </MessageCard>
    );
}
