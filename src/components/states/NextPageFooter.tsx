import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Notice } from '@/components/Notice';

interface NextPageFooterProps {
    skeleton: ReactElement;
    hasError: boolean;
    onRetry: () => void;
}

/** Ends a list that has another page: the skeleton, or the reason why the page is missing. */
export function NextPageFooter({ skeleton, hasError, onRetry }: NextPageFooterProps): ReactElement {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    if (!isOnline) return <Notice icon={CloudOff} message={t('nextPage.offline')} />;
    if (!hasError) return skeleton;

    const retryAction = { label: t('actions.retry'), onPress: onRetry };
    return <Notice tone="error" message={t('nextPage.failed')} action={retryAction} />;
}
