import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { EmptyState } from '@/components/states/EmptyState';

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
    const { t } = useTranslation();

    return (
        <EmptyState
            icon={CircleAlert}
            tone="error"
            title={t('loading.failed')}
            message={getErrorMessage(error)}
            action={{ label: t('actions.retry'), onPress: onRetry }}
        />
    );
}
