import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';

export const SLOW_REQUEST_MS = 6_000;

interface LoadingStateProps {
    skeleton: ReactNode;
    onRetry: () => void;
}

/** Shows `skeleton`, then a spinner with Retry after `SLOW_REQUEST_MS`. */
export function LoadingState({ skeleton, onRetry }: LoadingStateProps): ReactElement {
    const { t } = useTranslation();
    const [isSlow, setIsSlow] = useState(false);

    useEffect(() => {
        if (isSlow) return;
        const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
        return () => clearTimeout(timer);
    }, [isSlow]);

    function retryRequest(): void {
        setIsSlow(false);
        onRetry();
    }

    if (!isSlow) {
        return (
            <Box accessible role="progressbar" aria-label={t('loading.label')} aria-busy gap="l">
                {skeleton}
            </Box>
        );
    }

    return (
        <Box flexGrow={1} alignItems="center" justifyContent="center" gap="l" padding="xl">
            <Spinner />
            <Text color="onSurfaceVariant" textAlign="center">
                {t('loading.slow')}
            </Text>
            <Button label={t('actions.retry')} variant="secondary" onPress={retryRequest} />
        </Box>
    );
}
