import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { EmptyState } from '@/components/states/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
    const { t } = useTranslation();
    const message = getErrorMessage(error);
    useAnnouncement(message);

    return (
        <EmptyState
            icon={CircleAlert}
            tone="error"
            title={t('loading.failed')}
            message={message}
            action={{ label: t('actions.retry'), onPress: onRetry }}
        />
    );
}
