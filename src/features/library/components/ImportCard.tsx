import ImportIcon from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentUpload } from '@/api/useDocumentUpload';
import { MessageCard } from '@/components/MessageCard';
import { Notice } from '@/components/Notice';
import { OnlineButton } from '@/components/OnlineButton';
import { UploadProgress } from '@/components/UploadProgress';

interface ImportCardProps {
    upload: DocumentUpload;
}

export function ImportCard({ upload }: ImportCardProps): ReactElement {
    const { t } = useTranslation('library');

    return (
        <MessageCard icon={ImportIcon} title={t('upload.title')} message={t('upload.message')}>
            {upload.errorMessage ? <Notice tone="error" message={upload.errorMessage} /> : null}
            {upload.fileName ? (
                <UploadProgress
                    fileName={upload.fileName}
                    progress={upload.progress}
                    onCancel={upload.cancelUpload}
                />
            ) : (
                <OnlineButton label={t('upload.choose')} onPress={upload.pickFile} />
            )}
        </MessageCard>
    );
}
