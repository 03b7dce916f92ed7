import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Card } from '@/components/Card';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { ArticleSkeleton } from '@/features/reader/components/ArticleSkeleton';

export function ProcessingState(): ReactElement {
    const { t } = useTranslation(['reader', 'common']);
    const isOnline = useIsOnline();

    return (
        <>
            <Card flexDirection="row" alignItems="center" gap="m" padding="l">
                {isOnline && <Spinner />}
                <Text aria-live="polite" color="onSurfaceVariant" flex={1}>
                    {isOnline ? t('states.processing') : t('common:offline.message')}
                </Text>
            </Card>
            <ArticleSkeleton />
        </>
    );
}
