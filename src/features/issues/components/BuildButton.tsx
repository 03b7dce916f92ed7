import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useSubscriptionGate } from '@/features/billing/hooks/useSubscriptionGate';

interface BuildButtonProps {
    hasReadyItem: boolean;
    /** Runs once the user has passed the subscription gate. */
    onPress: () => void;
}

export function BuildButton({ hasReadyItem, onPress }: BuildButtonProps): ReactElement {
    const { t } = useTranslation(['issues', 'common']);
    const isOnline = useIsOnline();
    const requireSubscription = useSubscriptionGate();
    const isDisabled = !isOnline || !hasReadyItem;

    return (
        <>
            {isDisabled && (
                <Text variant="metadata" textAlign="center">
                    {t(isOnline ? 'issue.noReadyItem' : 'common:offline.needsConnection')}
                </Text>
            )}
            <Button
                label={t('issue.buildAndSend')}
                icon={Send}
                isDisabled={isDisabled}
                onPress={() => requireSubscription(onPress)}
            />
        </>
    );
}
