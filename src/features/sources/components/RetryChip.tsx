import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '@/api/generated/schema';
import { Spinner } from '@/components/Spinner';
import { StatusChip } from '@/components/StatusChip';
import { Touchable } from '@/components/Touchable';
import { useSourceRetry } from '@/features/sources/hooks/useSourceRetry';

interface RetryChipProps {
    source: Source;
}

export function RetryChip({ source }: RetryChipProps): ReactElement {
    const { t } = useTranslation(['sources', 'common']);
    const { isRetrying, retrySource } = useSourceRetry(source.id);

    return (
        <Touchable
            role="button"
            aria-label={t('retry.label', { title: source.title })}
            aria-busy={isRetrying}
            disabled={isRetrying}
            onPress={retrySource}
            justifyContent="center"
        >
            {isRetrying ? (
                <Spinner color="error" />
            ) : (
                <StatusChip label={t('common:actions.retry')} tone="error" />
            )}
        </Touchable>
    );
}
