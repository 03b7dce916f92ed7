import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { sizes } from '@/theme/theme';

export const RESEND_DELAY_MS = 30_000;
const SECOND_MS = 1_000;

interface ResendButtonProps {
    /** False once the current code is known to be unusable. */
    hasCountdown: boolean;
    isLoading: boolean;
    onPress: () => void;
}

/** Shows a countdown from the time it mounts, then the button. */
export function ResendButton({
    hasCountdown,
    isLoading,
    onPress,
}: ResendButtonProps): ReactElement {
    const { t } = useTranslation('auth');
    const [remainingMs, setRemainingMs] = useState(RESEND_DELAY_MS);

    useEffect(() => {
        // Timers pause while the user is in the mail app, so the clock decides.
        const endsAtMs = Date.now() + RESEND_DELAY_MS;
        const timer = setInterval(
            () => setRemainingMs(Math.max(0, endsAtMs - Date.now())),
            SECOND_MS,
        );
        return () => clearInterval(timer);
    }, []);

    const seconds = Math.round(remainingMs / SECOND_MS);
    if (!hasCountdown || seconds === 0) {
        return (
            <Button
                label={t('codeEntry.resend')}
                variant="text"
                isCompact
                isLoading={isLoading}
                onPress={onPress}
            />
        );
    }

    return (
        <Box minHeight={sizes.touchTarget} justifyContent="center">
            <Text variant="controlLabel" color="onSurfaceVariant" textAlign="center">
                {t('codeEntry.resendIn', { seconds })}
            </Text>
        </Box>
    );
}
